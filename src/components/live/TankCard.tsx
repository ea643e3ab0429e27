import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../AppText';
import Box from '../Box';
import Card from '../Card';
import {
  CARD_PADDING,
  dialFontSize,
  digitsHeight,
  ringSizeIn,
  type CardLayout,
} from './cardLayout';
import TankDigits from './TankDigits';
import TankGauge, {BAR_HEIGHT} from './TankGauge';
import TankMark from './TankMark';
import type {TankSlot} from './tankSlot';

interface Props extends CardLayout {
  slot: TankSlot;
  /** The room to keep for the weight, in font sizes. */
  digitsEm: number;
}

/**
 * Lays out one tank. Where the page has height to spare its gauge is a ring, and a lone tank's weight stands inside it.
 * The digits, gauge and mark each follow the scale by themselves.
 */
const TankCard = ({slot, shape, fontSize, digitsEm}: Props): ReactElement => {
  const [stageHeight, setStageHeight] = useState(0);
  const room = stageHeight - 4;
  const mayDial = shape === 'whole' && !!slot.capacityKg;
  const inDial = mayDial ? dialFontSize(room, digitsEm) : undefined;
  const ringSize = inDial ? room : ringSizeIn(room - digitsHeight(fontSize));
  const names = (
    <>
      <AppText variant="strong" numberOfLines={1} style={styles.name}>
        {slot.label}
      </AppText>
      {!!slot.productName && (
        <AppText variant="caption" numberOfLines={1} style={styles.name}>
          {slot.productName}
        </AppText>
      )}
    </>
  );
  const digits = <TankDigits slot={slot} fontSize={inDial ?? fontSize} />;
  const unit = (
    <AppText variant="strong" color="secondaryText">
      {slot.unit.symbol}
    </AppText>
  );
  return (
    <Card
      testID={`tank-card-${slot.index}`}
      accessible
      color={slot.low ? 'amberBand' : 'surface'}
      fill={shape !== 'row'}
      style={styles.card}>
      {shape === 'row' ? (
        <>
          <Box row gap={4} style={styles.stage}>
            <Box fill style={styles.words}>
              {names}
              <TankMark slot={slot} />
            </Box>
            <Box row gap={2} style={styles.weight}>
              {digits}
              {unit}
            </Box>
          </Box>
          <TankGauge slot={slot} />
        </>
      ) : (
        <>
          <Box centered row={shape === 'whole'}>
            {names}
          </Box>
          <Box
            centered
            // With a height of its own, it asks for no more room once it holds a ring.
            style={[
              styles.stage,
              {height: digitsHeight(fontSize) + BAR_HEIGHT + 2},
            ]}
            onLayout={event => setStageHeight(event.nativeEvent.layout.height)}>
            <TankGauge slot={slot} size={ringSize} labelled={!inDial} />
            <Box style={!!inDial && styles.inDial}>{digits}</Box>
          </Box>
          <Box row centered gap={4}>
            {unit}
            <TankMark slot={slot} />
          </Box>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 0, padding: CARD_PADDING, paddingTop: 4},
  name: {flexShrink: 1, maxWidth: '100%', paddingHorizontal: 2},
  words: {alignItems: 'flex-start', paddingBottom: 2},
  stage: {flexGrow: 1},
  weight: {alignItems: 'baseline'},
  inDial: {position: 'absolute'},
});

export default TankCard;
