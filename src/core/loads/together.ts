import type {LoadPart} from '../session/entries';
import type {OfferView} from '../session/view';

/** An offer, and the other tank's like change if one answer may well serve both: a fill from one lot, or one restart. */
export function answeredWith(
  offer: OfferView,
  offers: OfferView[],
  oneProduct: boolean,
): OfferView[] {
  const {tankIndex, kind, likely} = offer;
  const isPlain = ({unseen}: OfferView): boolean =>
    likely === 'fill' ? oneProduct && !unseen : ['fall', 'jump'].includes(kind);
  const twin = offers
    .filter(other => other.kind === kind && other.likely === likely)
    .find(other => other.tankIndex !== tankIndex && isPlain(other));
  return twin && isPlain(offer) ? [offer, twin] : [offer];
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
