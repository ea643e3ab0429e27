import {sumOf} from '../collections';
import {lastOf} from './arithmetic';
import {sagShareAt, type Edge} from './edge';
import type {Edges} from './Edges';
import {endOf, type LogMs} from './entries';
import type {Ground} from './Ground';
import {plateausOf, type Plateau} from './plateaus';
import type {Break, Gauge, Piece, Stretch, Timeline} from './Timeline';

/** A change in what a tank truly holds, by the calibration of the time. */
export interface Change {
  /**
   * 'stop' and 'way' were watched, standing and moving. 'jump' came too quickly under way, or too close to a
   * stop, to be watched. 'silence' was not heard. 'tare' is a new calibration.
   */
  place: 'stop' | 'way' | 'jump' | 'silence' | 'tare';
  fromAt: LogMs;
  toAt: LogMs;
  kg: number;
  /** Noise and slope could make this much of it. */
  doubtKg: number;
  /** The least that the scale could show. */
  grainKg: number;
  /** When the stop began that it belongs to. Under way, its own time. */
  stopAt: LogMs;
  /** The most of it that came within two seconds. */
  suddenKg: number;
  /** How long the weight had held before it. */
  heldS: number;
  restarted: boolean;
  zeroed: boolean;
  /** The calibration's zero was set anew. */
  tared?: boolean;
}

/** A tank's true weight at one moment. */
export interface Weight {
  at: LogMs;
  netKg: number;
  /** What slope took off the reading. */
  sagKg: number;
  doubtKg: number;
  given: 'typed' | 'known' | null;
}

/** `changes[n]` leads from `weights[n]` to `weights[n + 1]`. */
export interface History {
  weights: Weight[];
  changes: Change[];
}

/** A whole field can lie on a slope of 7°, and a machine can be parked on a bank of 15°. */
const FIELD_SAG = 0.008;
const BANK_SAG = 0.035;
const MIN_JUMP_KG = 30;
const SAME_HILL_M = 300;

/** A weight on the way to becoming a `Weight`, and how it was reached. */
interface Mark {
  fromAt: LogMs;
  toAt: LogMs;
  grossKg: number;
  sagKg: number;
  errorKg: number;
  scale: Gauge | null;
  given: Weight['given'];
  before: Break | null;
  place: Change['place'];
  stopAt: LogMs;
  /** What slope could hide in a comparison with another place. */
  slopeKg: number;
  grainKg: number;
  unsure: boolean;
  suddenKg: number;
}

const netOf = ({scale}: Mark, grossKg: number, tank: number): number =>
  grossKg -
  (scale
    ? scale.hiddenKg[tank] + scale.taresKg[tank] * scale.factors[tank]
    : 0);

const breakBefore = (piece: Piece): Break | null =>
  piece.kind === 'stop' ? piece.stills[0].before : piece.before;

/** Whether a stop's reading can be the edge's weight, read on some slope. */
const agrees = (edge: Edge, {kg, grainKg}: Plateau, sag: number): boolean => {
  const roomKg = Math.max(MIN_JUMP_KG / 2, 3 * edge.errorKg + grainKg);
  return (
    kg - edge.kg < roomKg && edge.kg - kg < 2 * roomKg + sag * Math.abs(kg)
  );
};

/** Works out one tank's weights, slope taken out, at every stop and at each of `cuts`. */
export function historyOf(
  timeline: Timeline,
  {ground, edges, cuts}: {ground: Ground; edges: Edges; cuts: LogMs[]},
  tank: number,
): History {
  const pieces = timeline.pieces.filter(piece =>
    piece.kind === 'stop'
      ? (piece.stills[0].kg[tank] ?? null) !== null
      : piece.to > piece.from &&
        tank < timeline.legs.get(piece.from).kg!.length,
  );
  const marks: Mark[] = [];
  const edgeOf = (piece: Piece | undefined, end: 'from' | 'to'): Edge | null =>
    piece?.kind === 'stretch' ? edges.at(piece, piece[end], tank) : null;
  /** The stop just marked stands for the start of the stretch after it. */
  let departed = false;

  const markStretch = (stretch: Stretch): void => {
    const {from, to, scale} = stretch;
    const mark = (index: number, at: LogMs): Mark => {
      const {kg, errorKg} = edges.at(stretch, index, tank);
      const begins = index === from;
      return {
        fromAt: at,
        toAt: at,
        grossKg: kg,
        sagKg: 0,
        errorKg,
        scale,
        given: null,
        before: begins ? stretch.before : null,
        place: begins ? 'jump' : 'way',
        stopAt: (begins && lastOf(marks)?.stopAt) || at,
        slopeKg: FIELD_SAG * Math.abs(kg),
        grainKg: 0,
        unsure: false,
        suddenKg: 0,
      };
    };
    const [fromAt, toAt] = [
      timeline.legs.get(from).at,
      endOf(timeline.legs.get(to - 1)),
    ];
    if (!departed) {
      marks.push(mark(from, fromAt));
    }
    for (const cut of cuts) {
      const index = cut > fromAt && cut < toAt ? ground.legAt(cut) : from;
      if (index > from && index < to) {
        marks.push(mark(index, cut));
      }
    }
    marks.push(mark(to, toAt));
  };

  pieces.forEach((piece, index) => {
    if (piece.kind === 'stretch') {
      markStretch(piece);
      departed = false;
      return;
    }
    const next = pieces[index + 1] as Piece | undefined;
    const plateaus = plateausOf(piece, tank, cuts, next?.kind === 'stretch');
    const [first, last] = [plateaus[0], lastOf(plateaus)!];
    const into = breakBefore(piece) ? null : edgeOf(pieces[index - 1], 'to');
    const outOf = next && !breakBefore(next) ? edgeOf(next, 'from') : null;
    const arrived = into !== null && agrees(into, first, BANK_SAG);
    const sides = arrived ? [{edge: into, readKg: first.kg}] : [];
    // The way in may have shown the slope here, and then the way out has less room.
    const knownSag = arrived
      ? Math.min(
          BANK_SAG,
          sagShareAt(sides) + (3 * into.errorKg) / Math.abs(into.kg),
        )
      : BANK_SAG;
    const levelled = {...last, kg: last.kg / (1 - sagShareAt(sides))};
    departed =
      outOf !== null &&
      agrees(outOf, last, knownSag) &&
      levelled.kg - outOf.kg <
        MIN_JUMP_KG + 3 * Math.hypot(outOf.errorKg, into?.errorKg ?? 0);
    if (departed) {
      sides.push({edge: outOf!, readKg: last.kg});
    }
    const tilt = 1 - sagShareAt(sides);
    if (arrived) {
      marks.pop();
    }
    for (const plateau of plateaus) {
      const {fromAt, toAt, kg, grainKg, scale, suddenKg, unsure} = plateau;
      const begins = plateau === first;
      marks.push({
        fromAt,
        toAt,
        grossKg: kg / tilt,
        sagKg: kg / tilt - kg,
        errorKg: grainKg / 3,
        grainKg,
        unsure,
        scale,
        given: piece.given,
        before: begins ? breakBefore(piece) : plateau.before,
        place: begins ? (arrived ? 'way' : 'jump') : 'stop',
        stopAt: first.fromAt,
        slopeKg: (sides.length ? FIELD_SAG : 2 * FIELD_SAG) * Math.abs(kg),
        suddenKg,
      });
    }
  });
  return joined(marks, tank, (fromAt, toAt) =>
    sumOf(ground.legsIn(fromAt, toAt), leg => leg.metres ?? 0),
  );
}

