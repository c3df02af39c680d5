/** An open-addressing hash table that numbers distinct triples of 32-bit integers from 0. */
export class TripleIndex {
  private readonly slots: Int32Array;
  private readonly triples: Int32Array;
  private tripleCount = 0;

  constructor(maxTripleCount: number) {
    this.slots = new Int32Array(2 ** Math.ceil(Math.log2(2 * maxTripleCount + 1))).fill(-1);
    this.triples = new Int32Array(3 * maxTripleCount);
  }

  get size(): number {
    return this.tripleCount;
  }

  /** Returns the number of the triple, and assigns the next one when the triple is new. */
  internTriple(first: number, second: number, third: number): number {
    const { slots, triples } = this;
    const mask = slots.length - 1;
    let slot = mixBits(mixBits(mixBits(first) ^ second) ^ third) & mask;
    for (; slots[slot] >= 0; slot = (slot + 1) & mask) {
      const offset = 3 * slots[slot];
      if (
        triples[offset] === first &&
        triples[offset + 1] === second &&
        triples[offset + 2] === third
      ) {
        return slots[slot];
      }
    }
    const offset = 3 * this.tripleCount;
    triples[offset] = first;
    triples[offset + 1] = second;
    triples[offset + 2] = third;
    slots[slot] = this.tripleCount;
    return this.tripleCount++;
  }
}

/** Multiplicative hashing with xor-shifts; round floats differ only in their high bits. */
function mixBits(value: number): number {
  const product = Math.imul(value ^ (value >>> 16), 0x9e3779b1);
  return product ^ (product >>> 15);
}
