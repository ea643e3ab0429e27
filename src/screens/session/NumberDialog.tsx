import type {ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import NumberField from '../../components/NumberField';
import {useForm} from '../../components/useForm';
import type {Input} from '../../core/forms';

interface Props<Value> {
  title: string;
  label: string;
  hint: string;
  input: Input<Value>;
  onSave: (value: Value) => Promise<void>;
  onClose: () => void;
}

const NumberDialog = <Value,>({
  title,
  label,
  hint,
  input,
  onSave,
  onClose,
}: Props<Value>): ReactElement => {
  const form = useForm<{value: Value}>({value: input});
  const save = form.submit(async ({value}) => {
    await onSave(value);
    onClose();
  });
  return (
    <ConfirmDialog
      title={title}
      confirmLabel="Set"
      onConfirm={save}
      onCancel={onClose}>
      <NumberField
        autoFocus
        label={label}
        hint={hint}
        {...form.field('value')}
      />
    </ConfirmDialog>
  );
};

export default NumberDialog;
