import type {LoadPart} from '../session/entries';
import type {OfferView} from '../session/view';

const isPlain = ({kind, likely, unseen}: OfferView): boolean =>
  likely === 'fill' ? !unseen : kind === 'fall' || kind === 'jump';

/** The other tank's like change, which one answer may well serve: a fill from the same lot, or the same restart. */
export const twinOf = (
  offers: OfferView[],
  offer: OfferView,
): OfferView | undefined =>
  offers.find(
    other =>
      other.tankIndex !== offer.tankIndex &&
      other.kind === offer.kind &&
      other.likely === offer.likely &&
      isPlain(offer) &&
      isPlain(other),
  );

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
