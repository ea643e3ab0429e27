import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import CabText from './CabText';
import {ringSizeIn} from './cardLayout';
import TankDigits from './TankDigits';
import TankGauge, {BAR_HEIGHT} from './TankGauge';
import TankMark from './TankMark';
import type {FaceProps} from './tankSlot';

/** One of two tanks side by side. Its gauge is a ring where the page has height to spare. */
const HalfFace = ({slot, fontSize}: FaceProps): ReactElement => {
  const [spareHeight, setSpareHeight] = useState(0);
  return (
    <>
      <CabText variant="strong" centered numberOfLines={1}>
        {slot.label}
      </CabText>
      {!!slot.productName && (
        <CabText variant="caption" centered numberOfLines={1}>
          {slot.productName}
        </CabText>
      )}
      <View
        style={styles.spare}
        onLayout={({nativeEvent}) => setSpareHeight(nativeEvent.layout.height)}>
        <TankGauge slot={slot} size={ringSizeIn(spareHeight)} labelled />
      </View>
      <TankDigits slot={slot} fontSize={fontSize} />
      <View style={styles.under}>
        <CabText variant="strong" color="secondaryText">
          {slot.unit.symbol}
        </CabText>
        <TankMark slot={slot} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  // With a height of its own, it asks for no more room once it holds a ring.
  spare: {
    height: BAR_HEIGHT,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 2,
  },
  under: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});

export default HalfFace;
