import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Option from './Option';
import type {OptionsProps} from './options';
import {useColors} from './theme';

/** Two to four choices in a trough. Its label is read out, not shown. */
const Segmented = <Value,>({
  label,
  options,
  value,
  onChange,
}: OptionsProps<Value>): ReactElement => {
  const {trough} = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.trough, {backgroundColor: trough}]}>
      {options.map((option, index) => (
        <Option
          key={index}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  trough: {flexDirection: 'row', borderRadius: 8},
  segment: {flex: 1, borderRadius: 8, paddingHorizontal: 4},
});

export default Segmented;
