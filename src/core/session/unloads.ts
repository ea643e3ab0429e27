import {MIN_FILL_KG} from '../weighing/StopWatcher';
import {endKgOf} from './endWeight';
import {isSameFill} from './OfferList';
import type {TankLedger} from './TankLedger';
import {fallenKg} from './unmetered';

/**
 * An unload explains what has fallen since applying ended. Any more either came out earlier, or is yet to
 * come out, and then the end weight allows for it.
 */
export function noteUnload(
  ledger: TankLedger,
  kg: number,
  {alreadyOut, delivery}: {alreadyOut?: boolean; delivery: boolean},
): void {
  const {state} = ledger;
  const {assignment, end} = state;
  ledger.tracker.noteUnload(
    shrunkKg =>
      alreadyOut !== false && isSameFill(kg - fallenKg(ledger), shrunkKg),
  );
  // What a tender has put out so far was delivered.
  const seenKg =
    delivery && alreadyOut === false ? 0 : Math.min(kg, fallenKg(ledger));
  const restKg = kg - seenKg;
  const heldKg = end
    ? (endKgOf(ledger) ?? 0) - seenKg
    : (ledger.netKg ?? 0) - ledger.toUnloadKg;
  const earlier =
    restKg > heldKg + MIN_FILL_KG ||
    (alreadyOut ?? assignment.unmeteredKg > Math.max(0, restKg - MIN_FILL_KG));
  const sincePauseKg = earlier ? seenKg : kg;
  if (earlier) {
    assignment.unmeteredKg = Math.max(0, assignment.unmeteredKg - restKg);
  } else {
    state.unloadedAtKg = ledger.drainedKg + ledger.toUnloadKg + restKg;
  }
  if (state.drainedAtPauseKg !== null) {
    state.drainedAtPauseKg += sincePauseKg;
  }
  state.end = end && {...end, kg: end.kg - sincePauseKg};
}

/** What did come out of the tank is unexplained again. */
export function withdrawUnload(ledger: TankLedger, kg: number): void {
  const {state, toUnloadKg} = ledger;
  const pendingKg = Math.min(kg, toUnloadKg);
  state.unloadedAtKg = ledger.drainedKg + toUnloadKg - pendingKg;
  state.assignment.unmeteredKg += kg - pendingKg;
  if (state.drainedAtPauseKg !== null) {
    state.drainedAtPauseKg -= pendingKg;
  }
  state.end = state.end && {...state.end, kg: state.end.kg + pendingKg};
}
