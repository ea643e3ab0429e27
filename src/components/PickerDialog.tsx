import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import ActionButton from './ActionButton';
import Dialog from './Dialog';
import List from './List';
import ListCard from './ListCard';
import type {OptionsProps} from './options';
import {useSearch} from './useSearch';

interface Props<Value> extends OptionsProps<Value> {
  onClose: () => void;
}

const PickerDialog = <Value,>({
  label,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactElement => {
  const {height} = useWindowDimensions();
  const {found, box} = useSearch(options, option => option.label);
  return (
    <Dialog
      title={label}
      scroll={false}
      onClose={onClose}
      footer={<ActionButton kind="outline" label="Cancel" onPress={onClose} />}>
      {box}
      <List
        items={found}
        keyOf={option => String(option.value)}
        renderItem={item => (
          <ListCard
            title={item.label}
            selected={item.value === value}
            onPress={async () => {
              await onChange(item.value);
              onClose();
            }}
          />
        )}
        // A set height keeps the search box still while the list narrows.
        style={box && {height}}
      />
    </Dialog>
  );
};

export default PickerDialog;
