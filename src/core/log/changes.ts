import {sumOf} from '../collections';
import {lastOf} from './arithmetic';
import {endOf, type LogMs} from './entries';
import type {Ground} from './Ground';
import type {Plateau} from './plateaus';
import {FIELD_SAG, stayAt, tiltsOf, type Context, type Stay} from './slope';
import type {Stretch, Timeline} from './Timeline';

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

const SAME_HILL_M = 300;

/** A gross weight with the slope taken out, and how it was reached. Under way it lasts no time. */
interface Mark
  extends
    Plateau,
    Pick<Weight, 'sagKg' | 'given'>,
    Pick<Change, 'place' | 'stopAt'> {
  errorKg: number;
  /** What slope could hide in a comparison with another place. */
  slopeKg: number;
}

const netOf = ({scale}: Mark, grossKg: number, tank: number): number =>
  grossKg -
  (scale
    ? scale.hiddenKg[tank] + scale.taresKg[tank] * scale.factors[tank]
    : 0);

/** At its two ends, and at each cut between them. */
function stretchMarks(
  stretch: Stretch,
  {ground, edges, cuts}: Context,
  tank: number,
  lastStopAt: LogMs | undefined,
): Mark[] {
  const {from, to, scale, before} = stretch;
  const [fromAt, toAt] = [
    ground.legs.get(from).at,
    endOf(ground.legs.get(to - 1)),
  ];
  const inner = cuts
    .filter(cut => cut > fromAt && cut < toAt)
    .map(cut => [ground.legAt(cut), cut])
    .filter(([leg]) => leg > from && leg < to);
  return [[from, fromAt], ...inner, [to, toAt]].map(([leg, at]) => {
    const {kg, errorKg} = edges.at(stretch, leg, tank);
    const begins = leg === from;
    return {
      fromAt: at,
      toAt: at,
      kg,
      sagKg: 0,
      errorKg,
      scale,
      given: null,
      before: begins ? before : null,
      place: begins ? 'jump' : 'way',
      stopAt: (begins && lastStopAt) || at,
      slopeKg: FIELD_SAG * Math.abs(kg),
      grainKg: 0,
      unsure: false,
      suddenKg: 0,
    };
  });
}

const stopMarks = ({stop, plateaus, into, outOf}: Stay, tilt: number): Mark[] =>
  plateaus.map((plateau, index) => ({
    ...plateau,
    kg: plateau.kg / tilt,
    sagKg: plateau.kg / tilt - plateau.kg,
    errorKg: plateau.grainKg / 3,
    given: stop.given,
    before: index ? plateau.before : stop.stills[0].before,
    place: index ? 'stop' : into ? 'way' : 'jump',
    stopAt: plateaus[0].fromAt,
    slopeKg: (into || outOf ? 1 : 2) * FIELD_SAG * Math.abs(plateau.kg),
  }));

/** Works out each tank's weights, slope taken out, at every stop and at each cut. */
export function historiesOf(
  timeline: Timeline,
  context: Context,
  tankCount: number,
): History[] {
  const {ground} = context;
  const tanks = Array.from({length: tankCount}, (_, tank) =>
    timeline.pieces
      .filter(piece =>
        piece.kind === 'stop'
          ? (piece.stills[0].kg[tank] ?? null) !== null
          : piece.to > piece.from &&
            tank < ground.legs.get(piece.from).kg!.length,
      )
      .map((piece, index, all) =>
        piece.kind === 'stop'
          ? stayAt([all[index - 1], piece, all[index + 1]], {...context, tank})
          : piece,
      ),
  );
  const tilts = tiltsOf(
    tanks.flat().filter(piece => 'stop' in piece),
    ground,
  );
  return tanks.map((pieces, tank) => {
    const marks: Mark[] = [];
    // A stop weighs better than the driving beside it, so it stands for the ends that agree with it.
    let departed = false;
    for (const piece of pieces) {
      if ('stop' in piece) {
        marks.length -= piece.into ? 1 : 0;
        marks.push(...stopMarks(piece, tilts.get(piece.stop)!));
      } else {
        const all = stretchMarks(piece, context, tank, lastOf(marks)?.stopAt);
        marks.push(...all.slice(departed ? 1 : 0));
      }
      departed = 'stop' in piece && !!piece.outOf;
    }
    return joined(marks, tank, ground);
  });
}

/** How far the slope can differ between two weights, from 0 on the same spot to 1 on any other ground. */
function newGround(last: Mark, mark: Mark, ground: Ground): number {
  if (mark.place === 'stop') {
    return Number(mark.unsure);
  }
  if (!mark.before?.restarted || !mark.grainKg !== !last.grainKg) {
    return 1;
  }
  // A scale that restarts with no driving meanwhile is likely on the same spot. Under way, an edge is near its neighbour.
  const drivenM = sumOf(
    ground.legsIn(last.toAt, mark.fromAt),
    leg => leg.metres ?? 0,
  );
  return Math.min(1, mark.grainKg ? drivenM / 10 : drivenM / SAME_HILL_M || 1);
}

function joined(marks: Mark[], tank: number, ground: Ground): History {
  const weights: Weight[] = [];
  const changes: Change[] = [];
  marks.forEach((mark, index) => {
    const {sagKg, errorKg, given, before, stopAt} = mark;
    const netKg = netOf(mark, mark.kg, tank);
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
        : Math.max(mark.slopeKg, last.slopeKg) * newGround(last, mark, ground);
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
        ((last.kg - old.hiddenKg[tank]) * now.factors[tank]) /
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
