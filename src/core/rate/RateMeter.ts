import type {Coverage} from '../coverage/Coverage';
import type {MonotonicMs} from '../ports/common';
import type {Point} from '../weighing/readings';

export type Verdict = 'under' | 'on' | 'over';

export interface RateEstimate {
  minute: {kgPerHa: number; plusMinusKgPerHa: number} | null;
  band: {verdict: Verdict; kgPerHa: number; windowS: number} | null;
  steadyKgPerHa: number | null;
  uneven: {fasterTank: number; share: number} | null;
}

export class RateMeter {
  private readonly latestKg: number[];
  private marks: {kg: number; areaHa: number}[] = [];

  constructor(
    private readonly coverage: Coverage,
    private readonly targetKgPerHa: number | null,
    tankCount: number,
  ) {
    this.latestKg = new Array(tankCount).fill(NaN);
  }

  addPoint(tank: number, point: Point): void {
    this.latestKg[tank] = point.grossKg;
  }

  exclude(_fromMs: MonotonicMs, _toMs: MonotonicMs): void {
    this.marks = [];
  }

  estimate(nowMs: MonotonicMs): RateEstimate {
    const kg = this.latestKg.reduce((sum, each) => sum + each);
    const {areaHa} = this.coverage.totals(nowMs);
    this.marks = [...this.marks.slice(-59), {kg, areaHa}];
    const kgPerHa = (this.marks[0].kg - kg) / (areaHa - this.marks[0].areaHa);
    if (!Number.isFinite(kgPerHa)) {
      return {minute: null, band: null, steadyKgPerHa: null, uneven: null};
    }
    const share = kgPerHa / (this.targetKgPerHa ?? NaN);
    const verdict = share > 1.1 ? 'over' : share < 0.9 ? 'under' : 'on';
    return {
      minute: {kgPerHa, plusMinusKgPerHa: Math.abs(kgPerHa)},
      band: Number.isNaN(share) ? null : {verdict, kgPerHa, windowS: 60},
      steadyKgPerHa: kgPerHa,
      uneven: null,
    };
  }
}
