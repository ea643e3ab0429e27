import type {ReactElement} from 'react';
import FormPage from '../../components/FormPage';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm, useSettings} from '../../contexts';
import {choiceInput, numberInput} from '../../core/forms';
import {TABLES} from '../../core/records/tables';
import {areaUnitOf} from '../../core/units';
import type {ScreenProps} from '../routes';
import FieldPin from './FieldPin';
import {useCatalogEntry} from './useCatalogEntry';

const FieldEdit = ({route}: ScreenProps<'FieldEdit'>): ReactElement => {
  const {database} = useFarm();
  const units = useSettings();
  const {id, saved, name, page} = useCatalogEntry('fields', route.params.id);
  const form = useForm({
    name,
    areaHa: numberInput(TABLES.fields.areaHa, areaUnitOf(units), saved?.areaHa),
    pin: choiceInput({lat: saved?.lat ?? null, lon: saved?.lon ?? null}),
  });
  const save = form.submit(({pin, ...values}) =>
    database.put('fields', {id, ...values, ...pin}, saved),
  );
  return (
    <FormPage {...page} dirty={form.dirty} onSave={save}>
      <TextField label="Name" autoCapitalize="words" {...form.field('name')} />
      <TextField label="Area" {...form.field('areaHa')} />
      <FieldPin {...form.choice('pin')} />
    </FormPage>
  );
};

export default FieldEdit;
