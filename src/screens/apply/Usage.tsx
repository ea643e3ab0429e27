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
  /** A banner needs the room of what can wait. */
  brief: boolean;
}

const Tile = memo(StatTile);

/** What has been used of one product, how far the rest will go, and what the field still needs. */
const Usage = (props: Props): ReactElement | null => {
  const {index, product, half, tanks, brief} = props;
  const units = useSettings();
  const {short, tiny} = useCabScreen();
  const words = useRecording(({view}) =>
    usageWords(view, index, tanks, units, product),
  );
  if (!words) {
    return null;
  }
  const {verb, used, range, warning, toLoad} = words;
  const needs = toLoad && !brief && !(half && tiny) && (
    <AppText variant="caption" maxFontSizeMultiplier={1} centered={!half}>
      {half ? toLoad : `${toLoad} to finish the field`}
    </AppText>
  );
  const color = warning ? 'amberBand' : 'surface';
  if (half || short) {
    const ranged = range && (warning || !(half && brief && short));
    return (
      <Card accessible color={color} maxTextScale={1} style={styles.card}>
        {half && verb === 'Delivered' && (
          <AppText variant="caption" numberOfLines={1}>
            {product?.name}
          </AppText>
        )}
        <View style={styles.line}>
          <AppText testID="used" variant="caption">
            <AppText variant="title">{used}</AppText> {verb.toLowerCase()}
          </AppText>
          {ranged && (
            <AppText
              variant="caption"
              shrink
              bold={!!warning}
              role={warning ? 'alert' : undefined}>
              {warning ??
                (range.tank
                  ? `${range.tank} empty in ${range.area}`
                  : `${range.area} until empty`)}
            </AppText>
          )}
        </View>
        {needs}
      </Card>
    );
  }
  const until = range?.tank ? `Until ${range.tank} is empty` : 'Until empty';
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
          <Tile icon="land-fields" value={range.area} label={until} />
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
