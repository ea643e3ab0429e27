import type {UseQueryResult} from '@tanstack/react-query';
import type {IconName} from '../../components/glyphs';
import {capitalised} from '../../components/options';
import {useStored} from '../../contexts';
import type {Records} from '../../core/records/types';
import {
  areaUnitOf,
  formatCount,
  formatTyped,
  lengthUnitOf,
  plainWeightUnit,
  targetWords,
  type Units,
} from '../../core/units';
import {listByName, type CatalogTable} from '../../database/catalog';

interface Catalog<Saved> {
  noun: string;
  /** What follows "Add". */
  one: string;
  icon: IconName;
  editor: 'EquipmentEdit' | 'FieldEdit' | 'ProductEdit';
  emptyMessage: string;
  /** The parts of the line under a name in the list. */
  details: (record: Saved, units: Units) => (string | false | null)[];
}

/** How the screens name and show equipment, fields and products. */
export const CATALOGS: {[T in CatalogTable]: Catalog<Records[T]>} = {
  equipment: {
    noun: 'equipment',
    one: 'equipment',
    icon: 'tractor-variant',
    editor: 'EquipmentEdit',
    emptyMessage:
      'Add a planter, drill, tender or spreader, then pair its scale.',
    details: ({type, tankCount, widthM, scaleId}, units) => [
      capitalised(type),
      formatCount(tankCount, 'tank'),
      widthM !== null && formatTyped(widthM, lengthUnitOf(units)).text,
      scaleId === null && 'No scale',
    ],
  },
  fields: {
    noun: 'field',
    one: 'a field',
    icon: 'land-fields',
    editor: 'FieldEdit',
    emptyMessage:
      'Add the fields that you plant or spread. A name and an area are enough.',
    details: ({areaHa, lat}, units) => [
      formatTyped(areaHa, areaUnitOf(units)).text,
      lat !== null && 'Pinned',
    ],
  },
  products: {
    noun: 'product',
    one: 'a product',
    icon: 'sprout',
    editor: 'ProductEdit',
    emptyMessage:
      'Add each seed and fertilizer that you put on, with its target rate.',
    details: (product, units) => [
      capitalised(product.kind),
      targetWords(product, units),
      product.bushelWeightKg !== null &&
        `${formatTyped(product.bushelWeightKg, plainWeightUnit(units)).text}/bu`,
    ],
  },
};

export const useByName = <T extends CatalogTable>(
  table: T,
): UseQueryResult<Records[T][]> =>
  useStored([table, 'byName'], [table], database =>
    listByName(database, table),
  );
