import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Row from '../../components/Row';
import StatTile from '../../components/StatTile';
import {useSettings} from '../../contexts';
import type {TankNames} from '../session/useSessionNames';
import type {ColumnProps} from './RateBand';
import {usageWords} from './usageWords';
import {useCabScreen} from './useCabScreen';
import {useRecording} from './useRecording';

interface Props extends ColumnProps {
  tanks: TankNames[];
  /** A tender's, which has no band to name the product. */
  delivery: boolean;
  /** A banner needs the room of what can wait. */
  brief: boolean;
}

const Tile = memo(StatTile);

/** What has been used of one product, how far the rest will go, and what the field still needs. */
const Usage = (props: Props): ReactElement | null => {
  const {index, product, half, tanks, delivery, brief} = props;
  const units = useSettings();
  const {short, tiny} = useCabScreen();
  const words = useRecording(({view}) =>
    usageWords(view, index, tanks, units, product),
  );
  if (!words) {
    return null;
  }
  const {used, range, warning, toLoad} = words;
  const verb = delivery ? 'Delivered' : 'Used';
  const needs = toLoad && !brief && !(half && tiny) && (
    <AppText variant="caption" maxFontSizeMultiplier={1} centered={!half}>
      {half ? toLoad : `${toLoad} to finish the field`}
    </AppText>
  );
  const color = warning ? 'amberBand' : 'surface';
  if (half || short) {
    const crowded = half && brief && short;
    return (
      <Card accessible color={color} maxTextScale={1} style={styles.card}>
        {half && delivery && (
          <AppText variant="caption" numberOfLines={1}>
            {product?.name}
          </AppText>
        )}
        <View style={styles.line}>
          <AppText testID="used" variant="caption">
            <AppText variant="title">{used}</AppText> {verb.toLowerCase()}
          </AppText>
          {warning ? (
            <AppText size={14} bold shrink role="alert">
              {warning}
            </AppText>
          ) : (
            range &&
            !crowded && <AppText variant="caption">{range.line}</AppText>
          )}
        </View>
        {needs}
      </Card>
    );
  }
  return (
    <>
      <Row>
        <Tile
          testID="used"
          icon="weight"
          value={used}
          label={`${verb} this session`}
        />
        {range && !warning && (
          <Tile icon="land-fields" value={range.area} label={range.label} />
        )}
        {warning && (
          <Card color={color} centered style={styles.card}>
            <AppText variant="title" role="alert" centered>
              {warning}
            </AppText>
          </Card>
        )}
      </Row>
      {needs}
    </>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 0, paddingHorizontal: 10, paddingVertical: 4},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 4,
  },
});

export default Usage;
