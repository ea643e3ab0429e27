import type {ReactElement} from 'react';
import Choice from '../../components/Choice';
import TextField from '../../components/TextField';
import {useForm, type Form} from '../../components/useForm';
import {useSettings} from '../../contexts';
import {choiceInput, numberInput, withCheck} from '../../core/forms';
import {purchaseObjection, type LotBalance} from '../../core/inventory/lots';
import * as packing from '../../core/inventory/packs';
import {TABLES} from '../../core/records/tables';
import type {Product} from '../../core/records/types';
import {
  formatIn,
  LB,
  plainWeightUnit,
  productWeightUnit,
  seedsPer,
} from '../../core/units';

const RULES = TABLES.lots;

/** The fields for a lot's amount and seed size, and their form. */
export function usePurchase(
  product: Product | null | undefined,
  balance?: LotBalance,
): [ReactElement, Form<packing.Purchase>] {
  const units = useSettings();
  const unit = productWeightUnit(units, product);
  const plain = plainWeightUnit(units);
  const isSeed = product?.kind === 'seed';
  const show = (kg: number): string => formatIn(kg, unit).text;
  const objection = (kg: number): string | null =>
    balance ? purchaseObjection(balance, kg, show) : null;

  const form = useForm<packing.Purchase>({
    pack: choiceInput<packing.Purchase['pack']>(null),
    packKg: ({pack}) =>
      (pack === 'units' || pack === 'bags') &&
      numberInput(packing.PACK_WEIGHT, plain),
    weightKg: ({pack}) =>
      !pack &&
      withCheck(
        numberInput(RULES.purchasedKg, unit, balance?.lot.purchasedKg),
        objection,
      ),
    packs: typed =>
      !!typed.pack &&
      withCheck(
        numberInput(packing.PACK_COUNT, {
          measures: 'packs',
          symbol: typed.pack,
          perBase: 1,
        }),
        packs => objection(packing.purchaseOf({...typed, packs}).purchasedKg),
      ),
    unitSeeds: ({pack, packKg = 0}) =>
      isSeed &&
      pack === 'units' &&
      numberInput(
        packing.unitSeedsRule(packKg),
        packing.SEEDS,
        packing.usualUnitSeeds(product),
      ),
    seedsPerKg: ({pack}) =>
      isSeed &&
      pack !== 'units' &&
      numberInput(RULES.seedsPerKg, seedsPer(plain), balance?.lot.seedsPerKg),
  });

  const {pack} = form.values;
  const {purchasedKg} = packing.purchaseOf(form.values);
  const packs = [
    ...(isSeed || pack === 'units' ? (['units'] as const) : []),
    ...(['bags', plain === LB ? 'tons' : 'tonnes'] as const),
  ];
  const fields = (
    <>
      <Choice
        label="Bought in"
        options={[null, ...packs].map(value => ({
          value,
          label: value ?? unit.symbol,
        }))}
        {...form.choice('pack')}
      />
      <TextField
        label="Amount purchased"
        hint={pack && purchasedKg ? show(purchasedKg) : unit.note}
        {...form.field(pack ? 'packs' : 'weightKg')}
      />
      {(pack === 'units' || pack === 'bags') && (
        <TextField
          label={`Weight of a ${pack === 'units' ? 'unit' : 'bag'}`}
          {...form.field('packKg')}
        />
      )}
      {isSeed && pack === 'units' && (
        <TextField label="Seeds in a unit" {...form.field('unitSeeds')} />
      )}
      {isSeed && pack !== 'units' && (
        <TextField
          label="Seed size"
          hint="Optional, from the tag. If it gives the weight of a unit, choose units above."
          {...form.field('seedsPerKg')}
        />
      )}
    </>
  );
  return [fields, form];
}
