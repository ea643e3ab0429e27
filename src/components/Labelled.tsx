import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A form control between its label and its error or hint. */
const Labelled = ({label, hint, error, children}: Props): ReactElement => (
  <View style={styles.group}>
    <AppText variant="strong">{label}</AppText>
    {children}
    {error ? (
      <AppText
        variant="caption"
        color="error"
        role="alert"
        style={styles.error}>
        {error}
      </AppText>
    ) : (
      !!hint && <AppText variant="caption">{hint}</AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  group: {gap: 8},
  error: {fontWeight: 'bold'},
});

export default Labelled;
