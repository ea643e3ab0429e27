import {useState, type ReactElement} from 'react';
import Chips from '../../components/Chips';
import FormPage from '../../components/FormPage';
import Labelled from '../../components/Labelled';
import NumberField from '../../components/NumberField';
import Segmented from '../../components/Segmented';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm, useSettings} from '../../contexts';
import {numberInput} from '../../core/forms';
import {targetRateInput} from '../../core/forms/targetRate';
import {TABLES} from '../../core/records/tables';
import type {ProductKind} from '../../core/records/types';
import {
  areaUnitOf,
  plainWeightUnit,
  rateUnitOf,
  seedsPer,
  STANDARD_BUSHELS,
} from '../../core/units';
import {optionsOf} from '../../components/options';
import {useCatalogEntry} from '../catalog/useCatalogEntry';
import type {ScreenProps} from '../routes';

const RULES = TABLES.products;
const CROPS = STANDARD_BUSHELS.map(bushel => ({
  value: bushel,
  label: bushel.crop,
}));

const ProductEdit = ({route}: ScreenProps<'ProductEdit'>): ReactElement => {
  const {database} = useFarm();
  const units = useSettings();
  const {id, saved, nameInput, page} = useCatalogEntry(
    'products',
    route.params.id,
  );
  const [pickedKind, setKind] = useState<ProductKind>();
  const [crop, setCrop] = useState<(typeof STANDARD_BUSHELS)[number] | null>(
    null,
  );
  const savedKind = saved?.kind ?? 'seed';
  const kind = pickedKind ?? savedKind;

  const bushelInput = numberInput(
    RULES.bushelWeightKg,
    plainWeightUnit(units),
    saved?.bushelWeightKg,
  );
  const details = useForm({name: nameInput, bushelWeightKg: bushelInput});
  const bushelField = details.field('bushelWeightKg');
  // A form of its own, as its unit follows the bushel weight being typed.
  const rateUnit = rateUnitOf(units, {
    bushelWeightKg: details.values.bushelWeightKg ?? null,
  });
  const target = useForm({
    targetRateKgPerHa: targetRateInput(
      kind,
      rateUnit,
      saved?.targetRateKgPerHa,
    ),
  });
  const population = useForm({
    targetSeedsPerHa: numberInput(
      RULES.targetSeedsPerHa,
      seedsPer(areaUnitOf(units)),
      saved?.targetSeedsPerHa,
    ),
  });
  const dirty =
    details.dirty || target.dirty || population.dirty || kind !== savedKind;

  const save = async (): Promise<boolean> => {
    const [values, rate] = [details.check(), target.check()];
    const count = kind === 'seed' ? population.check() : {};
    if (values && rate && count && dirty) {
      await database.put(
        'products',
        {id, kind, ...values, ...rate, ...count},
        saved,
      );
    }
    return Boolean(values && rate && count);
  };

  return (
    <FormPage {...page} dirty={dirty} onSave={save}>
      <TextField
        label="Name"
        autoCapitalize="words"
        {...details.field('name')}
      />
      <Labelled label="Kind">
        <Segmented
          label="Kind"
          options={optionsOf(TABLES.products.kind.values)}
          value={kind}
          onChange={setKind}
        />
      </Labelled>
      <NumberField
        label="Bushel weight"
        hint="Optional. Needed to show this product in bushels."
        {...bushelField}
      />
      {kind === 'seed' && (
        <Chips
          label="Or take a standard bushel"
          options={CROPS}
          value={
            crop && bushelField.value === bushelInput.show(crop.kg)
              ? crop
              : null
          }
          onChange={picked => {
            setCrop(picked);
            bushelField.onChangeText(bushelInput.show(picked.kg));
          }}
        />
      )}
      <NumberField
        label="Target rate"
        hint={
          rateUnit.note ??
          'Optional. The cab shows when you are over or under it.'
        }
        {...target.field('targetRateKgPerHa')}
      />
      {kind === 'seed' && (
        <NumberField
          label="Target population"
          hint="Optional. It replaces the target rate for lots that have a seed size."
          {...population.field('targetSeedsPerHa')}
        />
      )}
    </FormPage>
  );
};

export default ProductEdit;
