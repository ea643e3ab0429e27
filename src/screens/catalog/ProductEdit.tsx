import {useState, type ReactElement} from 'react';
import Choice from '../../components/Choice';
import FormPage from '../../components/FormPage';
import {optionsOf} from '../../components/options';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm, useSettings} from '../../contexts';
import {choiceInput, numberInput} from '../../core/forms';
import {targetRateInput} from '../../core/forms/targetRate';
import {TABLES} from '../../core/records/tables';
import type {Draft, Product} from '../../core/records/types';
import {
  areaUnitOf,
  plainWeightUnit,
  rateUnitOf,
  seedsPer,
  STANDARD_BUSHELS,
} from '../../core/units';
import type {ScreenProps} from '../routes';
import {useCatalogEntry} from './useCatalogEntry';

const RULES = TABLES.products;
const CROPS = STANDARD_BUSHELS.map(value => ({value, label: value.crop}));

const ProductEdit = ({route}: ScreenProps<'ProductEdit'>): ReactElement => {
  const {database} = useFarm();
  const units = useSettings();
  const {id, saved, name, page} = useCatalogEntry('products', route.params.id);
  const bushel = numberInput(
    RULES.bushelWeightKg,
    plainWeightUnit(units),
    saved?.bushelWeightKg,
  );
  const population = numberInput(
    RULES.targetSeedsPerHa,
    seedsPer(areaUnitOf(units)),
    saved?.targetSeedsPerHa,
  );
  const form = useForm<Omit<Draft<Product>, 'id' | 'deleted'>>({
    name,
    kind: choiceInput(saved?.kind ?? 'seed'),
    bushelWeightKg: bushel,
    targetRateKgPerHa: ({kind = 'seed', bushelWeightKg = null}) =>
      targetRateInput(
        kind,
        rateUnitOf(units, {bushelWeightKg}),
        saved?.targetRateKgPerHa,
      ),
    targetSeedsPerHa: ({kind}) => kind === 'seed' && population,
  });
  const {kind, bushelWeightKg = null} = form.values;
  // Two crops can share a bushel weight, so the weight alone cannot say which was picked.
  const [crop, setCrop] = useState<(typeof STANDARD_BUSHELS)[number]>();
  const isStandard =
    crop && bushel.show(crop.kg) === bushel.show(bushelWeightKg);
  const save = form.submit(values =>
    database.put('products', {id, ...values}, saved),
  );

  return (
    <FormPage {...page} dirty={form.dirty} onSave={save}>
      <TextField label="Name" autoCapitalize="words" {...form.field('name')} />
      <Choice
        label="Kind"
        options={optionsOf(RULES.kind.values)}
        {...form.choice('kind')}
      />
      <TextField
        label="Bushel weight"
        hint="Optional. Needed to show this product in bushels."
        {...form.field('bushelWeightKg')}
      />
      {kind === 'seed' && (
        <Choice
          kind="chips"
          label="Or take a standard bushel"
          options={CROPS}
          value={isStandard ? crop : null}
          onChange={picked => {
            setCrop(picked);
            form.choice('bushelWeightKg').onChange(picked.kg);
          }}
        />
      )}
      <TextField
        label="Target rate"
        hint={
          rateUnitOf(units, {bushelWeightKg}).note ??
          'Optional. The cab shows when you are over or under it.'
        }
        {...form.field('targetRateKgPerHa')}
      />
      {kind === 'seed' && (
        <TextField
          label="Target population"
          hint="Optional. It replaces the target rate for lots that have a seed size."
          {...form.field('targetSeedsPerHa')}
        />
      )}
    </FormPage>
  );
};

export default ProductEdit;
