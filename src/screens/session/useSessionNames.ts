import type {UseQueryResult} from '@tanstack/react-query';
import {useSettings, useStored} from '../../contexts';
import {groupBy, sumOf} from '../../core/collections';
import {lotTitle} from '../../core/inventory/lots';
import type {Field, Product, Session} from '../../core/records/types';
import {fieldName, nameOf, type Catalog} from '../../core/reports/report';
import type {SessionRecords} from '../../core/session/records';
import {
  formatArea,
  formatWeight,
  productWeightUnit,
  type Unit,
} from '../../core/units';
import {readCatalog} from '../../database/reports';

export interface TankNames {
  label: string;
  product: Product | null;
  unit: Unit;
}

export interface SessionNames {
  fieldName: string;
  equipmentName: string;
  tanks: TankNames[];
  productOf(productId: string): Product | null;
  fieldOf(fieldId: string | null): Field | undefined;
  fieldNameOf(fieldId: string): string;
  lotNameOf(lotId: string | null): string;
  weightOf(kg: number, productId: string): string;
  /** "410 kg and 250 kg on 12 ha": the tanks of one product are added up. */
  amountsOf(
    tanks: SessionRecords['tanks'],
    appliedKg: number[],
    areaHa?: number | null,
  ): string;
}

export interface NamedSession {
  records: SessionRecords;
  names: SessionNames;
}

export const useCatalog = (): UseQueryResult<Catalog> =>
  useStored(
    'catalog',
    ['fields', 'products', 'equipment', 'lots'],
    readCatalog,
  );

/** What a session's ids stand for. Null until there is a session, and `useCatalog` has its data. */
export function useSessionNames(
  session: Pick<Session, 'fieldId' | 'equipmentId'> | undefined,
  productIds: string[] = [],
): SessionNames | null {
  const units = useSettings();
  const catalog = useCatalog().data;
  if (!catalog || !session) {
    return null;
  }
  const equipment = catalog.equipment.get(session.equipmentId);
  const productOf = (id: string): Product | null =>
    catalog.products.get(id) ?? null;
  const weightOf = (kg: number, productId: string): string =>
    formatWeight(kg, units, productOf(productId)).text;
  return {
    fieldName: fieldName(session.fieldId, catalog.fields.get(session.fieldId)),
    equipmentName: nameOf(equipment),
    tanks: productIds.map(productOf).map((product, index) => ({
      label: equipment?.tankLabels[index] ?? `Tank ${index + 1}`,
      product,
      unit: productWeightUnit(units, product),
    })),
    productOf,
    weightOf,
    fieldOf: id => catalog.fields.get(id ?? ''),
    fieldNameOf: id => fieldName(id, catalog.fields.get(id)),
    lotNameOf: id => {
      const lot = catalog.lots.get(id ?? '');
      return lot ? lotTitle(lot) : 'No lot';
    },
    amountsOf: (tanks, appliedKg, areaHa) =>
      [...groupBy(tanks, tank => tank.productId)]
        .map(([productId, own]) => {
          const kg = sumOf(own, tank => appliedKg[tank.tankIndex]);
          return weightOf(kg, productId);
        })
        .join(' and ') +
      (areaHa ? ` on ${formatArea(areaHa, units).text}` : ''),
  };
}
