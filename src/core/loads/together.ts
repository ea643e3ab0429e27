import type {LoadPart} from '../session/entries';
import type {OfferView} from '../session/view';

const isPlainFill = ({kind, kg, unseen, steppedOff}: OfferView): boolean =>
  (kind === 'rise' || kind === 'yard') && kg > 0 && !unseen && !steppedOff;

/** The other tank's fill, which may well have come from the same lot. */
export function twinOf(
  offers: OfferView[],
  offer: OfferView,
): OfferView | undefined {
  return isPlainFill(offer)
    ? offers.find(
        other =>
          other.tankIndex !== offer.tankIndex &&
          other.kind === offer.kind &&
          isPlainFill(other),
      )
    : undefined;
}

/** Deals the lots' shares out in order: the first `firstKg` to one tank, and the rest to the other. */
export function dealParts(parts: LoadPart[], firstKg: number): LoadPart[][] {
  const dealt: LoadPart[][] = [[], []];
  let roomKg = firstKg;
  for (const part of parts) {
    const kg = Math.min(roomKg, part.addedKg);
    roomKg -= kg;
    [kg, part.addedKg - kg].forEach((addedKg, tank) => {
      if (addedKg > 0.005) {
        dealt[tank].push({...part, id: `${part.id}.${tank}`, addedKg});
      }
    });
  }
  return dealt;
}
