import type {TankLedger} from './TankLedger';

const MIN_FALL_KG = 8;
/** Ordinary changes of slope stay under this share of the gross weight. */
const SLOPE_SHARE = 0.005;

function sincePauseKg({state, tracker, toUnloadKg}: TankLedger): number {
  const {balance, latest, underWay} = tracker;
  if (!balance || state.drainedAtPauseKg === null) {
    return 0;
  }
  // Under way, the floor sinks to the lowest that slope and noise ever made the tank read.
  const reboundKg =
    underWay && latest && !balance.rising
      ? latest.grossKg - balance.grossKg
      : 0;
  const kg =
    balance.state.drainedKg + toUnloadKg - state.drainedAtPauseKg - reboundKg;
  const roomKg =
    MIN_FALL_KG +
    (latest?.doubtKg ?? 0) +
    SLOPE_SHARE * Math.abs(balance.grossKg);
  return Math.abs(kg) > roomKg ? kg : 0;
}

/** What has left the tank since applying last ended, once that is beyond doubt. */
export const fallenKg = (ledger: TankLedger): number =>
  Math.max(0, sincePauseKg(ledger));

/** Adds the fall so far to the amount that left the tank outside applying mode. */
export function bookUnmetered(ledger: TankLedger): void {
  const {assignment} = ledger.state;
  const kg = sincePauseKg(ledger);
  const lagKg = fallenKg(ledger) > 0 ? ledger.tracker.gauge.lagKg : 0;
  assignment.unmeteredKg = Math.max(0, assignment.unmeteredKg + kg + lagKg);
  ledger.state.drainedAtPauseKg = null;
}

export function watchForFall({
  state,
  tracker,
  drainedKg,
  toUnloadKg,
}: TankLedger): void {
  state.drainedAtPauseKg = drainedKg + toUnloadKg + tracker.gauge.lagKg;
}

/** How far bounce and slope have sunk the floor on a drive that puts nothing out. */
export function roadSagKg(ledger: TankLedger, delivery: boolean): number {
  const {state, tracker, drainedKg} = ledger;
  const idle =
    delivery || (state.drainedAtPauseKg !== null && !fallenKg(ledger));
  const fromKg = Math.max(
    tracker.drainedAtStopKg,
    state.drainedAtPauseKg ?? -Infinity,
  );
  return idle && tracker.underWay ? Math.max(0, drainedKg - fromKg) : 0;
}
