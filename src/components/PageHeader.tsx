import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Box from './Box';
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

const PageHeader = (props: HeaderProps): ReactElement => {
  const {title, subtitle, onBack, onClose, action} = props;
  return (
    <Box row style={styles.header}>
      <Box style={styles.side}>
        {onBack && (
          <IconButton icon="arrow-left" label="Back" onPress={onBack} />
        )}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      </Box>
      <Box fill>
        <AppText variant="title" role="heading" centered numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" centered numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Box>
      <Box style={styles.side}>
        {action && <IconButton mode="contained" {...action} />}
      </Box>
    </Box>
  );
};

const styles = StyleSheet.create({
  header: {gap: 4, paddingHorizontal: 12, paddingVertical: 8},
  side: {width: TARGET, height: TARGET},
});

export default PageHeader;
