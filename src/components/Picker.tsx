import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import type {OptionsProps} from './options';
import PickerDialog from './PickerDialog';
import {RADIUS, TARGET, useColors} from './theme';
import Touchable from './Touchable';

interface Props<Value> extends OptionsProps<Value> {
  /** Shown until something is chosen. */
  prompt?: string;
}

/** Shows a choice, and opens a list of any length to change it. */
const Picker = <Value,>({prompt, ...choice}: Props<Value>): ReactElement => {
  const {label, options, value} = choice;
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const shown = options.find(option => option.value === value)?.label ?? prompt;
  return (
    <>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[
          styles.box,
          {backgroundColor: colors.surface, borderColor: colors.outline},
        ]}>
        <AppText numberOfLines={2} style={styles.shown}>
          {shown}
        </AppText>
        <Icon name="menu-down" color={colors.primary} />
      </Touchable>
      {open && <PickerDialog {...choice} onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    paddingLeft: 12,
    paddingRight: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  shown: {flex: 1},
});

export default Picker;
