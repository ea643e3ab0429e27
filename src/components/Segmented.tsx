import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {OptionsProps} from './options';
import RadioGroup from './RadioGroup';
import {useColors} from './theme';

/** Two to four choices in a trough. Its label is read out, not shown. */
const Segmented = <Value,>(choice: OptionsProps<Value>): ReactElement => (
  <RadioGroup
    {...choice}
    style={[styles.trough, {backgroundColor: useColors().trough}]}
    optionStyle={styles.segment}
  />
);

const styles = StyleSheet.create({
  trough: {flexDirection: 'row', borderRadius: 8},
  segment: {flex: 1, borderRadius: 8, paddingHorizontal: 4},
});

export default Segmented;
