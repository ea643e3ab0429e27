import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {Portal} from 'react-native-paper';
import ActionButton from './ActionButton';
import AppText from './AppText';
import ChoiceCard from './ChoiceCard';
import Dialog from './Dialog';
import Icon from './Icon';
import {RADIUS, TARGET, useColors} from './theme';
import Touchable from './Touchable';

interface Props<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Shown until something is chosen. */
  prompt?: string;
}

/** Shows a choice, and opens a list of any length to change it. */
const Picker = <Value,>({
  label,
  options,
  value,
  onChange,
  prompt,
}: Props<Value>): ReactElement => {
  const colors = useColors();
  const {height} = useWindowDimensions();
  const [open, setOpen] = useState(false);
  const shown = options.find(option => option.value === value)?.label ?? prompt;
  const close = (): void => setOpen(false);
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
      {open && (
        // Out of the page's list: in a browser, a list inside another one does not scroll.
        <Portal>
          <Dialog
            title={label}
            onClose={close}
            footer={
              <>
                <FlatList
                  data={options}
                  keyExtractor={option => String(option.value)}
                  renderItem={({item}) => (
                    <ChoiceCard
                      title={item.label}
                      selected={item.value === value}
                      onPress={() => {
                        close();
                        onChange(item.value);
                      }}
                    />
                  )}
                  style={{maxHeight: height / 2}}
                  contentContainerStyle={styles.choices}
                />
                <ActionButton kind="outline" label="Cancel" onPress={close} />
              </>
            }
          />
        </Portal>
      )}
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
  choices: {gap: 10, padding: 4},
});

export default Picker;
