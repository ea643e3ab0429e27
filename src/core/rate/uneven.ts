import type {Drawdown, Rate, Sample} from './Drawdown';

export interface Uneven {
  fasterTank: number;
  /** The faster tank's part of the drop. */
  share: number;
}

/** 60 to 40. Tanks that feed a row more or less than each other stay under it. */
const UNEVEN_LEAD = 0.2;
/** The warning is raised at the first margin, and stays down to the second. */
const SURE_SIGMAS = {raised: 4.5, kept: 2};
const EVEN_SIGMAS = 2;
const STEP_SIGMAS = 5;

/**
 * Adds the difference between the tanks. A jolt that the glitch filter took out
 * of one tank only is small beside their total and large here, so it starts a new run.
 */
export function addLead(
  lead: Drawdown,
  total: Sample,
  leadKg: number,
  usualKgPerHa: number,
): void {
  const before = lead.newest;
  const steps =
    before &&
    Math.abs(leadKg - before.kg) >
      usualKgPerHa * Math.abs(total.ha - before.ha) +
        STEP_SIGMAS * lead.stepNoiseKg;
  lead.add({...total, kg: leadKg, joined: total.joined && !steps});
}

/** `lead` is the first tank's weight less the second's. The shortest window that settles the matter decides. */
export function findUneven(
  totals: Rate[],
  lead: Drawdown,
  wasUneven: boolean,
): Uneven | null {
  const sigmas = wasUneven ? SURE_SIGMAS.kept : SURE_SIGMAS.raised;
  for (const total of totals) {
    const difference = lead.rate(total.slices);
    if (!difference || total.kgPerHa < sigmas * total.errorKgPerHa) {
      continue;
    }
    const share = Math.abs(difference.kgPerHa) / total.kgPerHa;
    const error =
      Math.hypot(difference.errorKgPerHa, UNEVEN_LEAD * total.errorKgPerHa) /
      total.kgPerHa;
    if (share - sigmas * error > UNEVEN_LEAD) {
      return {
        fasterTank: difference.kgPerHa > 0 ? 0 : 1,
        share: Math.min(1, (1 + share) / 2),
      };
    }
    if (share + EVEN_SIGMAS * error < UNEVEN_LEAD) {
      break;
    }
  }
  return null;
}
