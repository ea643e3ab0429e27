import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADIUS, SHADOW, useColors, type ColorName} from './theme';

interface Props extends ViewProps {
  /** 'surface' is the white tile; the default is the list card's tint. */
  color?: ColorName;
}

const Card = ({color = 'listCard', style, ...rest}: Props): ReactElement => {
  const colors = useColors();
  return (
    <View
      {...rest}
      style={[styles.card, {backgroundColor: colors[color]}, style]}
    />
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS, padding: 16, gap: 8, boxShadow: SHADOW},
});

export default Card;
