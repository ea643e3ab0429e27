import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import {useColors} from '../../components/theme';
import {useFarm, useSettings} from '../../contexts';
import type {Product} from '../../core/records/types';
import {rateUnitOf} from '../../core/units';
import {bandWords} from './bandWords';
import {useRecording} from './useRecording';

const TONES = {
  green: {fill: 'greenBand', ink: 'onGreenBand'},
  amber: {fill: 'amberBand', ink: 'onAmberBand'},
  plain: {fill: 'surface', ink: 'text'},
} as const;

interface Props {
  /** Among the session's products. */
  index: number;
  product: Product | null;
  named: boolean;
}

/** One product's rate against its target, in colour, words and an icon. A tender has none. */
const RateBand = ({index, product, named}: Props): ReactElement | null => {
  const colors = useColors();
  const {phone} = useFarm().devices;
  const unit = rateUnitOf(useSettings(), product);
  const words = useRecording(status =>
    status.view.session.delivery ? null : bandWords(status, index, unit),
  );
  const denied = useRecording(
    ({location, view}) => location === 'denied' && view.widthM !== null,
  );
  if (!words) {
    return null;
  }
  const {fill, ink} = TONES[words.tone];
  return (
    <Card testID="rate-band" color={fill} style={styles.band}>
      {named && (
        <AppText
          variant="caption"
          color={ink}
          numberOfLines={1}
          style={styles.name}>
          {product?.name}
        </AppText>
      )}
      <View style={styles.line}>
        {words.rate !== null && (
          <AppText color={ink} maxFontSizeMultiplier={1.15}>
            <AppText
              variant="figure"
              color={ink}
              maxFontSizeMultiplier={1.15}
              style={styles.rate}>
              {words.rate}
            </AppText>{' '}
            {unit.symbol}
          </AppText>
        )}
        <View style={styles.verdict}>
          <Icon name={words.icon} size={22} color={colors[ink]} />
          <AppText
            variant="heading"
            color={ink}
            maxFontSizeMultiplier={1.15}
            aria-live="polite">
            {words.verdict}
          </AppText>
        </View>
      </View>
      <View style={styles.line}>
        <AppText variant="caption" color={ink} style={styles.basis}>
          {words.basis}
        </AppText>
        <AppText variant="caption" color={ink}>
          {words.minute}
        </AppText>
      </View>
      {denied && index === 0 && (
        <ActionButton
          kind="link"
          label="Allow location"
          onPress={() => phone.openAppSettings()}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  band: {gap: 0, paddingHorizontal: 12, paddingVertical: 8},
  name: {fontWeight: 'bold'},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  rate: {fontSize: 32},
  verdict: {flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 32},
  basis: {flexShrink: 1},
});

export default RateBand;
