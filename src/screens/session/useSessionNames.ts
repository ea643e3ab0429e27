import type {UseQueryResult} from '@tanstack/react-query';
import {useSettings, useStored} from '../../contexts';
import {lotTitle} from '../../core/inventory/lots';
import type {Field, Product, Session} from '../../core/records/types';
import {fieldName, nameOf, type Catalog} from '../../core/reports/report';
import {productWeightUnit, type Unit} from '../../core/units';
import {readCatalog} from '../../database/reports';

export interface TankNames {
  label: string;
  product: Product | null;
  unit: Unit;
}

export interface SessionNames {
  field: Field | null;
  fieldName: string;
  equipmentName: string;
  tanks: TankNames[];
  productOf(productId: string): Product | null;
  fieldNameOf(fieldId: string): string;
  lotNameOf(lotId: string | null): string;
}

export const useCatalog = (): UseQueryResult<Catalog> =>
  useStored(
    'catalog',
    ['fields', 'products', 'equipment', 'lots'],
    readCatalog,
  );

/** What a session's ids stand for. Null until `useCatalog` has its data. */
export function useSessionNames(
  session: Pick<Session, 'fieldId' | 'equipmentId'>,
  productIds: string[],
): SessionNames | null {
  const units = useSettings();
  const catalog = useCatalog().data;
  if (!catalog) {
    return null;
  }
  const field = catalog.fields.get(session.fieldId) ?? null;
  const equipment = catalog.equipment.get(session.equipmentId) ?? null;
  const productOf = (productId: string): Product | null =>
    catalog.products.get(productId) ?? null;
  return {
    field,
    fieldName: fieldName(session.fieldId, field),
    equipmentName: nameOf(equipment),
    tanks: productIds.map((productId, index) => ({
      label: equipment?.tankLabels[index] ?? `Tank ${index + 1}`,
      product: productOf(productId),
      unit: productWeightUnit(units, productOf(productId)),
    })),
    productOf,
    fieldNameOf: fieldId => fieldName(fieldId, catalog.fields.get(fieldId)),
    lotNameOf: lotId => {
      const lot = lotId === null ? undefined : catalog.lots.get(lotId);
      return lot ? lotTitle(lot) : 'No lot';
    },
  };
}
