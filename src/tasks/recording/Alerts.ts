import type {Notifier} from '../../core/ports/devices';
import type {SessionView} from '../../core/session/view';

const REMIND_AGAIN_MS = 120_000;
const FURTHER_FALL_KG = 5;

/** Buzzes the operator about what they would otherwise miss with their eyes on the field. */
export class Alerts {
  private pausedBy: SessionView['pausedBy'];
  private warnedLow: number[] = [];
  private reminded: {atMs: number; fallenKg: number} | null = null;

  constructor(
    private readonly notifier: Notifier,
    pausedBy: SessionView['pausedBy'],
  ) {
    this.pausedBy = pausedBy;
  }

  review(
    {pausedBy, tanks, session, finishing, products}: SessionView,
    nowMs: number,
  ): void {
    if (pausedBy === 'scaleLost' && this.pausedBy !== pausedBy) {
      this.notifier.notify(
        'Scale lost',
        'The session is paused. Tap Apply when the scale is back.',
      );
    }
    this.pausedBy = pausedBy;

    if (session.state === 'applying') {
      const low = products.flatMap(({supplies}) =>
        supplies.flatMap(supply => (supply.low ? supply.tankIndexes : [])),
      );
      if (low.some(tankIndex => !this.warnedLow.includes(tankIndex))) {
        this.notifier.notify(
          'A tank is nearly empty',
          'It will not last another round. Fill at the headland.',
        );
      }
      this.warnedLow = low;
    }

    const fallenKg = tanks.reduce((sum, tank) => sum + tank.fallenKg, 0);
    const {reminded} = this;
    const due = reminded
      ? nowMs - reminded.atMs >= REMIND_AGAIN_MS &&
        fallenKg > reminded.fallenKg + FURTHER_FALL_KG
      : fallenKg > 0;
    // A tender's job is to get lighter.
    if (session.state === 'applying' || session.delivery || finishing) {
      this.reminded = null;
    } else if (due) {
      this.reminded = {atMs: nowMs, fallenKg};
      this.notifier.notify(
        'Weight is falling. Tap Apply',
        'The rate and area are measured only while applying.',
      );
    }
  }
}
