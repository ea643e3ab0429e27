import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Labelled from './Labelled';
import type {OptionsProps} from './options';
import RadioGroup from './RadioGroup';
import {RADIUS, useColors} from './theme';

interface Props<Value> extends OptionsProps<Value> {
  across?: 2 | 3;
}

/** A labelled choice among chips that wrap. */
const Chips = <Value,>({across = 3, ...choice}: Props<Value>): ReactElement => {
  const {surface, outline} = useColors();
  return (
    <Labelled label={choice.label}>
      <RadioGroup
        {...choice}
        style={styles.chips}
        optionStyle={[
          styles.chip,
          across === 2 ? styles.half : styles.third,
          {backgroundColor: surface, borderColor: outline},
        ]}
      />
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
