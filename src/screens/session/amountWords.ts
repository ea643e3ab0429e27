import {sumOf} from '../../core/collections';
import {areaUnitOf, formatIn, formatWeight, type Units} from '../../core/units';
import type {SessionNames} from './useSessionNames';

/** "410 kg and 250 kg on 12 ha": the tanks of one product are added up. */
export function amountWords(
  {appliedKg, areaHa}: {appliedKg: number[]; areaHa?: number | null},
  products: SessionNames['tanks'][number]['product'][],
  units: Units,
): string {
  const amounts = [...new Set(products)].map(product => {
    const kg = sumOf(appliedKg, (each, tank) =>
      products[tank] === product ? each : 0,
    );
    return formatWeight(kg, units, product).text;
  });
  const area = areaHa ? ` on ${formatIn(areaHa, areaUnitOf(units)).text}` : '';
  return amounts.join(' and ') + area;
}
