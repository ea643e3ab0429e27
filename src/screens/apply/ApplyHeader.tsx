import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import CabText from '../../components/live/CabText';
import LinkStatus from '../../components/live/LinkStatus';

const ApplyHeader = ({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string | null;
}): ReactElement => (
  <View style={styles.header}>
    <View style={styles.words}>
      <CabText
        variant="title"
        role="heading"
        maxFontSizeMultiplier={1}
        numberOfLines={1}>
        {title}
      </CabText>
      {!!subtitle && (
        <CabText variant="caption" numberOfLines={1}>
          {subtitle}
        </CabText>
      )}
    </View>
    <LinkStatus />
  </View>
);

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 8},
  words: {flex: 1},
});

export default ApplyHeader;
