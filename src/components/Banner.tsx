import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionButton from './ActionButton';
import AppText from './AppText';
import {useBannerPlace} from './BannerSlot';
import type {IconName} from './glyphs';
import Icon from './Icon';
import IconButton from './IconButton';
import {RADIUS, TARGET, useColors} from './theme';
import type {Action} from './useAction';

const TONES = {
  info: {fill: 'trough', ink: 'text', icon: 'information'},
  good: {fill: 'greenBand', ink: 'onGreenBand', icon: 'check-circle'},
  warning: {fill: 'amberBand', ink: 'onAmberBand', icon: 'alert'},
  error: {fill: 'errorContainer', ink: 'error', icon: 'alert-circle'},
} as const;

interface Props {
  tone?: keyof typeof TONES;
  title?: string;
  message?: string;
  icon?: IconName;
  actions?: {label: string; onPress: Action}[];
  onDismiss?: Action;
  testID?: string;
}

const Banner = ({
  tone = 'info',
  title,
  message,
  icon,
  actions = [],
  onDismiss,
  testID,
}: Props): ReactElement | null => {
  const colors = useColors();
  const {fill, ink} = TONES[tone];
  const {shown, tight} = useBannerPlace();
  if (!shown) {
    return null;
  }
  const terse = tight && actions.length > 0;
  const small = tight && {maxFontSizeMultiplier: 1};
  return (
    <View
      role="alert"
      aria-live="polite"
      testID={testID}
      style={[
        styles.banner,
        tight && styles.tight,
        {backgroundColor: colors[fill]},
      ]}>
      <View style={[styles.line, tight && styles.tightLine]}>
        {!terse && <Icon name={icon ?? TONES[tone].icon} color={colors[ink]} />}
        <View style={styles.words}>
          {!!title && (
            <AppText variant="strong" color={ink} {...small}>
              {title}
            </AppText>
          )}
          {!!message && !(terse && title) && (
            <AppText color={ink} style={styles.message} {...small}>
              {message}
            </AppText>
          )}
        </View>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton
              icon="close"
              label="Dismiss"
              color={ink}
              onPress={onDismiss}
            />
          </View>
        )}
      </View>
      {actions.length > 0 && (
        <View
          style={[
            styles.actions,
            tight && [styles.tightActions, {flexBasis: 128 * actions.length}],
          ]}>
          {actions.map(action => (
            <ActionButton
              key={action.label}
              {...action}
              color={ink}
              {...small}
              style={[styles.action, tight && styles.tightAction]}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {borderRadius: RADIUS, padding: 12, gap: 10},
  tight: {flexDirection: 'row', flexWrap: 'wrap', padding: 6, gap: 4},
  tightLine: {flexGrow: 1, flexBasis: 140, paddingLeft: 4},
  tightActions: {flexGrow: 1},
  tightAction: {minHeight: TARGET, paddingVertical: 2},
  line: {flexDirection: 'row', alignItems: 'center', gap: 10},
  words: {flex: 1, gap: 2},
  message: {fontSize: 15},
  dismiss: {margin: -10, marginLeft: -4},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  action: {flexGrow: 1, flexBasis: 120, paddingHorizontal: 6},
});

export default Banner;
