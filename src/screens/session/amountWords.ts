import {sum} from '../../core/log/arithmetic';
import {areaUnitOf, formatIn, formatWeight, type Units} from '../../core/units';
import type {SessionNames} from './useSessionNames';

/** "410 kg and 250 kg on 12 ha": the tanks of one product are added up. */
export function amountWords(
  {appliedKg, areaHa}: {appliedKg: number[]; areaHa?: number | null},
  products: SessionNames['tanks'][number]['product'][],
  units: Units,
): string {
  const distinct = [...new Set(products)];
  const amounts = distinct.map(product => {
    const kg = sum(appliedKg, (each, tank) =>
      products[tank] === product ? each : 0,
    );
    const name = distinct.length > 1 ? ` of ${product?.name}` : '';
    return formatWeight(kg, units, product).text + name;
  });
  const area = areaHa ? ` on ${formatIn(areaHa, areaUnitOf(units)).text}` : '';
  return amounts.join(' and ') + area;
}
