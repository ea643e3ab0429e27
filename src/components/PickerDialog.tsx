import type {ReactElement} from 'react';
import Dialog from './Dialog';
import List from './List';
import ListCard from './ListCard';
import type {OptionsProps} from './options';

const PickerDialog = <Value,>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionsProps<Value> & {onClose: () => void}): ReactElement => (
  <Dialog
    title={label}
    scroll={false}
    onClose={onClose}
    buttons={[{label: 'Cancel', kind: 'outline', onPress: onClose}]}>
    <List
      items={options}
      keyOf={option => String(option.value)}
      nameOf={option => option.label}
      renderItem={option => (
        <ListCard
          title={option.label}
          selected={option.value === value}
          onPress={async () => {
            await onChange(option.value);
            onClose();
          }}
        />
      )}
    />
  </Dialog>
);

export default PickerDialog;
