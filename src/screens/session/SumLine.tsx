import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import type {IconName} from '../../components/glyphs';
import Icon from '../../components/Icon';
import {TARGET, useColors} from '../../components/theme';
import Touchable from '../../components/Touchable';

interface Props {
  label: string;
  detail?: string;
  /** What hindsight did to the amount. */
  note?: string;
  amount: string;
  strong?: boolean;
  /** What a tap on the line does; `label` is read out. */
  action?: {icon: IconName; label: string; onPress: () => void};
}

const SumLine = ({
  label,
  detail,
  note,
  amount,
  strong,
  action,
}: Props): ReactElement => {
  const {primary} = useColors();
  const variant = strong ? 'strong' : 'body';
  const line = (
    <View
      style={[styles.line, action && styles.target, !!note && styles.noted]}>
      <View style={styles.words}>
        <View style={styles.label}>
          <AppText variant={variant} style={styles.shrink}>
            {label}
          </AppText>
          {action && <Icon name={action.icon} size={18} color={primary} />}
        </View>
        {!!detail && <AppText variant="caption">{detail}</AppText>}
        {!!note && <AppText variant="caption">{note}</AppText>}
      </View>
      <AppText variant={variant} style={styles.amount}>
        {amount}
      </AppText>
    </View>
  );
  return action ? (
    <Touchable
      aria-label={`${action.label}, ${amount}`}
      onPress={action.onPress}>
      {line}
    </Touchable>
  ) : (
    line
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 3,
  },
  target: {minHeight: TARGET},
  noted: {paddingVertical: 8},
  words: {flex: 1},
  label: {flexDirection: 'row', alignItems: 'center', gap: 6},
  shrink: {flexShrink: 1},
  amount: {fontVariant: ['tabular-nums']},
});

export default SumLine;
