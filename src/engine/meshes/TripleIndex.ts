export const NO_TRIPLE = -1;

/** An open-addressing hash table that numbers distinct triples of 32-bit integers from 0. */
export class TripleIndex {
  private readonly slots: Int32Array;
  private readonly triples: Int32Array;
  private tripleCount = 0;

  constructor(maxTripleCount: number) {
    this.slots = new Int32Array(2 ** Math.ceil(Math.log2(2 * maxTripleCount + 1))).fill(NO_TRIPLE);
    this.triples = new Int32Array(3 * maxTripleCount);
  }

  get size(): number {
    return this.tripleCount;
  }

  /** Returns the number of the triple, or `NO_TRIPLE`. */
  findTriple(first: number, second: number, third: number): number {
    return this.slots[this.findSlot(first, second, third)];
  }

  /** Returns the number of the triple, and assigns the next one when the triple is new. */
  internTriple(first: number, second: number, third: number): number {
    const { slots, triples } = this;
    const slot = this.findSlot(first, second, third);
    if (slots[slot] === NO_TRIPLE) {
      const offset = 3 * this.tripleCount;
      triples[offset] = first;
      triples[offset + 1] = second;
      triples[offset + 2] = third;
      slots[slot] = this.tripleCount++;
    }
    return slots[slot];
  }

  /** Returns the slot that holds the triple, or the empty one in which it belongs. */
  private findSlot(first: number, second: number, third: number): number {
    const { slots, triples } = this;
    const mask = slots.length - 1;
    let slot = mixBits(mixBits(mixBits(first) ^ second) ^ third) & mask;
    for (; slots[slot] !== NO_TRIPLE; slot = (slot + 1) & mask) {
      const offset = 3 * slots[slot];
      if (
        triples[offset] === first &&
        triples[offset + 1] === second &&
        triples[offset + 2] === third
      ) {
        break;
      }
    }
    return slot;
  }
}

/** Multiplicative hashing with xor-shifts; round floats differ only in their high bits. */
function mixBits(value: number): number {
  const product = Math.imul(value ^ (value >>> 16), 0x9e3779b1);
  return product ^ (product >>> 15);
}
