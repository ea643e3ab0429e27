import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../AppText';
import Card from '../Card';
import Touchable from '../Touchable';
import {CARD_PADDING, type CardLayout} from './cardLayout';
import TankDigits from './TankDigits';
import TankGauge from './TankGauge';
import TankMark from './TankMark';
import type {TankSlot} from './tankSlot';

interface Props {
  slot: TankSlot;
  layout: CardLayout;
  onPress?: () => unknown;
}

/** Lays out one tank. The digits, gauge and mark each follow the scale by themselves. */
const TankCard = ({slot, layout, onPress}: Props): ReactElement => {
  const {shape, fontSize, ringSize} = layout;
  const digits = <TankDigits slot={slot} fontSize={fontSize} />;
  const mark = <TankMark slot={slot} />;
  const bar = !ringSize && !!slot.capacityKg && <TankGauge slot={slot} />;
  const unit = (
    <AppText variant="strong" color="secondaryText" maxFontSizeMultiplier={1.3}>
      {slot.unit.symbol}
    </AppText>
  );
  const name = (
    <AppText variant="strong" numberOfLines={1} style={styles.name}>
      {slot.label}
      {!!slot.productName && (shape !== 'half' || !ringSize) && (
        <AppText variant="caption" style={styles.product}>
          {` · ${slot.productName}`}
        </AppText>
      )}
    </AppText>
  );

  const faces = {
    half: (
      <>
        {name}
        {!!ringSize && (
          <>
            {!!slot.productName && (
              <AppText variant="caption" numberOfLines={1} style={styles.name}>
                {slot.productName}
              </AppText>
            )}
            <View style={styles.smallRing}>
              <TankGauge slot={slot} size={ringSize} />
            </View>
          </>
        )}
        {digits}
        <View style={styles.under}>
          {unit}
          {mark}
        </View>
      </>
    ),
    wide: (
      <>
        <View style={styles.heading}>
          {name}
          {mark}
        </View>
        <View style={styles.weight}>
          {digits}
          {unit}
        </View>
      </>
    ),
    dial: (
      <>
        {name}
        <View style={styles.dial}>
          <TankGauge slot={slot} size={ringSize} labelled={false} />
          <View style={[StyleSheet.absoluteFill, styles.inDial]}>
            {digits}
            {unit}
            {mark}
          </View>
        </View>
      </>
    ),
  };
  const card = (
    <Card
      testID={`tank-card-${slot.index}`}
      accessible={!onPress}
      color="surface"
      style={[styles.card, shape === 'wide' && styles.wide]}>
      {faces[shape]}
      {bar}
    </Card>
  );
  const place = shape === 'half' && styles.half;
  return onPress ? (
    <Touchable onPress={onPress} style={place}>
      {card}
    </Touchable>
  ) : (
    <View style={place}>{card}</View>
  );
};

const styles = StyleSheet.create({
  half: {flex: 1, minWidth: 0},
  card: {flexGrow: 1, alignItems: 'center', gap: 2, padding: CARD_PADDING},
  wide: {gap: 0, paddingHorizontal: 2 * CARD_PADDING},
  name: {flexShrink: 1, maxWidth: '100%'},
  product: {fontWeight: 'normal'},
  smallRing: {marginTop: 2},
  under: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
  },
  heading: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  weight: {flexDirection: 'row', alignItems: 'baseline', gap: 8},
  dial: {marginVertical: 4},
  inDial: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 28,
  },
});

export default TankCard;
