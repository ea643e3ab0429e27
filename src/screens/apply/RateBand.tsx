import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import {useLive} from '../../components/live/useLive';
import Touchable from '../../components/Touchable';
import {useFarm, useSettings} from '../../contexts';
import {NO_FIGURE} from '../../core/live/figures';
import {isInTouch} from '../../core/live/link';
import type {Product} from '../../core/records/types';
import {bandWords} from './bandWords';
import {useCabScreen} from './useCabScreen';
import {useRecording} from './useRecording';

export interface ColumnProps {
  /** Among the session's products. */
  index: number;
  product: Product | null;
  /** It shares the page's width with another product. */
  half: boolean;
}

/** One product's rate against its target, in colour, words and an icon. */
const RateBand = ({index, product, half}: ColumnProps): ReactElement | null => {
  const navigation = useNavigation();
  const {phone} = useFarm().devices;
  const units = useSettings();
  const {short, tiny, large} = useCabScreen();
  const equipmentId = useLive(state => state.equipment?.id);
  const inTouch = useLive(state => isInTouch(state.link));
  const words = useRecording(status =>
    bandWords(status, index, units, product, inTouch),
  );
  if (!words) {
    return null;
  }
  // A small phone, or half of one, has smaller figures, and no room for its words to grow.
  const cramped = short || (half && !large);
  const [crampedSize, roomySize] = [short ? 30 : 36, large ? 64 : 44];
  const fontSize =
    (cramped ? crampedSize : roomySize) * (words.rate.length > 5 ? 0.75 : 1);
  const wordsSize = cramped ? 14 : 16;
  const verdictSize = cramped ? 18 : 22;
  const line = !half && [styles.line, styles.apart];
  const band = (
    <Card
      testID="rate-band"
      color={words.color}
      maxTextScale={cramped ? 1 : undefined}
      style={[styles.band, short && styles.short]}>
      {half && !tiny && (
        <AppText size={wordsSize} numberOfLines={1}>
          {product?.name}
        </AppText>
      )}
      <View style={line}>
        {!(half && short && words.rate === NO_FIGURE) && (
          <View style={styles.line}>
            <AppText
              variant="figure"
              allowFontScaling={false}
              style={{fontSize, lineHeight: fontSize + 2}}>
              {words.rate}
            </AppText>
            <AppText size={wordsSize}>{words.unit}</AppText>
          </View>
        )}
        <View style={styles.verdict}>
          <Icon name={words.icon} size={20} />
          <AppText
            bold
            size={half && tiny ? 16 : verdictSize}
            aria-live="polite">
            {words.verdict}
          </AppText>
        </View>
      </View>
      <View style={line}>
        <AppText size={wordsSize}>
          {words.target}
          {words.stretch && ` · ${half ? '' : 'last '}${words.stretch}`}
        </AppText>
        <AppText size={wordsSize} variant={words.mend && 'link'}>
          {words.aside}
        </AppText>
      </View>
    </Card>
  );
  const mends = {
    denied: () => phone.openAppSettings(),
    noWidth: () => navigation.navigate('EquipmentEdit', {id: equipmentId}),
  };
  return words.mend ? (
    <Touchable onPress={mends[words.mend]}>{band}</Touchable>
  ) : (
    band
  );
};

const styles = StyleSheet.create({
  band: {gap: 0, padding: 10},
  short: {paddingVertical: 4},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 4,
  },
  apart: {alignItems: 'center', justifyContent: 'space-between'},
  verdict: {flexDirection: 'row', alignItems: 'center', gap: 4},
});

export default RateBand;
