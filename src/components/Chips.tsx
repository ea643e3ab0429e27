import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Labelled from './Labelled';
import Option from './Option';
import type {OptionsProps} from './options';
import {RADIUS, useColors} from './theme';

interface Props<Value> extends OptionsProps<Value> {
  across?: 2 | 3;
  error?: string;
}

/** A labelled choice among chips that wrap. */
const Chips = <Value,>({
  label,
  options,
  value,
  onChange,
  across = 3,
  error,
}: Props<Value>): ReactElement => {
  const {surface, outline} = useColors();
  return (
    <Labelled label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option, index) => (
          <Option
            key={index}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              across === 2 ? styles.half : styles.third,
              {backgroundColor: surface, borderColor: outline},
            ]}
          />
        ))}
      </View>
    </Labelled>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  chip: {
    flexGrow: 1,
    borderRadius: RADIUS,
    borderWidth: 1,
    paddingHorizontal: 8,
  },
  half: {flexBasis: '45%'},
  third: {flexBasis: '30%'},
});

export default Chips;
