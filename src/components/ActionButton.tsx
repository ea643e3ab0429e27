import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import AppText from './AppText';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {CAB_TARGET, RADIUS, TARGET, useColors, type ColorName} from './theme';
import Touchable from './Touchable';
import type {Action} from './useAction';

interface Look {
  ink: ColorName;
  fill?: ColorName;
  edge?: ColorName;
}

const KINDS = {
  primary: {ink: 'onPrimary', fill: 'primary', edge: 'primary'},
  outline: {ink: 'primary', edge: 'primary'},
  danger: {ink: 'onStop', fill: 'stop', edge: 'stop'},
  dangerOutline: {ink: 'error', edge: 'error'},
  link: {ink: 'primary'},
} as const;

export interface ButtonProps {
  label: string;
  onPress: Action;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** For an outline on a coloured ground. */
  color?: ColorName;
  /** A promise from `onPress` shows this by itself. */
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

const ActionButton = ({
  label,
  onPress,
  kind = 'primary',
  icon,
  color,
  busy,
  disabled,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  style,
}: ButtonProps): ReactElement => {
  const colors = useColors();
  const {ink, fill, edge}: Look = color
    ? {ink: color, edge: color}
    : KINDS[kind];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled || busy}
      style={[
        styles.button,
        edge && [styles.edged, {borderColor: colors[edge]}],
        fill && {backgroundColor: colors[fill]},
        style,
      ]}>
      {running => (
        <>
          {running || busy ? (
            <ActivityIndicator size={20} color={colors[ink]} />
          ) : (
            icon && <Icon name={icon} size={22} color={colors[ink]} />
          )}
          <AppText
            variant="strong"
            color={ink}
            centered
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={edge ? styles.label : styles.link}>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS,
  },
  edged: {minHeight: CAB_TARGET, borderWidth: 2},
  label: {flexShrink: 1, fontSize: 17},
  link: {flexShrink: 1, textDecorationLine: 'underline'},
});

export default ActionButton;
