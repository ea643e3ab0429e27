import {sumOf} from '../collections';
import {refit, stepNoiseKg, type Fit, type Sample} from './fit';
import {chanceBelow, likeliest, type Hypothesis} from './hypotheses';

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
 * Follows the difference between the tanks. A jolt that the glitch filter took out of
 * one tank only is small beside their total and large here, so it takes a new level.
 */
export function refitLead(lead: Fit, total: Sample, fallsKg: number[]): Fit {
  const kg = fallsKg[0] - fallsKg[1];
  const mostKg =
    total.usualKgPerM * total.metres + STEP_SIGMAS * stepNoiseKg(lead, total);
  const joined = total.joined && Math.abs(kg) <= mostKg;
  return refit(lead, {...total, kg, mendedKgPerM: 0, joined});
}

/** The first tank's part of the drop. It stays near a half until the weights show otherwise. */
export function firstShareOf(lead: Hypothesis[], totalKgPerM: number): number {
  const usualVariance = (USUAL_LEAD * totalKgPerM) ** 2;
  const leadKgPerM = sumOf(
    lead,
    ({chance, line}) => (chance * line.r) / (1 + line.rr / usualVariance),
  );
  return Math.max(0, Math.min(1, (1 + leadKgPerM / totalKgPerM) / 2));
}

/** `lead` is of the first tank's weight less the second's, and `totalKgPerM` the rate of both. */
export function findUneven(
  lead: Hypothesis[],
  totalKgPerM: number,
  wasUneven: boolean,
): Uneven | null {
  if (!lead.length || !totalKgPerM) {
    return null;
  }
  const {r} = likeliest(lead).line;
  const edgeKgPerM = Math.sign(r) * UNEVEN_LEAD * totalKgPerM;
  const below = sumOf(lead, each => chanceBelow(each, edgeKgPerM));
  return (r > 0 ? 1 - below : below) > (wasUneven ? SURE.kept : SURE.raised)
    ? {
        fasterTank: r > 0 ? 0 : 1,
        share: Math.min(1, (1 + Math.abs(r) / totalKgPerM) / 2),
      }
    : null;
}
