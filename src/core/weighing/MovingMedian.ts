/** The median of the values whose position (a time, or a count) is within `span` of the newest. */
export class MovingMedian {
  private readonly entries: {position: number; value: number}[] = [];
  readonly sorted: number[] = [];

  constructor(private readonly span: number) {}

  add(position: number, value: number): void {
    this.entries.push({position, value});
    this.sorted.splice(this.rankOf(value), 0, value);
    while (this.entries[0].position <= position - this.span) {
      this.sorted.splice(this.rankOf(this.entries[0].value), 1);
      this.entries.shift();
    }
  }

  get median(): number | null {
    const {sorted} = this;
    const middle = (sorted.length - 1) / 2;
    return sorted.length
      ? (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2
      : null;
  }

  private rankOf(value: number): number {
    let low = 0;
    let high = this.sorted.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.sorted[middle] < value) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
