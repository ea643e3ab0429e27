import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import CabText from '../../components/live/CabText';
import Row from '../../components/Row';
import StatTile from '../../components/StatTile';
import {useSettings} from '../../contexts';
import {sum} from '../../core/session/advice';
import {
  areaUnitOf,
  formatNumber,
  formatWeight,
  toUnit,
  type Unit,
} from '../../core/units';
import type {ColumnProps} from './RateBand';
import {useRecording} from './useRecording';

interface Props extends ColumnProps {
  /** No band stands over it to name the product. */
  named: boolean;
}

/** Half a phone has no room for these lines to grow. */
const FINE = {variant: 'caption', maxFontSizeMultiplier: 1} as const;

const Tile = memo(StatTile);

/** A forecast, so a tenth is given only near the end. */
function roughArea(ha: number, unit: Unit): string {
  const amount = toUnit(ha, unit);
  return `${formatNumber(amount, amount < 10 ? 1 : 0)} ${unit.symbol}`;
}

/** What has been used of one product, how far the rest will go, and what the field still needs. */
const Usage = ({index, product, half, named}: Props): ReactElement | null => {
  const units = useSettings();
  const words = useRecording(({view}) => {
    const {usedKg, rangeHa, supplies} = view.products[index];
    const toLoadKg =
      supplies.length && supplies[0].toLoadKg !== null
        ? sum(supplies.map(each => each.toLoadKg!))
        : null;
    const weight = (kg: number): string =>
      formatWeight(kg, units, product).text;
    return {
      verb: view.session.delivery ? 'Delivered' : 'Used',
      used: weight(usedKg),
      range: rangeHa !== null && roughArea(rangeHa, areaUnitOf(units)),
      toLoad:
        toLoadKg !== null &&
        (toLoadKg ? `Load ${weight(toLoadKg)} more` : 'Enough on board'),
    };
  });
  if (!words) {
    return null;
  }
  const {verb, used, range, toLoad} = words;
  return half ? (
    <Card accessible color="surface" style={styles.card}>
      {named && (
        <CabText variant="caption" numberOfLines={1}>
          {product?.name}
        </CabText>
      )}
      <View testID="used" style={styles.used}>
        <CabText variant="title" maxFontSizeMultiplier={1}>
          {used}
        </CabText>
        <CabText variant="caption">{verb.toLowerCase()}</CabText>
      </View>
      {range && <CabText {...FINE}>{`${range} until empty`}</CabText>}
      {toLoad && <CabText {...FINE}>{toLoad}</CabText>}
    </Card>
  ) : (
    <>
      <Row>
        <Tile
          icon="weight"
          testID="used"
          value={used}
          label={`${verb} this session`}
        />
        {range && <Tile icon="land-fields" value={range} label="Until empty" />}
      </Row>
      {toLoad && (
        <CabText variant="caption" centered>
          {`${toLoad} to finish the field`}
        </CabText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 0, paddingHorizontal: 10, paddingVertical: 4},
  used: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 4,
  },
});

export default Usage;
