import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import IconButton, {type IconButtonProps} from './IconButton';
import {TARGET} from './theme';
import type {Action} from './useAction';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Shows a back arrow. */
  onBack?: Action;
  /** Shows a cross in its place. */
  onClose?: Action;
  action?: IconButtonProps;
}

const PageHeader = ({
  title,
  subtitle,
  onBack,
  onClose,
  action,
}: HeaderProps): ReactElement => (
  <View style={styles.header}>
    <View style={styles.side}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
    </View>
    <View style={styles.words}>
      <AppText variant="title" role="heading" centered numberOfLines={2}>
        {title}
      </AppText>
      {!!subtitle && (
        <AppText variant="caption" centered numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
    </View>
    <View style={styles.side}>
      {action && <IconButton filled {...action} />}
    </View>
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TARGET + 16,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  side: {width: TARGET},
  words: {flex: 1},
});

export default PageHeader;
