import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton as PaperIconButton} from 'react-native-paper';
import type {IconName} from './glyphs';
import {TARGET, useColors, type ColorName} from './theme';
import {useAction, type Action} from './useAction';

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
  label,
  onPress,
  color = 'primary',
  filled,
  ...button
}: IconButtonProps): ReactElement => {
  const colors = useColors();
  return (
    <PaperIconButton
      {...button}
      accessibilityLabel={label}
      onPress={useAction(onPress).press}
      size={26}
      iconColor={colors[filled ? 'onPrimary' : color]}
      containerColor={filled ? colors.primary : undefined}
      mode={filled ? 'contained' : undefined}
      style={styles.target}
    />
  );
};

const styles = StyleSheet.create({
  target: {width: TARGET, height: TARGET, borderRadius: TARGET / 2, margin: 0},
});

export default IconButton;
