import type {EpochMs, Scale, TankSetup} from '../records/types';
import {formatIn, formatNumber, type Unit} from '../units';

/** On less, a kilogram of error in the zero is 2% of every weight after. */
export const MIN_KNOWN_KG = 50;
/** A scale sends nominal kilograms. Pounds taken for kilograms, or the reverse, fall outside this. */
const FACTOR_RANGE = {min: 0.5, max: 2};
const ASK_OVER_SHARE = 0.05;
/** For a tank whose capacity is not known. */
const USUAL_CAPACITY_KG = 1000;
const NEVER_SET: TankSetup = {heldKg: 0, factorSince: 0, undo: null};

/** What the operator says of a tank. A tare is that it holds 0. */
export type Claim =
  /** Moves the zero. */
  | {kind: 'holds'; kg: number}
  /** These two change the factor: by all that is in the tank, or by one fill. */
  | {kind: 'weighs'; kg: number}
  | {kind: 'ticket'; kg: number; weighedKg: number};

export interface TankNow {
  scale: Scale;
  tankIndex: number;
  grossKg: number;
  capacityKg: number | null;
  at: EpochMs;
}

export interface Adjustment {
  from: Scale;
  scale: Scale;
  /** What changes, in words. */
  outcome: string;
  /** Why the operator should look again before it is saved; null for a small change. */
  warning: string | null;
}

export const netKgOf = (
  scale: Scale,
  tankIndex: number,
  grossKg: number,
): number =>
  grossKg -
  scale.tareOffsetsKg[tankIndex] * scale.calibrationFactors[tankIndex];

/** An indicator has taken the empty tank off already. */
export const hasZero = (scale: Scale, tankIndex: number): boolean =>
  !!scale.indicator || scale.tareOffsetsKg[tankIndex] !== 0;

export const setupOf = (scale: Scale, tankIndex: number): TankSetup =>
  scale.tankSetups?.[tankIndex] ?? NEVER_SET;

/** Keeps how far the tare moved, and not where it was, so that an undo leaves a zero that moved since. */
function withTank(
  scale: Scale,
  tankIndex: number,
  next: {tareKg: number; factor: number} & Omit<TankSetup, 'undo'>,
  undoable = true,
): Scale {
  const replaced = <Value>(values: Value[], value: Value): Value[] =>
    values.map((old, at) => (at === tankIndex ? value : old));
  const {heldKg} = setupOf(scale, tankIndex);
  const undo = {
    heldKg,
    factor: scale.calibrationFactors[tankIndex],
    tareMovedKg: next.tareKg - scale.tareOffsetsKg[tankIndex],
  };
  return {
    ...scale,
    tareOffsetsKg: replaced(scale.tareOffsetsKg, next.tareKg),
    calibrationFactors: replaced(scale.calibrationFactors, next.factor),
    tankSetups: replaced(scale.tankSetups ?? [null, null], {
      heldKg: next.heldKg,
      factorSince: next.factorSince,
      undo: undoable ? undo : null,
    }),
  };
}

/** The scale without the tank's last tare or calibration. */
export function undone(scale: Scale, tankIndex: number, at: EpochMs): Scale {
  const {undo, factorSince} = setupOf(scale, tankIndex);
  if (!undo) {
    return scale;
  }
  const tareKg = scale.tareOffsetsKg[tankIndex] - undo.tareMovedKg;
  const recalibrated = undo.factor !== scale.calibrationFactors[tankIndex];
  return withTank(
    scale,
    tankIndex,
    {...undo, tareKg, factorSince: recalibrated ? at : factorSince},
    false,
  );
}

function setZero(now: TankNow, heldKg: number, unit: Unit): Adjustment {
  const {scale, tankIndex, grossKg, capacityKg} = now;
  const factor = scale.calibrationFactors[tankIndex];
  const netKg = netKgOf(scale, tankIndex, grossKg);
  const [before, after] = [netKg, heldKg].map(kg => formatIn(kg, unit).text);
  const large =
    Math.abs(netKg - heldKg) >
    ASK_OVER_SHARE * (capacityKg ?? USUAL_CAPACITY_KG);
  return {
    from: scale,
    // The tare is kept in the scale's own units, so that a later calibration leaves the zero where it is.
    scale: withTank(scale, tankIndex, {
      ...setupOf(scale, tankIndex),
      tareKg: (grossKg - heldKg) / factor,
      factor,
      heldKg,
    }),
    outcome: `It read ${before}, and now reads ${after}.`,
    warning:
      large && hasZero(scale, tankIndex)
        ? `It reads ${before} now, and would read ${after}. Look in the tank first.`
        : null,
  };
}

function setFactor(now: TankNow, claim: Claim, unit: Unit): Adjustment {
  const {scale, tankIndex, grossKg, at} = now;
  const words = (kg: number): string => formatIn(kg, unit).text;
  const byTicket = claim.kind === 'ticket';
  if (!hasZero(scale, tankIndex)) {
    throw new Error(
      'This tank has never been tared, so its reading includes the tank itself. Tare it first.',
    );
  }
  // The weight that the zero was set on stays true, and only what has come since is put to the test.
  const {heldKg} = setupOf(scale, tankIndex);
  const readKg = byTicket
    ? claim.weighedKg
    : netKgOf(scale, tankIndex, grossKg);
  const baseKg = byTicket ? 0 : heldKg;
  if (!(Math.abs(claim.kg - baseKg) >= MIN_KNOWN_KG)) {
    throw new Error(
      baseKg
        ? `The tank was set at ${words(baseKg)}. Calibrate on a weight over ${words(MIN_KNOWN_KG)} away from that.`
        : `${words(claim.kg)} is too light to calibrate on. Use more than ${words(MIN_KNOWN_KG)}; a full tank is best.`,
    );
  }
  const former = scale.calibrationFactors[tankIndex];
  const ratio = (claim.kg - baseKg) / (readKg - baseKg);
  const factor = former * ratio;
  if (!(
    Math.abs(factor) >= FACTOR_RANGE.min && Math.abs(factor) <= FACTOR_RANGE.max
  )) {
    throw new Error(
      `The scale made it ${words(readKg)}, too far from ${words(claim.kg)} for a working scale. Check the unit, the tank, and that ${byTicket ? 'the ticket is for that fill' : 'this is all that it holds'}.`,
    );
  }
  const tareKg =
    scale.tareOffsetsKg[tankIndex] + heldKg / former - heldKg / factor;
  const change =
    ratio < 0
      ? 'It reads backwards, as when a load cell is wired in reverse. The app would turn every weight round.'
      : `Every weight from now on would be ${formatNumber(100 * Math.abs(ratio - 1))}% ${ratio > 1 ? 'more' : 'less'}. ${byTicket ? 'Check that the ticket is for that fill.' : 'If the ticket is only for the last fill, go back and say so.'}`;
  return {
    from: scale,
    scale: withTank(scale, tankIndex, {
      tareKg,
      factor,
      heldKg,
      factorSince: at,
    }),
    outcome: `${byTicket ? 'That fill' : 'It'} read ${words(readKg)}, and ${byTicket ? 'would now read' : 'now reads'} ${words(claim.kg)}.`,
    warning:
      Math.abs(ratio - 1) > ASK_OVER_SHARE
        ? `The scale made it ${words(readKg)}, not ${words(claim.kg)}. ${change}`
        : null,
  };
}

/** The scale that would agree with the claim. Throws why there is none, in `unit`. */
export const adjusted = (now: TankNow, claim: Claim, unit: Unit): Adjustment =>
  claim.kind === 'holds'
    ? setZero(now, claim.kg, unit)
    : setFactor(now, claim, unit);
