import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator, Switch} from 'react-native-paper';
import AppText from './AppText';
import Box from './Box';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {GAP, TARGET} from './theme';
import Touchable from './Touchable';
import type {Action} from './useAction';

interface Props {
  label: string;
  icon: IconName;
  on: boolean;
  onPress: Action;
}

/** The whole row is the switch, as the switch itself is too small for a glove. */
const SwitchRow = ({label, icon, on, onPress}: Props): ReactElement => (
  <Touchable
    row
    role="switch"
    aria-label={label}
    aria-checked={on}
    onPress={onPress}
    style={styles.line}>
    {busy => (
      <>
        <Icon name={icon} />
        <AppText variant="strong" shrink>
          {label}
        </AppText>
        <Box aria-hidden style={styles.picture}>
          {busy ? <ActivityIndicator /> : <Switch value={on} />}
        </Box>
      </>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  line: {gap: GAP, minHeight: TARGET, marginVertical: -8},
  picture: {marginLeft: 'auto', pointerEvents: 'none'},
});

export default SwitchRow;
