import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import LinkStatus from '../../components/live/LinkStatus';

const ApplyHeader = ({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement => (
  <View style={styles.header}>
    <View style={styles.words}>
      <AppText variant="title" role="heading" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="caption" numberOfLines={1}>
        {subtitle}
      </AppText>
    </View>
    <LinkStatus />
  </View>
);

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 8},
  words: {flex: 1},
});

export default ApplyHeader;
