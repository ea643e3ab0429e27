import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useBox, type BoxProps} from './Box';
import {SHADOW} from './theme';

/** A raised box. The colour 'surface' makes it a white tile. */
const Card = ({
  color = 'listCard',
  gap = 8,
  style,
  ...box
}: BoxProps): ReactElement => (
  <View {...useBox({...box, color, gap, style: [styles.card, style]})} />
);

const styles = StyleSheet.create({card: {padding: 16, boxShadow: SHADOW}});

export default Card;
