import type {Drawdown} from './Drawdown';
import type {Sample} from './sample';
import {chanceBelow, likeliest, type Hypothesis} from './hypothesis';

export interface Uneven {
  fasterTank: number;
  /** The faster tank's part of the drop. */
  share: number;
}

/** 60 to 40. Tanks that feed a row more or less than each other stay under it. */
const UNEVEN_LEAD = 0.2;
/** The warning is raised at the first chance, and stays down to the second. */
const SURE = {raised: 0.995, kept: 0.8};
/** How far, as a share of the total, one half's meters commonly run ahead of the other's. */
const USUAL_LEAD = 0.08;
const STEP_SIGMAS = 5;

/**
 * Adds the difference between the tanks. A jolt that the glitch filter took out
 * of one tank only is small beside their total and large here, so it takes a new level.
 */
export function addLead(lead: Drawdown, total: Sample, leadKg: number): void {
  const before = lead.newest;
  const joined =
    total.joined &&
    before !== undefined &&
    Math.abs(leadKg - before.kg) <=
      total.usualKgPerHa * Math.abs(total.workedHa - before.workedHa) +
        STEP_SIGMAS * lead.fit.stepNoiseKg;
  lead.add({...total, kg: leadKg, mendedKgPerHa: 0, joined});
}

/** The first tank's part of the drop. It stays near a half until the weights show otherwise. */
export function firstShareOf(lead: Hypothesis[], totalKgPerHa: number): number {
  const usualVariance = (USUAL_LEAD * totalKgPerHa) ** 2;
  const leadKgPerHa = lead.reduce(
    (sum, {chance, r, rr}) => sum + (chance * r) / (1 + rr / usualVariance),
    0,
  );
  return Math.max(0, Math.min(1, (1 + leadKgPerHa / totalKgPerHa) / 2));
}

/** `lead` is of the first tank's weight less the second's, and `totalKgPerHa` the rate of both. */
export function findUneven(
  lead: Hypothesis[],
  totalKgPerHa: number,
  wasUneven: boolean,
): Uneven | null {
  const {r} = likeliest(lead);
  const edgeKgPerHa = Math.sign(r) * UNEVEN_LEAD * totalKgPerHa;
  const below = lead.reduce(
    (sum, each) => sum + chanceBelow(each, edgeKgPerHa),
    0,
  );
  return (r > 0 ? 1 - below : below) > (wasUneven ? SURE.kept : SURE.raised)
    ? {
        fasterTank: r > 0 ? 0 : 1,
        share: Math.min(1, (1 + Math.abs(r) / totalKgPerHa) / 2),
      }
    : null;
}
