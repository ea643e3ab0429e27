import type {Stretch} from './Route';

/** In widths, across the course: nearer is the same ground, and further is no neighbour. */
const APART = {least: 0.5, most: 1.6};
/** The cosine of 25°. */
const PARALLEL = 0.9;
/** The last few stretches are the same pass. */
const SAME_PASS_STRETCHES = 6;
/** Keeps a yard that is crossed all day from slowing the search. */
const CELL_STRETCHES = 24;
const LEAST_CELL_M = 40;
const CELLS_IN_A_ROW = 2 ** 15;

/** Finds the earlier stretches that a new one runs beside or over. */
export class Neighbours {
  private readonly cells = new Map<number, Stretch[]>();
  private readonly cellM: number;

  constructor(private readonly widthM: number) {
    this.cellM = Math.max(LEAST_CELL_M, 2 * APART.most * widthM);
  }

  /** Returns the index of the earliest stretch that had no neighbour until now. */
  add(stretch: Stretch): number {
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

  private search(key: number, stretch: Stretch): number {
    const {widthM} = this;
    let earliest = Infinity;
    for (const other of this.cells.get(key) ?? []) {
      const {course} = other;
      const x = stretch.x - other.x;
      const y = stretch.y - other.y;
      const alongM = Math.abs(x * course.x + y * course.y);
      if (
        alongM > Math.max(other.metres, stretch.metres) ||
        other.turnShare ||
        stretch.index - other.index <= SAME_PASS_STRETCHES
      ) {
        continue;
      }
      const widths = Math.abs(x * course.y - y * course.x) / widthM;
      const cosine = course.x * stretch.course.x + course.y * stretch.course.y;
      if (Math.abs(cosine) < PARALLEL) {
        stretch.covered ||= widths < 0.5 && other.workedM > 0;
      } else if (widths > APART.least && widths < APART.most) {
        earliest = other.beside ? earliest : Math.min(earliest, other.index);
        stretch.beside = other.beside = true;
      }
    }
    return earliest;
  }
}
