import {useState, type ReactElement} from 'react';
import FormPage from '../../components/FormPage';
import NumberField from '../../components/NumberField';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm, useSettings} from '../../contexts';
import {numberInput} from '../../core/forms';
import {TABLES} from '../../core/records/tables';
import {areaUnitOf} from '../../core/units';
import {useCatalogEntry} from '../catalog/useCatalogEntry';
import type {ScreenProps} from '../routes';
import FieldPin, {type Place} from './FieldPin';

const FieldEdit = ({route}: ScreenProps<'FieldEdit'>): ReactElement => {
  const {database} = useFarm();
  const {id, saved, nameInput, page} = useCatalogEntry(
    'fields',
    route.params.id,
  );
  const form = useForm({
    name: nameInput,
    areaHa: numberInput(
      TABLES.fields.areaHa,
      areaUnitOf(useSettings()),
      saved?.areaHa,
    ),
  });
  const [moved, setMoved] = useState<Place | null>(null);
  const place = moved ?? {lat: saved?.lat ?? null, lon: saved?.lon ?? null};
  const dirty = form.dirty || moved !== null;

  return (
    <FormPage
      {...page}
      dirty={dirty}
      onSave={form.submit(async values => {
        if (dirty) {
          await database.put('fields', {id, ...values, ...place}, saved);
        }
      })}>
      <TextField label="Name" autoCapitalize="words" {...form.field('name')} />
      <NumberField label="Area" {...form.field('areaHa')} />
      <FieldPin place={place} onChange={setMoved} />
    </FormPage>
  );
};

export default FieldEdit;
