import type {Product} from '../../core/records/types';
import {shortest, standsOut, type Supply} from '../../core/session/advice';
import type {SessionView} from '../../core/session/view';
import {formatWeight, roughArea, type Units} from '../../core/units';

interface UsageWords {
  used: string;
  /** How far the rest will go, as a tile's value and label, and in one line. */
  range: {area: string; label: string; line: string} | null;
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
  const area = first ? roughArea(first.rangeHa, units).text : '';
  // The tank that will be empty first is named only where that is not plain.
  const tank = first && standsOut(first, supplies) && labelOf(first);
  const warned = tank || (first && view.products.length > 1 && labelOf(first));
  const lacking = supplies
    .filter(supply => supply.toLoadKg)
    .map(
      supply =>
        `${weight(supply.toLoadKg!)} ${supplies.length > 1 ? `in ${labelOf(supply)}` : 'more'}`,
    );
  const enough = first?.toLoadKg === 0 ? 'Enough on board' : null;
  return {
    used: weight(usedKg),
    range: first && {
      area,
      label: tank ? `Until ${tank} is empty` : 'Until empty',
      line: tank ? `${tank} empty in ${area}` : `${area} until empty`,
    },
    warning: first?.low
      ? `${warned ? `${warned} empty` : 'Empty'} in ${area}`
      : null,
    toLoad: lacking.length ? `Load ${lacking.join(' and ')}` : enough,
  };
}
