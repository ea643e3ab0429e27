import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import CabText from './CabText';
import TankDigits from './TankDigits';
import TankGauge from './TankGauge';
import TankMark from './TankMark';
import type {FaceProps} from './tankSlot';

/** One of two tanks whose weights are too long to stand side by side. */
const RowFace = ({slot, fontSize}: FaceProps): ReactElement => (
  <>
    <View style={styles.row}>
      <View style={styles.words}>
        <CabText variant="strong" numberOfLines={1} style={styles.line}>
          {slot.label}
        </CabText>
        {!!slot.productName && (
          <CabText variant="caption" numberOfLines={1} style={styles.line}>
            {slot.productName}
          </CabText>
        )}
        <TankMark slot={slot} />
      </View>
      <View style={styles.weight}>
        <TankDigits slot={slot} fontSize={fontSize} />
        <CabText variant="strong" color="secondaryText">
          {slot.unit.symbol}
        </CabText>
      </View>
    </View>
    <TankGauge slot={slot} />
  </>
);

const styles = StyleSheet.create({
  row: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 4},
  words: {flex: 1, alignItems: 'flex-start', paddingBottom: 2},
  line: {maxWidth: '100%', paddingLeft: 4},
  weight: {flexDirection: 'row', alignItems: 'baseline', gap: 2},
});

export default RowFace;
