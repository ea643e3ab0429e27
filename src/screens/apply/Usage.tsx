import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import CabText from '../../components/live/CabText';
import Row from '../../components/Row';
import StatTile from '../../components/StatTile';
import {useSettings} from '../../contexts';
import type {ColumnProps} from './RateBand';
import {usageWords} from './usageWords';
import {useCabScreen} from './useCabScreen';
import {useRecording} from './useRecording';

interface Props extends ColumnProps {
  labels: string[];
  /** A banner needs the room of what can wait. */
  brief: boolean;
}

/** Half a phone has no room for these lines to grow. */
const FINE = {variant: 'caption', maxFontSizeMultiplier: 1} as const;

const Tile = memo(StatTile);

/** What has been used of one product, how far the rest will go, and what the field still needs. */
const Usage = ({
  index,
  product,
  half,
  labels,
  brief,
}: Props): ReactElement | null => {
  const units = useSettings();
  const {short, tiny} = useCabScreen();
  const words = useRecording(({view}) =>
    usageWords(view, index, labels, units, product),
  );
  const banded = useRecording(({view}) => !view.session.delivery);
  if (!words) {
    return null;
  }
  const {verb, used, range, warning, toLoad} = words;
  const needs = toLoad && !brief && !(half && tiny) && (
    <CabText {...FINE} centered={!half}>
      {half ? toLoad : `${toLoad} to finish the field`}
    </CabText>
  );
  const color = warning ? 'amberBand' : 'surface';
  if (half || short) {
    return (
      <Card accessible color={color} style={styles.card}>
        {half && !banded && (
          <CabText {...FINE} numberOfLines={1}>
            {product?.name}
          </CabText>
        )}
        <View style={[styles.line, styles.apart]}>
          <View testID="used" style={styles.line}>
            <CabText variant="title" maxFontSizeMultiplier={1}>
              {used}
            </CabText>
            <CabText {...FINE}>{verb.toLowerCase()}</CabText>
          </View>
          {warning ? (
            <CabText
              {...FINE}
              role="alert"
              color="onAmberBand"
              style={styles.bold}>
              {warning}
            </CabText>
          ) : (
            range &&
            !(half && brief && short) && (
              <CabText {...FINE}>
                {range.tank
                  ? `${range.tank} empty in ${range.area}`
                  : `${range.area} until empty`}
              </CabText>
            )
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
        {warning ? (
          <Card color={color} style={[styles.card, styles.warning]}>
            <CabText variant="title" role="alert" color="onAmberBand" centered>
              {warning}
            </CabText>
          </Card>
        ) : (
          range && (
            <Tile
              icon="land-fields"
              value={range.area}
              label={
                range.tank ? `Until ${range.tank} is empty` : 'Until empty'
              }
            />
          )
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
    columnGap: 4,
  },
  apart: {justifyContent: 'space-between'},
  warning: {justifyContent: 'center'},
  bold: {flexShrink: 1, fontWeight: 'bold'},
});

export default Usage;
