import {sum} from '../../core/collections';
import type {Notifier} from '../../core/ports/devices';
import type {SessionView} from '../../core/session/view';
import type {Shown} from './Recording';

const REMIND_AGAIN_MS = 120_000;
const FURTHER_FALL_KG = 5;

/** Buzzes the operator about what they would otherwise miss with their eyes on the field. */
export class Alerts {
  private pausedBy: SessionView['pausedBy'] | undefined;
  private warnedLow: number[] = [];
  private reminded: {atMs: number; fallenKg: number} | null = null;

  constructor(private readonly alarm: Notifier['notify']) {}

  review({status, idle}: Shown, nowMs: number): void {
    const {
      pausedBy,
      session,
      finishing,
      products = [],
      tanks = [],
    } = status?.view ?? {};
    if (pausedBy === 'scaleLost' && this.pausedBy === null) {
      this.alarm(
        'Scale lost',
        'The session is paused. Tap Apply when the scale is back.',
      );
    }
    this.pausedBy = pausedBy;

    const applying = session?.state === 'applying';
    const low = products.flatMap(({supplies}) =>
      supplies.flatMap(supply => (supply.low ? supply.tankIndexes : [])),
    );
    if (applying && low.some(tank => !this.warnedLow.includes(tank))) {
      this.alarm(
        'A tank is nearly empty',
        'It will not last another round. Fill at the headland.',
      );
    }
    this.warnedLow = applying ? low : this.warnedLow;

    const fallenKg = sum(idle?.fallenKg ?? tanks.map(tank => tank.fallenKg));
    const {reminded} = this;
    // A tender's job is to get lighter.
    if (!fallenKg || applying || finishing || session?.delivery) {
      this.reminded = null;
    } else if (
      !reminded ||
      (nowMs - reminded.atMs >= REMIND_AGAIN_MS &&
        fallenKg > reminded.fallenKg + FURTHER_FALL_KG)
    ) {
      this.reminded = {atMs: nowMs, fallenKg};
      const [tap, why] = idle
        ? ['Start a field', 'What has gone out is kept for it.']
        : ['Tap Apply', 'The rate is shown only while applying.'];
      this.alarm(`Weight is falling. ${tap}`, why);
    }
  }
}
