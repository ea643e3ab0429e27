import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Card from './Card';
import type {IconName} from './glyphs';
import Icon from './Icon';
import {CAB_TEXT_SCALE} from './theme';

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
    maxTextScale={CAB_TEXT_SCALE}
    centered
    style={styles.tile}>
    <AppText
      variant="figure"
      centered
      size={value.length > ROOMY_LENGTH ? 21 : 26}>
      {value}
    </AppText>
    <View style={styles.label}>
      <Icon name={icon} size={18} />
      <AppText variant="caption" centered shrink>
        {label}
      </AppText>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: 2, paddingHorizontal: 6, paddingVertical: 12},
  label: {flexDirection: 'row', alignItems: 'center', gap: 4},
});

export default StatTile;
