import type {Ground, Stretch} from './stretch';

const RANK = {alone: 0, near: 1, beside: 2, covered: 3};

function raise(stretch: Stretch, ground: Ground): boolean {
  const raised = RANK[ground] > RANK[stretch.ground];
  if (raised) {
    stretch.ground = ground;
  }
  return raised;
}

/** In widths, across the course: nearer is the same ground, and further is no neighbour. A narrow machine's reach allows for the receiver's wander. */
const APART = {least: 0.5, most: 1.6, leastReachM: 14};
/** The cosine of 25°. */
const PARALLEL = 0.9;
/** The last few stretches are the same pass. */
const SAME_PASS_STRETCHES = 6;
/** Keeps a yard that is crossed all day from slowing the search. */
const CELL_STRETCHES = 24;
const CELLS_IN_A_ROW = 2 ** 15;

/** Finds the earlier stretches that a new one runs beside or over. */
export class Neighbours {
  private readonly cells = new Map<number, Stretch[]>();
  private readonly cellM: number;

  constructor(private readonly widthM: number) {
    this.cellM = 2 * Math.max(APART.leastReachM, APART.most * widthM);
  }

  /** Returns the index of the earliest stretch whose ground it changes. */
  add(stretch: Stretch): number {
    stretch.ground = 'alone';
    const x = stretch.x / this.cellM;
    const y = stretch.y / this.cellM;
    const corner = Math.round(x) * CELLS_IN_A_ROW + Math.round(y);
    const earliest = Math.min(
      this.search(corner, stretch),
      this.search(corner - 1, stretch),
      this.search(corner - CELLS_IN_A_ROW, stretch),
      this.search(corner - CELLS_IN_A_ROW - 1, stretch),
    );
    const key = Math.floor(x) * CELLS_IN_A_ROW + Math.floor(y);
    const cell = this.cells.get(key) ?? [];
    if (cell.push(stretch) > CELL_STRETCHES) {
      cell.shift();
    }
    this.cells.set(key, cell);
    return earliest;
  }

  forgetBefore(index: number): void {
    this.cells.forEach((cell, key) => {
      if (cell[cell.length - 1].index < index) {
        this.cells.delete(key);
      }
    });
  }

  private search(key: number, stretch: Stretch): number {
    const {widthM} = this;
    let earliest = Infinity;
    for (const other of this.cells.get(key) ?? []) {
      const {course} = other;
      const x = stretch.x - other.x;
      const y = stretch.y - other.y;
      const widths = Math.abs(x * course.y - y * course.x) / widthM;
      if (
        2 * widths * widthM > this.cellM ||
        Math.abs(x * course.x + y * course.y) >
          Math.max(other.metres, stretch.metres) ||
        stretch.index - other.index <= SAME_PASS_STRETCHES
      ) {
        continue;
      }
      const cosine = course.x * stretch.course.x + course.y * stretch.course.y;
      const parallel = Math.abs(cosine) > PARALLEL && !other.turnShare;
      const ground = parallel && widths > APART.least ? 'beside' : 'near';
      if (raise(other, ground)) {
        earliest = Math.min(earliest, other.index);
      }
      const crosses = !parallel && widths < APART.least && other.workedM > 0;
      raise(stretch, crosses && !other.turnShare ? 'covered' : ground);
    }
    return earliest;
  }
}
