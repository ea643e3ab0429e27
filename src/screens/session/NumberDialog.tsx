import type {ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import NumberField from '../../components/NumberField';
import {useForm} from '../../components/useForm';
import type {Input} from '../../core/forms';

interface Props<Value> {
  title: string;
  hint: string;
  confirmLabel?: string;
  entries: {
    label: string;
    input: Input<Value>;
    save: (value: Value) => unknown;
  }[];
  onClose: () => void;
}

/** Asks for a number, or for one for each tank. */
const NumberDialog = <Value,>({
  title,
  hint,
  confirmLabel = 'Set',
  entries,
  onClose,
}: Props<Value>): ReactElement => {
  const form = useForm<Record<number, Value>>(
    entries.map(entry => entry.input),
  );
  const save = form.submit(async values => {
    await Promise.all(entries.map((entry, index) => entry.save(values[index])));
    onClose();
  });
  return (
    <ConfirmDialog
      title={title}
      message={hint}
      confirmLabel={confirmLabel}
      onConfirm={save}
      onCancel={onClose}>
      {entries.map(({label}, index) => (
        <NumberField
          key={index}
          autoFocus={index === 0}
          label={label}
          {...form.field(index)}
        />
      ))}
    </ConfirmDialog>
  );
};

export default NumberDialog;
