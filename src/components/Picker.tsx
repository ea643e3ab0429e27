import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import type {OptionsProps} from './options';
import PickerDialog from './PickerDialog';
import {TARGET} from './theme';
import Touchable from './Touchable';

/** Shows a choice, and opens a list of any length to change it. */
const Picker = <Value,>(choice: OptionsProps<Value>): ReactElement => {
  const {label, options, value, prompt} = choice;
  const [open, setOpen] = useState(false);
  const shown = options.find(option => option.value === value)?.label ?? prompt;
  return (
    <>
      <Touchable
        row
        spread
        color="surface"
        edge="outline"
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={styles.box}>
        <AppText numberOfLines={2} shrink>
          {shown}
        </AppText>
        <Icon name="menu-down" />
      </Touchable>
      {open && <PickerDialog {...choice} onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  box: {flexGrow: 1, minHeight: TARGET, paddingLeft: 12, paddingRight: 4},
});

export default Picker;