/** How far the slope can differ between two weights, from 0 on the same spot to 1 on any other ground. */
function newGround(last: Mark, mark: Mark, drivenM: number): number {
  if (mark.place === 'stop') {
    return Number(mark.unsure);
  }
  // A scale that restarts with no driving meanwhile is likely on the same spot. Under way, an edge is near its neighbour.
  const alike = !mark.grainKg === !last.grainKg;
  const measured = drivenM > 0 || mark.grainKg > 0;
  return mark.before?.restarted && alike && measured
    ? Math.min(1, drivenM / (mark.grainKg ? 10 : SAME_HILL_M))
    : 1;
}

function joined(
  marks: Mark[],
  tank: number,
  drivenM: (fromAt: LogMs, toAt: LogMs) => number,
): History {
  const weights: Weight[] = [];
  const changes: Change[] = [];
  marks.forEach((mark, index) => {
    const {grossKg, sagKg, errorKg, given, before, stopAt} = mark;
    const netKg = netOf(mark, grossKg, tank);
    const weight = {at: mark.toAt, netKg, sagKg, doubtKg: 3 * errorKg, given};
    const last = marks[index - 1] as Mark | undefined;
    if (!last) {
      weights.push(weight);
      return;
    }
    const [fromAt, toAt] = [last.toAt, Math.max(last.toAt, mark.fromAt)];
    const place = before?.silent ? 'silence' : mark.place;
    const slopeKg =
      given || last.given
        ? 0
        : Math.max(mark.slopeKg, last.slopeKg) *
          newGround(last, mark, before?.restarted ? drivenM(fromAt, toAt) : 0);
    const change: Change = {
      place,
      fromAt,
      toAt,
      kg: 0,
      doubtKg:
        slopeKg +
        (place === 'stop' ? 0 : 3 * Math.hypot(errorKg, last.errorKg)),
      grainKg: Math.max(mark.grainKg, last.grainKg),
      stopAt,
      suddenKg: 0,
      heldS: (last.toAt - last.fromAt) / 1000,
      restarted: !!before?.restarted && !last.given,
      zeroed: !!before?.zeroed,
    };
    let fromKg = lastOf(weights)!.netKg;
    const [old, now] = [last.scale, mark.scale];
    if (old && now && old !== now && old.scaleId === now.scaleId) {
      const sameLoadKg =
        ((last.grossKg - old.hiddenKg[tank]) * now.factors[tank]) /
          old.factors[tank] +
        now.hiddenKg[tank];
      const kg = netOf(mark, sameLoadKg, tank) - fromKg;
      if (Math.abs(kg) > 1e-6) {
        const tared = old.taresKg[tank] !== now.taresKg[tank];
        changes.push({...change, place: 'tare', fromAt: toAt, kg, tared});
        fromKg += kg;
        weights.push({...weight, at: toAt, netKg: fromKg});
      }
    }
    change.kg = netKg - fromKg;
    change.suddenKg =
      place === 'stop' ? Math.min(mark.suddenKg, Math.abs(change.kg)) : 0;
    changes.push(change);
    weights.push(weight);
  });
  return {weights, changes};
}

/** Driving is cut at every tap, so its middle tells which side it lies on. Anything else counts once it is over. */
export const timeOf = ({place, fromAt, toAt}: Change): LogMs =>
  place === 'way' ? (fromAt + toAt) / 2 : toAt;
