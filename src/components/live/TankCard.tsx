import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../Card';
import {CARD_PADDING, type CardLayout} from './cardLayout';
import HalfFace from './HalfFace';
import RowFace from './RowFace';
import type {FaceProps} from './tankSlot';
import WholeFace from './WholeFace';

const FACES = {half: HalfFace, row: RowFace, whole: WholeFace};

/** Lays out one tank. The digits, gauge and mark each follow the scale by themselves. */
const TankCard = ({shape, ...face}: CardLayout & FaceProps): ReactElement => {
  const Face = FACES[shape];
  return (
    <Card
      testID={`tank-card-${face.slot.index}`}
      accessible
      color={face.slot.low ? 'amberBand' : 'surface'}
      style={[styles.card, shape === 'half' && styles.half]}>
      <Face {...face} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 0, padding: CARD_PADDING, paddingTop: 4},
  half: {flex: 1, minWidth: 0},
});

export default TankCard;
