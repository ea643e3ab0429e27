import type {EndWeight} from './state';
import type {TankLedger} from './TankLedger';
import {bookUnmetered, watchForFall} from './unmetered';

/**
 * An end weight is held against the undrained weight. So it follows an offer that shrinks or
 * grows while the summary is open, and ignores whatever is put out or unloaded after Finish.
 */
function undrainedNetKg({tracker, state}: TankLedger): number {
  return (tracker.balance?.undrainedKg ?? 0) - state.zeroKg;
}

/** Takes the settled weight if the scale gives one now, else the best estimate. */
export function weighEnd(
  ledger: TankLedger,
  scaleLive: boolean,
): EndWeight | null {
  const {state, tracker, netKg} = ledger;
  if (netKg === null) {
    return null;
  }
  const level = scaleLive ? tracker.gauge.level : null;
  const grossKg = scaleLive ? tracker.gauge.bestKg : null;
  // With the scale gone, the last weighing beats the floor, which errs low under way.
  const reboundKg =
    tracker.latest && tracker.balance
      ? tracker.latest.grossKg - tracker.balance.grossKg
      : 0;
  const endKg = grossKg === null ? netKg + reboundKg : grossKg - state.zeroKg;
  return {
    source: level?.stable ? 'settled' : 'estimate',
    kg: endKg - ledger.toUnloadKg - undrainedNetKg(ledger),
  };
}

export function endKgOf(ledger: TankLedger): number | null {
  const {end} = ledger.state;
  return end && end.kg + (end.absolute ? 0 : undrainedNetKg(ledger));
}

export const typedEnd = (
  ledger: TankLedger,
  netKg: number,
  scaleLive: boolean,
): EndWeight =>
  scaleLive
    ? {source: 'typed', kg: netKg - undrainedNetKg(ledger)}
    : {source: 'typed', kg: netKg, absolute: true};

/** What has fallen until now is in the total, and what falls later is not. */
export function takeEnd(ledger: TankLedger, end: EndWeight | null): void {
  bookUnmetered(ledger);
  watchForFall(ledger);
  ledger.state.end = end;
}

/** Once the weight has settled, an estimate gives way to it, and a typed end follows later fills. */
export function settleEnd(ledger: TankLedger): void {
  const {state} = ledger;
  if (state.end?.absolute) {
    takeEnd(ledger, typedEnd(ledger, state.end.kg, true));
  } else if ((state.end?.source ?? 'estimate') === 'estimate') {
    takeEnd(ledger, weighEnd(ledger, true));
  }
}
