import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import AppText from './AppText';
import type {OptionsProps} from './options';
import {TARGET, useColors} from './theme';
import Touchable from './Touchable';

interface Props<Value> extends OptionsProps<Value> {
  style: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
}

/** What segments and chips share. */
const RadioGroup = <Value,>({
  label,
  options,
  value,
  onChange,
  style,
  optionStyle,
}: Props<Value>): ReactElement => {
  const {primary} = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option, index) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              optionStyle,
              selected && {backgroundColor: primary, borderColor: primary},
            ]}>
            <AppText
              variant="strong"
              color={selected ? 'onPrimary' : 'text'}
              centered
              numberOfLines={2}
              style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  option: {minHeight: TARGET, justifyContent: 'center', paddingVertical: 4},
  label: {fontSize: 15},
});

export default RadioGroup;
