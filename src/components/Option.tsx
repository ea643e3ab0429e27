import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import AppText from './AppText';
import {TARGET, useColors} from './theme';
import Touchable from './Touchable';
import type {Action} from './useAction';

interface Props {
  label: string;
  selected: boolean;
  onPress: Action;
  style: StyleProp<ViewStyle>;
}

/** One segment or chip. */
const Option = ({label, selected, onPress, style}: Props): ReactElement => {
  const {primary} = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.option,
        style,
        selected && {backgroundColor: primary, borderColor: primary},
      ]}>
      <AppText
        variant="strong"
        color={selected ? 'onPrimary' : 'text'}
        centered
        numberOfLines={2}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  option: {minHeight: TARGET, justifyContent: 'center', paddingVertical: 4},
  label: {fontSize: 15},
});

export default Option;
