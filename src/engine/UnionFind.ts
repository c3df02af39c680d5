/** Disjoint sets over the integers 0 to `count` − 1, with path halving. */
export class UnionFind {
  private readonly parents: Int32Array;

  constructor(count: number) {
    this.parents = new Int32Array(count);
    for (let index = 0; index < count; index++) {
      this.parents[index] = index;
    }
  }

  /** Returns the smallest member of the set that holds `member`. */
  findRoot(member: number): number {
    const { parents } = this;
    let current = member;
    while (parents[current] !== current) {
      parents[current] = parents[parents[current]];
      current = parents[current];
    }
    return current;
  }

  mergeSets(first: number, second: number): void {
    const firstRoot = this.findRoot(first);
    const secondRoot = this.findRoot(second);
    this.parents[Math.max(firstRoot, secondRoot)] = Math.min(firstRoot, secondRoot);
  }

  /** Numbers the sets from 0, in the order of their smallest members. */
  computeLabels(): { labels: Int32Array; labelCount: number } {
    const { parents } = this;
    const labels = new Int32Array(parents.length);
    let labelCount = 0;
    for (let index = 0; index < parents.length; index++) {
      labels[index] = parents[index] === index ? labelCount++ : labels[parents[index]];
    }
    return { labels, labelCount };
  }
}
