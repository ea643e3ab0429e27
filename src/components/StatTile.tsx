import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Card from './Card';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {useColors} from './theme';

interface Props {
  icon: IconName;
  value: string;
  label: string;
  testID?: string;
}

/** Half a 360-wide page holds this many characters at full size. */
const ROOMY_LENGTH = 9;

/** A value over its label. Put two in a Row. */
const StatTile = ({icon, value, label, testID}: Props): ReactElement => (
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
    <View style={styles.label}>
      <Icon name={icon} size={18} color={useColors().primary} />
      <AppText
        variant="caption"
        centered
        maxFontSizeMultiplier={1.15}
        style={styles.words}>
        {label}
      </AppText>
    </View>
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
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  words: {flexShrink: 1},
  long: {fontSize: 21},
});

export default StatTile;
