import {format} from 'date-fns/format';
import {NO_FIELD, type Equipment, type Product} from '../../core/records/types';
import {NO_FIELD_NAME} from '../../core/reports/report';
import {
  likeliestFirst,
  nearestOf,
  type FieldChoice,
} from '../../core/session/fieldChoice';
import type {SessionRecords} from '../../core/session/records';
import {
  areaUnitOf,
  formatCount,
  formatTyped,
  formatWeight,
  progressWords,
  targetWords,
  type Units,
} from '../../core/units';
import {MIN_FILL_KG} from '../../core/log/labels';

interface Step {
  /** 'equipment', 'field', 'tank0' or 'tank1'. */
  key: string;
  question: string;
  hint?: string;
  choices: {id: string; name: string; detail: string}[];
  add: {label: string; route: 'EquipmentEdit' | 'FieldEdit' | 'ProductEdit'};
  suggestedId?: string;
}

export const equipmentStep = (
  equipment: Equipment[],
  suggestedId: string | undefined,
): Step => ({
  key: 'equipment',
  question: 'Which equipment?',
  choices: equipment.map(({id, name, tankCount}) => ({
    id,
    name,
    detail: formatCount(tankCount, 'tank'),
  })),
  add: {label: 'Add equipment', route: 'EquipmentEdit'},
  suggestedId,
});

const ANY_FIELD = {
  id: NO_FIELD,
  name: NO_FIELD_NAME,
  detail: 'The machine that you fill records it',
};

const DONE_WORDS = {seed: 'Planted', fertilizer: 'Spread'};

function fieldDetail(
  {field, job, unfinished}: FieldChoice,
  units: Units,
): string {
  const area = formatTyped(field.areaHa, areaUnitOf(units)).text;
  if (!job) {
    return area;
  }
  return unfinished
    ? progressWords(job.doneHa!, field.areaHa, units)
    : `${DONE_WORDS[job.kind]} ${format(job.lastAt, 'd MMM')} · ${area}`;
}

interface FieldQuestion {
  delivery: boolean;
  /** The field that has just been saved. */
  savedId: string | undefined;
  nearestFirst: boolean;
}

export function fieldStep(
  fields: FieldChoice[],
  units: Units,
  {delivery, savedId, nearestFirst}: FieldQuestion,
): Step {
  const saved = fields.find(({field}) => field.id === savedId)?.field;
  const nearest = nearestOf(fields, savedId);
  return {
    key: 'field',
    question: delivery ? 'Deliver to which field?' : 'Which field?',
    hint: saved && `${saved.name} is saved.`,
    choices: [
      ...(delivery ? [ANY_FIELD] : []),
      ...likeliestFirst(fields, nearestFirst ? nearest : undefined).map(
        choice => ({
          id: choice.field.id,
          name: choice.field.name,
          detail: `${choice === nearest ? 'Nearest · ' : ''}${fieldDetail(choice, units)}`,
        }),
      ),
    ],
    add: {label: 'Add a field', route: 'FieldEdit'},
    suggestedId: delivery ? NO_FIELD : undefined,
  };
}

/** Each tank is taken to get what it had last, unless it shared a product with the first, which it then follows. */
export function tankSteps(
  {tankLabels, tankCount}: Equipment,
  products: Product[],
  units: Units,
  last: SessionRecords['tanks'],
  firstTankId: string | undefined,
): Step[] {
  const choices = products.map(product => ({
    id: product.id,
    name: product.name,
    detail: targetWords(product, units) ?? 'No target rate',
  }));
  return tankLabels.slice(0, tankCount).map((label, tankIndex) => {
    const {productId, endKg} = last[tankIndex] ?? {};
    const held = products.find(({id}) => id === productId);
    const followsFirst = tankIndex > 0 && productId === last[0]?.productId;
    return {
      key: `tank${tankIndex}`,
      question: tankCount > 1 ? `What goes in ${label}?` : 'Which product?',
      hint:
        held && endKg && endKg > MIN_FILL_KG
          ? `It last held ${formatWeight(endKg, units, held).text} of ${held.name}. Unload that to change product.`
          : undefined,
      choices,
      add: {label: 'Add a product', route: 'ProductEdit'},
      suggestedId:
        (followsFirst ? firstTankId : productId) ??
        (products.length === 1 ? products[0].id : undefined),
    };
  });
}
