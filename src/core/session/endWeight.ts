import type {EndWeight} from './state';
import type {TankLedger} from './TankLedger';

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
    kg: endKg - undrainedNetKg(ledger),
  };
}

export function endKgOf(ledger: TankLedger): number | null {
  const {end} = ledger.state;
  return end && end.kg + (end.source === 'typed' ? 0 : undrainedNetKg(ledger));
}
