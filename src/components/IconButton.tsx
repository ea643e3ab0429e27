import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton as PaperIconButton} from 'react-native-paper';
import type {IconName} from './glyphs';
import {TARGET, useLook, type ColorName} from './theme';
import {useAction, type Action} from './useAction';

export interface IconButtonProps {
  icon: IconName;
  /** Read out, not shown. */
  label: string;
  onPress: Action;
  color?: ColorName;
  /** 'contained' puts it on a disc of the action colour. */
  mode?: 'contained';
  disabled?: boolean;
}

const IconButton = (props: IconButtonProps): ReactElement => {
  const {colors, ink = 'primary'} = useLook();
  const {label, onPress, color = ink, ...button} = props;
  return (
    <PaperIconButton
      {...button}
      selected
      accessibilityLabel={label}
      onPress={useAction(onPress).press}
      size={26}
      iconColor={button.mode ? undefined : colors[color]}
      style={styles.target}
    />
  );
};

const styles = StyleSheet.create({
  target: {width: TARGET, height: TARGET, borderRadius: TARGET / 2, margin: 0},
});

export default IconButton;
