import type {Product} from '../../core/records/types';
import {shortest, standsOut, type Supply} from '../../core/session/advice';
import type {SessionView} from '../../core/session/view';
import {formatWeight, roughArea, type Units} from '../../core/units';

interface UsageWords {
  verb: string;
  used: string;
  /** `tank` names the one that will be empty first, where that is not plain. */
  range: {area: string; tank: string | null} | null;
  /** "Right empty in 1.6 ac", once that is near. */
  warning: string | null;
  toLoad: string | null;
}

/** What the cab says of one product's use, of how far the rest will go, and of what the field still needs. */
export function usageWords(
  view: SessionView,
  index: number,
  tanks: {label: string}[],
  units: Units,
  product: Product | null,
): UsageWords {
  const {usedKg, supplies} = view.products[index];
  const weight = (kg: number): string => formatWeight(kg, units, product).text;
  const labelOf = ({tankIndexes}: Supply): string =>
    tanks[tankIndexes[0]].label;
  const first = shortest(supplies);
  const range = first && {
    area: roughArea(first.rangeHa, units).text,
    tank: standsOut(first, supplies) ? labelOf(first) : null,
  };
  const named =
    range?.tank ?? (first && view.products.length > 1 ? labelOf(first) : null);
  const lacking = supplies
    .filter(supply => supply.toLoadKg)
    .map(
      supply =>
        `${weight(supply.toLoadKg!)} ${supplies.length > 1 ? `in ${labelOf(supply)}` : 'more'}`,
    );
  const enough = first?.toLoadKg === 0 ? 'Enough on board' : null;
  return {
    verb: view.session.delivery ? 'Delivered' : 'Used',
    used: weight(usedKg),
    range,
    warning: first?.low
      ? `${named ? `${named} empty` : 'Empty'} in ${range?.area}`
      : null,
    toLoad: lacking.length ? `Load ${lacking.join(' and ')}` : enough,
  };
}
