import type {ComponentProps, ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import type {Input} from '../../core/forms';

type Wording = Omit<ComponentProps<typeof ConfirmDialog>, 'onConfirm'>;

interface Props<Value> extends Wording {
  label: string;
  input: Input<Value>;
  onSave: (value: Value) => unknown;
}

/** Asks for one number, and closes once it is saved. */
const NumberDialog = <Value,>(props: Props<Value>): ReactElement => {
  const form = useForm({number: props.input});
  const save = form.submit(async ({number}) => {
    await props.onSave(number);
    props.onCancel();
  });
  return (
    <ConfirmDialog {...props} onConfirm={save}>
      <TextField autoFocus label={props.label} {...form.field('number')} />
    </ConfirmDialog>
  );
};

export default NumberDialog;
