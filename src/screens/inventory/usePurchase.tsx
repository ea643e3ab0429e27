import {useState, type ReactElement} from 'react';
import Labelled from '../../components/Labelled';
import NumberField from '../../components/NumberField';
import Segmented from '../../components/Segmented';
import {useForm} from '../../components/useForm';
import {useSettings} from '../../contexts';
import {numberInput, withCheck} from '../../core/forms';
import {purchaseObjection} from '../../core/inventory/lots';
import {
  PACK_COUNT,
  PACK_WEIGHT,
  SEEDS,
  tonOf,
  UNIT_SEEDS,
  usualUnitSeeds,
  type Pack,
} from '../../core/inventory/packs';
import {TABLES} from '../../core/records/tables';
import type {InventoryLot, Product} from '../../core/records/types';
import {
  formatIn,
  plainWeightUnit,
  productWeightUnit,
  seedsPer,
} from '../../core/units';
import type {SavedLot} from '../../database/lots';

interface Purchase {
  fields: ReactElement;
  dirty: boolean;
  check(): Pick<InventoryLot, 'purchasedKg' | 'seedsPerKg'> | null;
}

const RULES = TABLES.lots;

/** A lot's amount and seed size, typed as the invoice and the tag give them. */
export function usePurchase(
  product: Product | null | undefined,
  saved: SavedLot | null,
): Purchase {
  const units = useSettings();
  const unit = productWeightUnit(units, product);
  const plain = plainWeightUnit(units);
  const ton = tonOf(plain);
  const lot = saved?.balance.lot;
  const isSeed = product?.kind === 'seed';
  const [picked, setPack] = useState<Pack | null>(null);
  const pack = picked === 'units' && !isSeed ? null : picked;
  const objection = (kg: number): string | null =>
    saved &&
    purchaseObjection(saved.balance, kg, each => formatIn(each, unit).text);

  const packing = useForm({kg: numberInput(PACK_WEIGHT, plain)});
  const packKg = pack === 'tons' ? ton.kg : packing.values.kg;
  const symbol = pack === 'tons' ? ton.name : (pack ?? '');
  const counted = useForm({
    packs: withCheck(
      numberInput(PACK_COUNT, {measures: 'packs', symbol, perBase: 1}),
      packs => (packKg ? objection(packs * packKg) : null),
    ),
  });
  const weighed = useForm({
    kg: withCheck(
      numberInput(RULES.purchasedKg, unit, lot?.purchasedKg),
      objection,
    ),
  });
  const unitSize = useForm({
    seeds: withCheck(
      numberInput(UNIT_SEEDS, SEEDS, product && usualUnitSeeds(product)),
      seeds =>
        packKg && seeds / packKg < RULES.seedsPerKg.min
          ? 'That is too few seeds for the weight of a unit.'
          : null,
    ),
  });
  const size = useForm({
    seedsPerKg: numberInput(RULES.seedsPerKg, seedsPer(plain), lot?.seedsPerKg),
  });

  const check: Purchase['check'] = () => {
    const eachKg = !pack ? 1 : pack === 'tons' ? ton.kg : packing.check()?.kg;
    const amount = pack ? counted.check()?.packs : weighed.check()?.kg;
    const seeds = pack === 'units' ? unitSize.check()?.seeds : undefined;
    const seedsPerKg = !isSeed
      ? null
      : pack === 'units'
        ? seeds && eachKg && seeds / eachKg
        : size.check()?.seedsPerKg;
    return eachKg && amount !== undefined && seedsPerKg !== undefined
      ? {purchasedKg: amount * eachKg, seedsPerKg}
      : null;
  };

  const {packs} = counted.values;
  const fields = (
    <>
      <Labelled label="Bought in">
        <Segmented<Pack | null>
          label="Bought in"
          options={[
            {value: null, label: unit.symbol},
            ...(isSeed ? [{value: 'units', label: 'units'} as const] : []),
            {value: 'bags', label: 'bags'},
            {value: 'tons', label: ton.name},
          ]}
          value={pack}
          onChange={setPack}
        />
      </Labelled>
      {pack ? (
        <NumberField
          label="Amount purchased"
          hint={
            packs && packKg ? formatIn(packs * packKg, unit).text : undefined
          }
          {...counted.field('packs')}
        />
      ) : (
        <NumberField
          label="Amount purchased"
          hint={unit.note}
          {...weighed.field('kg')}
        />
      )}
      {(pack === 'units' || pack === 'bags') && (
        <NumberField
          label={pack === 'units' ? 'Weight of a unit' : 'Weight of a bag'}
          {...packing.field('kg')}
        />
      )}
      {pack === 'units' ? (
        <NumberField label="Seeds in a unit" {...unitSize.field('seeds')} />
      ) : (
        isSeed && (
          <NumberField
            label="Seed size"
            hint="Optional, from the tag. If it gives the weight of a unit, choose units above."
            {...size.field('seedsPerKg')}
          />
        )
      )}
    </>
  );
  return {
    fields,
    dirty: [packing, counted, weighed, unitSize, size].some(form => form.dirty),
    check,
  };
}
