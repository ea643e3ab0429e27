import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionButton, {type ButtonProps} from './ActionButton';
import AppText from './AppText';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {GAP, SHADOW, useColors} from './theme';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  actions?: ButtonProps[];
  children?: ReactNode;
}

/** Fills a page that has nothing to show, and says what to do next. */
const EmptyState = ({
  icon,
  title,
  message,
  actions = [],
  children,
}: EmptyStateProps): ReactElement => {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, {backgroundColor: colors.surface}]}>
        <Icon name={icon} size={48} color={colors.primary} />
      </View>
      <AppText variant="title" centered>
        {title}
      </AppText>
      {!!message && (
        <AppText color="secondaryText" centered>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>
        {actions.map(action => (
          <ActionButton key={action.label} {...action} />
        ))}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  state: {flexGrow: 1, justifyContent: 'center', gap: GAP, padding: 16},
  disc: {
    width: 96,
    height: 96,
    borderRadius: 48,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 4,
    boxShadow: SHADOW,
  },
  actions: {gap: GAP, marginTop: 8},
});

export default EmptyState;
