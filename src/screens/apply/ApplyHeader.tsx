import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import CabText from '../../components/live/CabText';
import LinkStatus from '../../components/live/LinkStatus';
import {useCabScreen} from './useCabScreen';

interface Props {
  title: string;
  subtitle: string;
}

const ApplyHeader = ({title, subtitle}: Props): ReactElement => {
  const {short} = useCabScreen();
  const line = {maxFontSizeMultiplier: 1, numberOfLines: 1};
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <CabText {...line} variant={short ? 'strong' : 'title'} role="heading">
          {title}
        </CabText>
        <CabText {...line} variant="caption" style={short && styles.small}>
          {subtitle}
        </CabText>
      </View>
      <LinkStatus />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 8},
  words: {flex: 1},
  small: {fontSize: 12, lineHeight: 13},
});

export default ApplyHeader;
