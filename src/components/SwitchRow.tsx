import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator, Switch} from 'react-native-paper';
import AppText from './AppText';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {TARGET, useColors} from './theme';
import Touchable from './Touchable';
import type {Action} from './useAction';

interface Props {
  label: string;
  icon: IconName;
  on: boolean;
  onPress: Action;
}

/** The whole row is the switch, as the switch itself is too small for a glove. */
const SwitchRow = ({label, icon, on, onPress}: Props): ReactElement => {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={onPress}
      style={styles.line}>
      {busy => (
        <>
          <Icon name={icon} color={colors.primary} />
          <AppText variant="strong" style={styles.label}>
            {label}
          </AppText>
          <View aria-hidden style={styles.picture}>
            {busy ? <ActivityIndicator /> : <Switch value={on} />}
          </View>
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TARGET,
    marginVertical: -8,
  },
  label: {flex: 1},
  picture: {pointerEvents: 'none'},
});

export default SwitchRow;
