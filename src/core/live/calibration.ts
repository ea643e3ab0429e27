import type {EpochMs, Scale, TankSetup} from '../records/types';
import {formatIn, formatNumber, type Unit} from '../units';

/** On less, a kilogram of error in the zero is 2% of every weight after. */
export const MIN_KNOWN_KG = 50;
/** A scale sends nominal kilograms. Pounds taken for kilograms, or the reverse, fall outside this. */
const [MIN_FACTOR, MAX_FACTOR] = [0.5, 2];
const ASK_OVER_SHARE = 0.05;
/** For a tank whose capacity is not known. */
const USUAL_CAPACITY_KG = 1000;

/** What the operator says of a tank. A tare is that it holds 0. */
export interface Claim {
  /** 'holds' moves the zero. The others change the factor: by all that is in the tank, or by one fill. */
  kind: 'holds' | 'weighs' | 'ticket';
  kg: number;
  /** What the scale made the fill that a ticket is for. */
  weighedKg?: number;
}

interface TankNow {
  scale: Scale;
  tankIndex: number;
  grossKg: number;
  capacityKg: number | null;
  at: EpochMs;
}

/** One tank's part of the scale's record. The tare is in the scale's own units, so that a new factor leaves the zero. */
type Tank = TankSetup & {tareKg: number; factor: number};

export interface Adjustment {
  from: Scale;
  scale: Scale;
  /** What changes, in words. */
  outcome: string;
  /** Why the operator should look again before it is saved; null for a small change. */
  warning: string | null;
}

export const netKgOf = (scale: Scale, tank: number, grossKg: number): number =>
  grossKg - scale.tareOffsetsKg[tank] * scale.calibrationFactors[tank];

/** An indicator has taken the empty tank off already. */
export const hasZero = (scale: Scale, tankIndex: number): boolean =>
  !!scale.indicator || scale.tareOffsetsKg[tankIndex] !== 0;

export const setupOf = (scale: Scale, tankIndex: number): Tank => ({
  ...(scale.tankSetups?.[tankIndex] ?? {heldKg: 0, factorSince: 0, undo: null}),
  tareKg: scale.tareOffsetsKg[tankIndex],
  factor: scale.calibrationFactors[tankIndex],
});

/** Keeps how far the tare moved, and not where it was, so that an undo leaves a zero that moved since. */
function withTank(scale: Scale, tank: number, changes: Partial<Tank>): Scale {
  const old = setupOf(scale, tank);
  const tareMovedKg = (changes.tareKg ?? old.tareKg) - old.tareKg;
  const undo = {heldKg: old.heldKg, factor: old.factor, tareMovedKg};
  const {tareKg, factor, ...setup} = {...old, undo, ...changes};
  const replaced = <Value>(values: Value[], value: Value): Value[] =>
    values.map((each, at) => (at === tank ? value : each));
  return {
    ...scale,
    tareOffsetsKg: replaced(scale.tareOffsetsKg, tareKg),
    calibrationFactors: replaced(scale.calibrationFactors, factor),
    tankSetups: replaced(scale.tankSetups ?? [null, null], setup),
  };
}

/** The scale without the tank's last tare or calibration. */
export function undone(scale: Scale, tankIndex: number, at: EpochMs): Scale {
  const {undo, tareKg, factor, factorSince} = setupOf(scale, tankIndex);
  return undo
    ? withTank(scale, tankIndex, {
        tareKg: tareKg - undo.tareMovedKg,
        factor: undo.factor,
        heldKg: undo.heldKg,
        factorSince: undo.factor === factor ? factorSince : at,
        undo: null,
      })
    : scale;
}

/** The scale that would agree with the claim. Throws why there is none, in `unit`. */
export function adjusted(now: TankNow, claim: Claim, unit: Unit): Adjustment {
  const {scale: from, tankIndex, grossKg, capacityKg, at} = now;
  const old = setupOf(from, tankIndex);
  const words = (kg: number): string => formatIn(kg, unit).text;
  const readKg = claim.weighedKg ?? netKgOf(from, tankIndex, grossKg);
  const [read, said] = [words(readKg), words(claim.kg)];
  const byTicket = claim.kind === 'ticket';
  const outcome = byTicket
    ? `That fill read ${read}, and would now read ${said}.`
    : `It read ${read}, and now reads ${said}.`;

  if (claim.kind === 'holds') {
    const tareKg = (grossKg - claim.kg) / old.factor;
    const scale = withTank(from, tankIndex, {tareKg, heldKg: claim.kg});
    const largeKg = ASK_OVER_SHARE * (capacityKg ?? USUAL_CAPACITY_KG);
    const warning =
      hasZero(from, tankIndex) && Math.abs(readKg - claim.kg) > largeKg
        ? `It reads ${read} now, and would read ${said}. Look in the tank first.`
        : null;
    return {from, scale, outcome, warning};
  }

  if (!hasZero(from, tankIndex)) {
    throw new Error(
      'This tank has never been tared, so its reading includes the tank itself. Tare it first.',
    );
  }
  // The weight that the zero was set on stays true, and only what has come since is put to the test.
  const baseKg = byTicket ? 0 : old.heldKg;
  if (!(Math.abs(claim.kg - baseKg) >= MIN_KNOWN_KG)) {
    throw new Error(
      baseKg
        ? `The tank was set at ${words(baseKg)}. Calibrate on a weight over ${words(MIN_KNOWN_KG)} away from that.`
        : `${said} is too light to calibrate on. Use more than ${words(MIN_KNOWN_KG)}; a full tank is best.`,
    );
  }
  const ratio = (claim.kg - baseKg) / (readKg - baseKg);
  const factor = old.factor * ratio;
  if (!(Math.abs(factor) >= MIN_FACTOR && Math.abs(factor) <= MAX_FACTOR)) {
    throw new Error(
      `The scale made it ${read}, too far from ${said} for a working scale. Check the unit, the tank, and that ${byTicket ? 'the ticket is for that fill' : 'this is all that it holds'}.`,
    );
  }
  const tareKg = old.tareKg + old.heldKg / old.factor - old.heldKg / factor;
  const scale = withTank(from, tankIndex, {tareKg, factor, factorSince: at});
  const change =
    ratio < 0
      ? 'It reads backwards, as when a load cell is wired in reverse. The app would turn every weight round.'
      : `Every weight from now on would be ${formatNumber(100 * Math.abs(ratio - 1))}% ${ratio > 1 ? 'more' : 'less'}. ${byTicket ? 'Check that the ticket is for that fill.' : 'If the ticket is only for the last fill, go back and say so.'}`;
  const warning =
    Math.abs(ratio - 1) > ASK_OVER_SHARE
      ? `The scale made it ${read}, not ${said}. ${change}`
      : null;
  return {from, scale, outcome, warning};
}
