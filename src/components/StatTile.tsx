import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Card from './Card';

interface Props {
  value: string;
  label: string;
  testID?: string;
}

/** Half a 360-wide page holds this many characters at full size. */
const ROOMY_LENGTH = 9;

/** A value over its label. Put two in a Row. */
const StatTile = ({value, label, testID}: Props): ReactElement => (
  <Card
    color="surface"
    accessible
    aria-label={`${label}: ${value}`}
    testID={testID}
    style={styles.tile}>
    <AppText
      variant="figure"
      centered
      maxFontSizeMultiplier={1.15}
      style={value.length > ROOMY_LENGTH && styles.long}>
      {value}
    </AppText>
    <AppText variant="caption" centered>
      {label}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 12,
  },
  long: {fontSize: 21},
});

export default StatTile;
