import {endOf, type Leg, type LogMs, type Span} from './entries';
import type {Ground} from './Ground';

const M_PER_DEGREE = 111_195;
/** Driving this far with nothing going out parts one bout of work from the next. */
const BREAK_M = 120;
/** Less is a slip of the meter, or of the judgement of work. */
const MIN_BOUT_M = 250;
/** Work this near to earlier work is on the same ground: wider while the field has room left, since it may be begun from both sides. */
const NEAR_M = {done: 100, unfinished: 300};
const DONE_SHARE = 0.8;
/** A field's area on record is rough, and headlands overlap. */
const WELL_PAST = 1.3;
const SPARE_M = 1500;
const STOP_MS = 8000;

interface Bout {
  from: number;
  to: number;
  workedM: number;
}

/** The driving between two fields. It is cut at a stop or in the middle, where no doubt about the ends of work matters. */
export interface Move {
  at: LogMs;
  cause: 'elsewhere' | 'pastArea';
}

function boutsIn(ground: Ground, [fromAt, toAt]: Span, breakM: number): Bout[] {
  const bouts: Bout[] = [];
  let idleM = Infinity;
  for (
    let index = ground.legAt(fromAt), end = ground.legAt(toAt);
    index < end;
    index++
  ) {
    const metres = ground.legs.metres(index);
    const workedM =
      ground.workedBeforeM[index + 1] - ground.workedBeforeM[index];
    if (workedM > 0) {
      if (idleM > breakM) {
        bouts.push({from: index, to: index, workedM: 0});
      }
      const bout = bouts[bouts.length - 1];
      bout.to = index + 1;
      bout.workedM += workedM;
      idleM = 0;
    }
    idleM += metres - workedM;
  }
  return bouts;
}

/** The squares of a grid that these legs pass through. */
function squaresOf(legs: Leg[], sideM: number, lat0: number): Set<number> {
  const eastM = M_PER_DEGREE * Math.cos((lat0 * Math.PI) / 180);
  const squares = new Set<number>();
  for (const {lat, lon} of legs) {
    if (lat !== null && lon !== null) {
      squares.add(
        1e7 * Math.floor((lat * M_PER_DEGREE) / sideM) +
          Math.floor((lon * eastM) / sideM),
      );
    }
  }
  return squares;
}

/** Whether the two come within about `nearM` of each other. Work that has no position is taken to. */
function touch(one: Leg[], other: Leg[], nearM: number): boolean {
  const lat0 = one.find(leg => leg.lat !== null)?.lat ?? 0;
  const [ones, others] = [one, other].map(legs =>
    squaresOf(legs, nearM / 3, lat0),
  );
  const around = [-2, -1, 0, 1, 2].flatMap(north =>
    [-2, -1, 0, 1, 2].map(east => 1e7 * north + east),
  );
  return (
    !ones.size ||
    !others.size ||
    [...others].some(square => around.some(offset => ones.has(square + offset)))
  );
}

const legsOf = (ground: Ground, bouts: Bout[]): Leg[] =>
  bouts.flatMap(({from, to}) => ground.legs.slice(from, to));

/** A stop weighs better than a road does, so the one nearest the middle is taken if there is any. */
function between({legs}: Ground, before: Bout, after: Bout): LogMs {
  const middle = Math.floor((before.to + after.from) / 2);
  for (let away = 0; middle + away <= after.from; away++) {
    for (const index of [Math.max(before.to, middle - away), middle + away]) {
      const stoppedAt = endOf(legs.get(index - 1));
      if (legs.get(index).at - stoppedAt >= STOP_MS) {
        return stoppedAt + STOP_MS / 2;
      }
    }
  }
  return legs.get(middle).at;
}

const realBouts = (ground: Ground, span: Span): Bout[] =>
  boutsIn(ground, span, BREAK_M).filter(bout => bout.workedM >= MIN_BOUT_M);

/** Whether the work in `later` lies on the ground that was worked in `earlier`. */
export function sameGround(
  ground: Ground,
  earlier: Span,
  later: Span,
): boolean {
  const [one, other] = [earlier, later].map(span =>
    legsOf(
      ground,
      boutsIn(ground, span, BREAK_M).filter(
        bout => bout.workedM > MIN_BOUT_M / 5,
      ),
    ),
  );
  return one.length > 0 && other.length > 0 && touch(one, other, NEAR_M.done);
}

/** Where a session's work first left its field for good, if it did. `fieldM` is the distance that the field takes. */
export function findMove(
  ground: Ground,
  span: Span,
  afterAt: LogMs,
  fieldM: number | null,
): Move | null {
  const bouts = realBouts(ground, span);
  let doneM = 0;
  for (let index = 1; index < bouts.length; index++) {
    doneM += bouts[index - 1].workedM;
    const at = between(ground, bouts[index - 1], bouts[index]);
    const nearM =
      doneM >= DONE_SHARE * (fieldM ?? Infinity)
        ? NEAR_M.done
        : NEAR_M.unfinished;
    const [earlier, later] = [bouts.slice(0, index), bouts.slice(index)];
    if (
      at > afterAt &&
      !touch(legsOf(ground, earlier), legsOf(ground, later), nearM)
    ) {
      return {at, cause: 'elsewhere'};
    }
  }
  if (
    !fieldM ||
    ground.workedM(...span) < Math.max(WELL_PAST * fieldM, fieldM + SPARE_M)
  ) {
    return null;
  }
  // Fields that lie side by side: the longest lift near where the area ran out is the gateway.
  const passes = boutsIn(ground, span, 0);
  let best = {at: span[0], score: -Infinity};
  doneM = 0;
  for (let index = 1; index < passes.length; index++) {
    doneM += passes[index - 1].workedM;
    const lifted = passes[index].from - passes[index - 1].to;
    const score = Math.log(1 + lifted) - 8 * Math.abs(doneM / fieldM - 1);
    if (score > best.score) {
      best = {at: between(ground, passes[index - 1], passes[index]), score};
    }
  }
  const full = ground.workedBeforeM[ground.legAt(span[0])] + fieldM;
  const atArea = ground.legs.get(
    ground.workedBeforeM.findIndex(metres => metres >= full),
  ).at;
  return {at: best.score > -2 ? best.at : atArea, cause: 'pastArea'};
}
