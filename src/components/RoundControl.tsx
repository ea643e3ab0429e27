import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Box from './Box';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {CAB_TEXT_SCALE, SHADOW} from './theme';
import Touchable from './Touchable';
import type {Action} from './useAction';

interface Props {
  icon: IconName;
  label: string;
  onPress: Action;
  color?: 'primary' | 'surface';
  /** The disc's diameter. */
  size?: number;
  /** Shares a row equally with its neighbours. */
  fill?: boolean;
  disabled?: boolean;
}

/** A round button over its label. Both take the tap. */
const RoundControl = ({
  icon,
  label,
  color = 'surface',
  size = 62,
  ...control
}: Props): ReactElement => (
  <Touchable
    {...control}
    aria-label={label}
    maxTextScale={CAB_TEXT_SCALE}
    style={styles.control}>
    <Box disc={size} color={color} style={{boxShadow: SHADOW}}>
      <Icon name={icon} size={size / 2} />
    </Box>
    <AppText variant="strong" centered numberOfLines={1}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  control: {alignItems: 'center', gap: 4, minWidth: 84},
});

export default RoundControl;
