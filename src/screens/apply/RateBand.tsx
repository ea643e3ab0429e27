import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import CabText from '../../components/live/CabText';
import {useLive} from '../../components/live/useLive';
import {useColors} from '../../components/theme';
import Touchable from '../../components/Touchable';
import {useFarm, useSettings} from '../../contexts';
import {NO_FIGURE} from '../../core/live/figures';
import {isInTouch} from '../../core/live/link';
import type {Product} from '../../core/records/types';
import {bandWords} from './bandWords';
import {useCabScreen} from './useCabScreen';
import {useRecording} from './useRecording';

const TONES = {
  green: {fill: 'greenBand', ink: 'onGreenBand'},
  amber: {fill: 'amberBand', ink: 'onAmberBand'},
  plain: {fill: 'surface', ink: 'text'},
} as const;

export interface ColumnProps {
  /** Among the session's products. */
  index: number;
  product: Product | null;
  /** It shares the page's width with another product. */
  half: boolean;
}

/** One product's rate against its target, in colour, words and an icon. */
const RateBand = ({index, product, half}: ColumnProps): ReactElement | null => {
  const colors = useColors();
  const navigation = useNavigation();
  const {phone} = useFarm().devices;
  const equipmentId = useLive(state => state.equipment?.id);
  const {short, tiny, large} = useCabScreen();
  const units = useSettings();
  const inTouch = useLive(state => isInTouch(state.link));
  const words = useRecording(status =>
    bandWords(status, index, units, product, inTouch),
  );
  if (!words) {
    return null;
  }
  const {fill, ink} = TONES[words.tone];
  const line = half ? undefined : styles.line;
  const cramped = short || (half && !large);
  const roomySize = short ? 30 : cramped ? 36 : large ? 64 : 44;
  const fontSize = words.rate.length > 5 ? 0.75 * roomySize : roomySize;
  const text = {
    color: ink,
    variant: cramped ? 'caption' : 'body',
    // A small phone, or half of one, has no room for these lines to grow.
    ...(cramped && {maxFontSizeMultiplier: 1}),
  } as const;
  const band = (
    <Card
      testID="rate-band"
      color={fill}
      style={[styles.band, short && styles.short]}>
      {half && !tiny && (
        <CabText {...text} numberOfLines={1}>
          {product?.name}
        </CabText>
      )}
      <View style={line}>
        {!(half && short && words.rate === NO_FIGURE) && (
          <View style={styles.rate}>
            <CabText
              color={ink}
              variant="figure"
              allowFontScaling={false}
              style={{fontSize, lineHeight: fontSize + 2}}>
              {words.rate}
            </CabText>
            <CabText {...text}>{words.unit}</CabText>
          </View>
        )}
        <View style={styles.verdict}>
          <Icon name={words.icon} size={20} color={colors[ink]} />
          <CabText
            {...text}
            variant={half && tiny ? 'strong' : cramped ? 'heading' : 'title'}
            aria-live="polite">
            {words.verdict}
          </CabText>
        </View>
      </View>
      <View style={line}>
        <CabText {...text}>
          {words.target}
          {words.stretch && ` · ${half ? '' : 'last '}${words.stretch}`}
        </CabText>
        <CabText {...text} style={words.mend && styles.link}>
          {words.aside}
        </CabText>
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
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  rate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 4,
  },
  verdict: {flexDirection: 'row', alignItems: 'center', gap: 4},
  link: {fontWeight: 'bold', textDecorationLine: 'underline'},
});

export default RateBand;
