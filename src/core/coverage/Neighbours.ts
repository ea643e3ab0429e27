import type {Stretch} from './stretch';

/** In widths, across the course: nearer is the same ground, and further is no neighbour. A narrow machine's reach allows for the receiver's wander. */
const APART = {least: 0.5, most: 1.6, leastReachM: 14};
/** The cosine of 25°. */
const PARALLEL = 0.9;
/** The last few stretches are the same pass. */
const SAME_PASS_STRETCHES = 6;
/** Keeps a yard that is crossed all day from slowing the search. */
const CELL_STRETCHES = 24;
const CELLS_IN_A_ROW = 2 ** 15;
/** From the corner nearest to a place to the four cells around that corner. */
const AROUND = [0, 1, CELLS_IN_A_ROW, CELLS_IN_A_ROW + 1];

/** Finds the stretches that lie near or beside each other, on a grid, and sets their `ground`. */
export class Neighbours {
  private readonly cells = new Map<number, Stretch[]>();
  private readonly reachM: number;

  constructor(private readonly widthM: number) {
    this.reachM = Math.max(APART.leastReachM, APART.most * widthM);
  }

  add(stretch: Stretch): void {
    const x = stretch.x / this.reachM / 2;
    const y = stretch.y / this.reachM / 2;
    const corner = Math.round(x) * CELLS_IN_A_ROW + Math.round(y);
    stretch.ground = 'alone';
    for (const offset of AROUND) {
      this.cells.get(corner - offset)?.forEach(old => this.meet(old, stretch));
    }
    const key = Math.floor(x) * CELLS_IN_A_ROW + Math.floor(y);
    const cell = this.cells.get(key) ?? [];
    this.cells.set(key, [...cell.slice(1 - CELL_STRETCHES), stretch]);
  }

  forgetBefore(index: number): void {
    this.cells.forEach((cell, key) => {
      if (cell[cell.length - 1].index < index) {
        this.cells.delete(key);
      }
    });
  }

  private meet(old: Stretch, stretch: Stretch): void {
    const {course} = old;
    const [x, y] = [stretch.x - old.x, stretch.y - old.y];
    const acrossM = Math.abs(x * course.y - y * course.x);
    const alongM = Math.abs(x * course.x + y * course.y);
    if (
      acrossM > this.reachM ||
      alongM > Math.max(old.metres, stretch.metres) ||
      stretch.index - old.index <= SAME_PASS_STRETCHES
    ) {
      return;
    }
    const cosine = course.x * stretch.course.x + course.y * stretch.course.y;
    const beside =
      Math.abs(cosine) > PARALLEL &&
      !old.turnShare &&
      acrossM > APART.least * this.widthM;
    old.ground = beside || old.ground === 'beside' ? 'beside' : 'near';
    stretch.ground = beside || stretch.ground === 'beside' ? 'beside' : 'near';
  }
}
