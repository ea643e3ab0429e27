import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {TARGET, useColors, type ColorName} from './theme';
import Touchable from './Touchable';
import type {Action} from './useAction';

export interface IconButtonProps {
  icon: IconName;
  /** Read out, not shown. */
  label: string;
  onPress: Action;
  color?: ColorName;
  /** On a disc of the action colour, for a page's main action. */
  filled?: boolean;
  disabled?: boolean;
}

const IconButton = ({
  icon,
  label,
  onPress,
  color = 'primary',
  filled,
  disabled,
}: IconButtonProps): ReactElement => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.target, filled && {backgroundColor: colors.primary}]}>
      <Icon
        name={icon}
        size={26}
        color={colors[filled ? 'onPrimary' : color]}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
