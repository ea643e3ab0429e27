import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {SHADOW, useColors} from './theme';
import Touchable from './Touchable';
import type {Action} from './useAction';

interface Props {
  icon: IconName;
  label: string;
  onPress: Action;
  /** Filled with the action colour. */
  primary?: boolean;
  /** The disc's diameter: 84 when primary, else 62. */
  size?: number;
  disabled?: boolean;
}

/** A round button over its label. Both take the tap. */
const RoundControl = ({
  icon,
  label,
  onPress,
  primary,
  size = primary ? 84 : 62,
  disabled,
}: Props): ReactElement => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={styles.control}>
      <View
        style={[
          styles.disc,
          {
            width: size,
            height: size,
            backgroundColor: primary ? colors.primary : colors.surface,
          },
        ]}>
        <Icon
          name={icon}
          size={Math.round(size / 2)}
          color={primary ? colors.onPrimary : colors.primary}
        />
      </View>
      <AppText
        variant="strong"
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  control: {alignItems: 'center', gap: 4, minWidth: 84},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    boxShadow: SHADOW,
  },
});

export default RoundControl;
