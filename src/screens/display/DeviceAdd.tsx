import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import FormPage from '../../components/FormPage';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm} from '../../contexts';
import {accept, textInput, withCheck} from '../../core/forms';
import {TABLES} from '../../core/records/tables';
import {cleanShareCode, shareCodeProblem} from '../../core/sync/live';
import {addFavourite} from '../../tasks/sharing/favourites';

const NOT_SHARED =
  'Nothing is shared under that code. Check it on the other phone.';

const codeInput = withCheck<string>(
  {
    stored: null,
    show: code => code,
    read: text => accept(cleanShareCode(text)),
  },
  shareCodeProblem,
);

const DeviceAdd = (): ReactElement => {
  const farm = useFarm();
  const [unshared, setUnshared] = useState<string | null>(null);
  const form = useForm({
    shareCode: codeInput,
    label: textInput(TABLES.favourites.label),
  });
  const code = form.field('shareCode');

  return (
    <FormPage
      title="Add device"
      dirty={form.dirty}
      onSave={form.submit(async ({shareCode, label}) => {
        const added = await addFavourite(farm, shareCode, label);
        setUnshared(added ? null : shareCode);
        return added;
      })}>
      <TextField
        label="Share code"
        hint="On the other phone: Settings, then Share live weights."
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        style={styles.code}
        {...code}
        error={form.values.shareCode === unshared ? NOT_SHARED : code.error}
      />
      <TextField
        label="Name"
        hint="Optional. Left empty, the card takes the equipment's name."
        {...form.field('label')}
      />
    </FormPage>
  );
};

const styles = StyleSheet.create({
  code: {fontSize: 24, fontWeight: 'bold', letterSpacing: 3},
});

export default DeviceAdd;
