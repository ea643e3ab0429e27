import {useSettings, useStored} from '../../contexts';
import {lotTitle} from '../../core/inventory/lots';
import type {
  Equipment,
  Field,
  Product,
  Session,
} from '../../core/records/types';
import {nameOf} from '../../core/reports/report';
import {productWeightUnit, type Unit} from '../../core/units';
import {readCatalog} from '../../database/reports';

export interface TankNames {
  label: string;
  product: Product | null;
  unit: Unit;
}

export interface SessionNames {
  field: Field | null;
  equipment: Equipment | null;
  fieldName: string;
  equipmentName: string;
  tanks: TankNames[];
  productOf(productId: string): Product | null;
  fieldNameOf(fieldId: string): string;
  lotNameOf(lotId: string | null): string;
}

/** What a session's ids stand for. Null until that has been read. */
export function useSessionNames(
  session: Pick<Session, 'fieldId' | 'equipmentId'>,
  productIds: string[],
): SessionNames | null {
  const units = useSettings();
  const catalog = useStored(
    'catalog',
    ['fields', 'products', 'equipment', 'lots'],
    readCatalog,
  ).data;
  if (!catalog) {
    return null;
  }
  const field = catalog.fields.get(session.fieldId) ?? null;
  const equipment = catalog.equipment.get(session.equipmentId) ?? null;
  const productOf = (productId: string): Product | null =>
    catalog.products.get(productId) ?? null;
  return {
    field,
    equipment,
    fieldName: nameOf(field),
    equipmentName: nameOf(equipment),
    tanks: productIds.map((productId, index) => ({
      label: equipment?.tankLabels[index] ?? `Tank ${index + 1}`,
      product: productOf(productId),
      unit: productWeightUnit(units, productOf(productId)),
    })),
    productOf,
    fieldNameOf: fieldId => nameOf(catalog.fields.get(fieldId)),
    lotNameOf: lotId => {
      const lot = lotId === null ? undefined : catalog.lots.get(lotId);
      return lot ? lotTitle(lot) : 'No lot';
    },
  };
}
