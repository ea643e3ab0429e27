import type {TankLedger} from './TankLedger';

const MIN_FALL_KG = 8;
/** Ordinary changes of slope stay under this share of the gross weight. */
const SLOPE_SHARE = 0.005;

function sincePauseKg({state, tracker}: TankLedger): number {
  const {balance, latest, underWay} = tracker;
  if (!balance || state.drainedAtPauseKg === null) {
    return 0;
  }
  // Under way, the floor sinks to the lowest that slope and noise ever made the tank read.
  const reboundKg =
    underWay && latest && !balance.rising
      ? latest.grossKg - balance.grossKg
      : 0;
  const kg = balance.state.drainedKg - state.drainedAtPauseKg - reboundKg;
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
  assignment.unmeteredKg = Math.max(
    0,
    assignment.unmeteredKg + sincePauseKg(ledger),
  );
  ledger.state.drainedAtPauseKg = null;
}

export function watchForFall({state}: TankLedger): void {
  state.drainedAtPauseKg = state.balance?.drainedKg ?? 0;
}

/** An unload explains a fall, whether it is recorded in the same pause or later. */
export function explainFall({state}: TankLedger, unloadedKg: number): void {
  if (state.drainedAtPauseKg === null) {
    state.assignment.unmeteredKg = Math.max(
      0,
      state.assignment.unmeteredKg - unloadedKg,
    );
  } else {
    state.drainedAtPauseKg += unloadedKg;
  }
}
