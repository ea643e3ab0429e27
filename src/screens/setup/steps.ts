import {MIN_FILL_KG} from '../../core/log/labels';
import type {Equipment, Product} from '../../core/records/types';
import type {SessionRecords} from '../../core/session/records';
import {
  formatCount,
  formatWeight,
  targetWords,
  type Units,
} from '../../core/units';
import type {Step} from './ChoiceStep';

export const equipmentStep = (
  equipment: Equipment[],
  selectedId?: string,
): Step => ({
  key: 'equipment',
  table: 'equipment',
  question: 'Which equipment?',
  choices: equipment.map(each => ({
    ...each,
    detail: formatCount(each.tankCount, 'tank'),
  })),
  selectedId,
});

/** Each tank is taken to get what it had last, unless it shared a product with the first, which it then follows. */
export function tankSteps(
  {tankLabels, tankCount}: Equipment,
  products: Product[],
  units: Units,
  last: SessionRecords['tanks'],
  firstTankId: string | undefined,
): Step[] {
  const choices = products.map(product => ({
    ...product,
    detail: targetWords(product, units) ?? 'No target rate',
  }));
  return tankLabels.slice(0, tankCount).map((label, tankIndex) => {
    const {productId, endKg} = last[tankIndex] ?? {};
    const held = products.find(({id}) => id === productId);
    const followsFirst = tankIndex > 0 && productId === last[0]?.productId;
    return {
      key: `tank${tankIndex}`,
      table: 'products',
      question: tankCount > 1 ? `What goes in ${label}?` : 'Which product?',
      hint:
        held && endKg && endKg > MIN_FILL_KG
          ? `It last held ${formatWeight(endKg, units, held).text} of ${held.name}. Unload that to change product.`
          : undefined,
      choices,
      selectedId:
        (followsFirst ? firstTankId : productId) ??
        (products.length === 1 ? products[0].id : undefined),
    };
  });
}
