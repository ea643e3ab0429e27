import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import CabText from './CabText';
import {dialFontSize, digitsHeight} from './cardLayout';
import TankDigits from './TankDigits';
import TankGauge, {BAR_HEIGHT} from './TankGauge';
import TankMark from './TankMark';
import type {FaceProps} from './tankSlot';

/** A tank across the page. Where the page has height to spare, its weight stands inside the ring. */
const WholeFace = ({slot, fontSize, digitsEm}: FaceProps): ReactElement => {
  const [diameter, setDiameter] = useState(0);
  const inDial = slot.capacityKg ? dialFontSize(diameter, digitsEm) : undefined;
  return (
    <>
      <View style={styles.heading}>
        <CabText variant="strong" numberOfLines={1} style={styles.name}>
          {slot.label}
          {!!slot.productName && (
            <CabText variant="caption" style={styles.product}>
              {` · ${slot.productName}`}
            </CabText>
          )}
        </CabText>
        <TankMark slot={slot} />
      </View>
      <View
        style={[styles.stage, {height: digitsHeight(fontSize) + BAR_HEIGHT}]}
        onLayout={({nativeEvent: {layout}}) =>
          setDiameter(Math.min(layout.width, layout.height - 4))
        }>
        <View style={inDial ? styles.dial : styles.weight}>
          <TankDigits slot={slot} fontSize={inDial ?? fontSize} />
          <CabText variant="strong" color="secondaryText">
            {slot.unit.symbol}
          </CabText>
        </View>
        <TankGauge slot={slot} size={inDial && diameter} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  name: {flexShrink: 1, paddingLeft: 4},
  product: {fontWeight: 'normal'},
  stage: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  weight: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
    marginVertical: 'auto',
  },
  dial: {position: 'absolute', alignItems: 'center', paddingTop: 16},
});

export default WholeFace;
