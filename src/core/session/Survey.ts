import {Coverage} from '../coverage/Coverage';
import type {MonotonicMs} from '../ports/common';
import {TABLES} from '../records/tables';
import {plainTankPlan, plannedColumns, type Plan} from './plan';
import {ProductMeters} from './ProductMeters';
import type {SessionCheckpoint} from './state';

const MAX_BLIND_M = 150;
/** Assumed where location does not say. */
const WORKING_MPS = 2.5;

/** An open session's area and rates, which its amounts never depend on. */
export class Survey {
  coverage: Coverage;
  meters: ProductMeters;

  constructor(private readonly checkpoint: SessionCheckpoint) {
    const {session, tanks, widthM} = checkpoint;
    this.coverage = new Coverage(widthM, {
      areaHa: session.measuredAreaHa ?? 0,
      partial: session.flags.includes('partialArea'),
    });
    this.meters = new ProductMeters(this.coverage.odometer, {
      widthM,
      fieldHa: 0,
      tanks: tanks.map(({assignment: tank}) =>
        plainTankPlan(
          tank.productId,
          tank.targetRateKgPerHa,
          tank.rowShare ?? 1,
        ),
      ),
    });
  }

  /** Writes the area so far to the session. */
  update(nowMs: MonotonicMs): void {
    const {session, areaMissed} = this.checkpoint;
    if (session.state === 'applying') {
      this.meters.refresh(nowMs);
    }
    const {areaHa, partial} = this.coverage.totals(nowMs);
    const measured = areaHa >= TABLES.sessions.measuredAreaHa.min;
    const flagged = measured && (partial || areaMissed === true);
    session.measuredAreaHa = measured ? areaHa : null;
    // Fixes that arrive late close the gap again.
    if (flagged !== session.flags.includes('partialArea')) {
      const others = session.flags.filter(flag => flag !== 'partialArea');
      session.flags = flagged ? [...others, 'partialArea'] : others;
    }
  }

  /** Work that went on through a pause with no scale is in the amount, and cannot be kept out of the rate. */
  noteBlindPause(fromMs: MonotonicMs, nowMs: MonotonicMs): void {
    const travelledM =
      this.coverage.travelledM(fromMs, nowMs) ??
      ((nowMs - fromMs) / 1000) * WORKING_MPS;
    if (travelledM > MAX_BLIND_M) {
      this.checkpoint.areaMissed = true;
      this.update(nowMs);
    }
  }

  /** With another width the rate is measured anew, and the area so far stands. */
  replan(plan: Plan, nowMs: MonotonicMs): void {
    const {checkpoint} = this;
    const {tanks, session, applyingS} = checkpoint;
    const {widthM} = plan;
    tanks.forEach(({assignment}, index) =>
      Object.assign(assignment, plannedColumns(plan.tanks[index], 0)),
    );
    if (widthM === checkpoint.widthM) {
      this.meters.replan(plan);
      return;
    }
    const {areaHa, partial} = this.coverage.totals(nowMs);
    const unmeasured =
      widthM === null || (checkpoint.widthM === null && applyingS > 0);
    checkpoint.widthM = widthM;
    this.coverage = new Coverage(widthM, {
      areaHa,
      partial: partial || unmeasured,
    });
    this.coverage.setApplying(nowMs, session.state === 'applying');
    this.meters = new ProductMeters(this.coverage.odometer, plan);
  }
}
