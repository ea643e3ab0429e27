import type {SessionView} from '../session/view';
import {MIN_FILL_KG} from '../log/labels';

/** The most that can have come out of a tank, with room for the scale's error. Unknown before its start weight. */
export function unloadableKg(
  {tanks, offers}: SessionView,
  tankIndex: number,
): number {
  const {assignment, addedKg} = tanks[tankIndex];
  return offers.reduce(
    (kg, offer) =>
      kg + (offer.tankIndex === tankIndex ? Math.max(0, offer.kg) : 0),
    (assignment.startKg ?? Infinity) + addedKg + MIN_FILL_KG,
  );
}

/** Whether a fill can be one that went in before the start weight was taken. */
export const fitsInStart = (kg: number, startKg: number | null): boolean =>
  startKg !== null && startKg > MIN_FILL_KG && kg <= startKg + MIN_FILL_KG;

/** What the scale has seen leave a tank. Before Finish, what leaves a tender is more likely a delivery. */
export function seenUnloadKg(
  {session, finishing, tanks, offers}: SessionView,
  tankIndex: number,
): number {
  const early = offers.find(
    offer => offer.kind === 'fall' && offer.tankIndex === tankIndex,
  );
  return (
    Math.round(-(early?.kg ?? 0)) +
    (session.delivery && !finishing ? 0 : tanks[tankIndex].fallenKg)
  );
}

/** Whether an unload is more than the scale has just seen leave, so that it came out earlier or has yet to. */
export const outrunsFall = (kg: number, fallenKg: number): boolean =>
  kg > fallenKg + MIN_FILL_KG;
