import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import ActionButton, {type ButtonProps} from './ActionButton';
import AppText from './AppText';
import Box from './Box';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {GAP, SHADOW} from './theme';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  actions?: ButtonProps[];
  children?: ReactNode;
}

/** Fills a page that has nothing to show, and says what to do next. */
const EmptyState = (props: EmptyStateProps): ReactElement => (
  <Box gap={GAP} style={styles.state}>
    <Box centered gap={GAP} style={styles.words}>
      <Box disc={96} color="surface" style={{boxShadow: SHADOW}}>
        <Icon name={props.icon} size={48} />
      </Box>
      <AppText variant="title" centered>
        {props.title}
      </AppText>
      {!!props.message && (
        <AppText color="secondaryText" centered>
          {props.message}
        </AppText>
      )}
    </Box>
    {props.actions?.map(action => (
      <ActionButton key={action.label} {...action} />
    ))}
    {props.children}
  </Box>
);

const styles = StyleSheet.create({
  state: {flexGrow: 1, justifyContent: 'center', padding: 16},
  words: {marginBottom: 8},
});

export default EmptyState;
