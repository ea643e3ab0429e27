import {sumOf} from '../collections';
import {MIN_FILL_KG} from '../log/labels';
import type {SessionView} from '../session/view';

/** What a typed amount is held against. The last three leave room for the scale's error. */
interface TypedLoadLimits {
  /** What the scale has seen leave. */
  seenKg: number;
  /** A larger unload came out earlier, or has yet to. */
  fallKg: number;
  /** The most that can have come out. */
  heldKg: number;
  /** A smaller fill may have gone in before the start weight was taken. */
  startKg: number;
}

export const typedLoadLimits = (view: SessionView): TypedLoadLimits[] =>
  view.tanks.map(({assignment: {tankIndex, startKg}, addedKg, fallenKg}) => {
    const offers = view.offers.filter(offer => offer.tankIndex === tankIndex);
    const earlyKg = offers.find(offer => offer.kind === 'fall')?.kg ?? 0;
    const risenKg = sumOf(offers, offer => Math.max(0, offer.kg));
    // Before Finish, what leaves a tender is more likely a delivery.
    const delivering = view.session.delivery && !view.finishing;
    const seenKg = Math.round(-earlyKg) + (delivering ? 0 : fallenKg);
    return {
      seenKg,
      fallKg: seenKg + MIN_FILL_KG,
      heldKg: (startKg ?? Infinity) + addedKg + risenKg + MIN_FILL_KG,
      startKg: startKg && startKg > MIN_FILL_KG ? startKg + MIN_FILL_KG : 0,
    };
  });
