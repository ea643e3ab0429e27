import type {Notifier} from '../../core/ports/devices';
import type {IdleView, SessionView} from '../../core/session/view';

const REMIND_AGAIN_MS = 120_000;
const FURTHER_FALL_KG = 5;

/** Buzzes the operator about what they would otherwise miss with their eyes on the field. */
export class Alerts {
  private pausedBy: SessionView['pausedBy'] | undefined;
  private warnedLow: number[] = [];
  private reminded: {atMs: number; fallenKg: number} | null = null;

  constructor(private readonly notifier: Notifier) {}

  review(
    {pausedBy, tanks, session, finishing, products}: SessionView,
    nowMs: number,
  ): void {
    if (pausedBy === 'scaleLost' && this.pausedBy === null) {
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

    // A tender's job is to get lighter.
    const quiet = session.state === 'applying' || session.delivery || finishing;
    this.remind(
      tanks.map(tank => (quiet ? 0 : tank.fallenKg)),
      nowMs,
      'Weight is falling. Tap Apply',
      'The rate is shown only while applying.',
    );
  }

  reviewIdle({fallenKg}: IdleView, nowMs: number): void {
    this.remind(
      fallenKg,
      nowMs,
      'Weight is falling. Start a field',
      'What has gone out is kept for it.',
    );
  }

  private remind(
    fallsKg: number[],
    nowMs: number,
    title: string,
    body: string,
  ): void {
    const fallenKg = fallsKg.reduce((sum, kg) => sum + kg, 0);
    const {reminded} = this;
    if (!fallenKg) {
      this.reminded = null;
    } else if (
      !reminded ||
      (nowMs - reminded.atMs >= REMIND_AGAIN_MS &&
        fallenKg > reminded.fallenKg + FURTHER_FALL_KG)
    ) {
      this.reminded = {atMs: nowMs, fallenKg};
      this.notifier.notify(title, body);
    }
  }
}
