export const NO_TRIPLE = -1;

/** An open-addressing hash table that numbers distinct triples of 32-bit integers from 0. */
export class TripleIndex {
  /** At most half of them are in use. */
  private slots: Int32Array;
  private triples: Int32Array;
  private tripleCount = 0;

  /** The table grows beyond `expectedTripleCount`. A small one stays in the processor's cache. */
  constructor(expectedTripleCount: number) {
    const capacity = 2 ** Math.ceil(Math.log2(expectedTripleCount + 1));
    this.slots = new Int32Array(2 * capacity).fill(NO_TRIPLE);
    this.triples = new Int32Array(3 * capacity);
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
    if (3 * this.tripleCount === this.triples.length) {
      this.doubleCapacity();
    }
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

  /** Returns the packed triples in the order of their numbers. */
  copyTriples(): Int32Array {
    return this.triples.slice(0, 3 * this.tripleCount);
  }

  private doubleCapacity(): void {
    const triples = new Int32Array(2 * this.triples.length);
    triples.set(this.triples);
    this.triples = triples;
    this.slots = new Int32Array(2 * this.slots.length).fill(NO_TRIPLE);
    for (let index = 0; index < this.tripleCount; index++) {
      this.slots[
        this.findSlot(triples[3 * index], triples[3 * index + 1], triples[3 * index + 2])
      ] = index;
    }
  }

  /** Returns the slot that holds the triple, or the empty one in which it belongs. */
  private findSlot(first: number, second: number, third: number): number {
    const { slots, triples } = this;
    const mask = slots.length - 1;
    let slot = hashTriple(first, second, third) & mask;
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
function hashTriple(first: number, second: number, third: number): number {
  const sum =
    Math.imul(first ^ (first >>> 16), 0x9e3779b1) ^
    Math.imul(second ^ (second >>> 16), 0x85ebca6b) ^
    Math.imul(third ^ (third >>> 16), 0xc2b2ae35);
  return sum ^ (sum >>> 15);
}
