import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ButtonProps} from './ActionButton';
import AppText from './AppText';
import Box from './Box';
import Buttons from './Buttons';
import type {IconName} from './glyphs';
import Icon from './Icon';
import IconButton from './IconButton';
import {TARGET} from './theme';
import type {Action} from './useAction';

const TONES = {
  info: {color: 'trough', icon: 'information'},
  good: {color: 'greenBand', icon: 'check-circle'},
  warning: {color: 'amberBand', icon: 'alert'},
  error: {color: 'errorContainer', icon: 'alert-circle'},
} as const;

export interface BannerProps {
  tone?: keyof typeof TONES;
  title?: string;
  message?: string;
  icon?: IconName;
  actions?: ButtonProps[];
  onDismiss?: Action;
  /** For a small cab screen: the actions stand beside the title, in place of the icon and message. */
  tight?: boolean;
  testID?: string;
}

const Banner = ({
  tone = 'info',
  title,
  message,
  icon = TONES[tone].icon,
  actions = [],
  onDismiss,
  tight,
  testID,
}: BannerProps): ReactElement => {
  const terse = tight && actions.length > 0;
  return (
    <Box
      role="alert"
      aria-live="polite"
      testID={testID}
      color={TONES[tone].color}
      maxTextScale={tight ? 1 : undefined}
      style={tight ? styles.tight : styles.roomy}>
      <Box row gap={10} style={tight && styles.tightLine}>
        {!terse && <Icon name={icon} />}
        <Box fill gap={2}>
          {!!title && <AppText variant="strong">{title}</AppText>}
          {!!message && !(terse && title) && (
            <AppText size={15}>{message}</AppText>
          )}
        </Box>
        {onDismiss && (
          <Box style={styles.dismiss}>
            <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
          </Box>
        )}
      </Box>
      {actions.length > 0 && (
        <Buttons
          style={tight && [styles.grow, {flexBasis: 128 * actions.length}]}
          of={actions.map(action => ({
            ...action,
            kind: 'outline',
            style: tight && {minHeight: TARGET},
          }))}
        />
      )}
    </Box>
  );
};

const styles = StyleSheet.create({
  roomy: {padding: 12, gap: 10},
  tight: {flexDirection: 'row', flexWrap: 'wrap', padding: 6, gap: 4},
  tightLine: {flexGrow: 1, flexBasis: 140, paddingLeft: 4},
  grow: {flexGrow: 1},
  dismiss: {margin: -10, marginLeft: -4},
});

export default Banner;
