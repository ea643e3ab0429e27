import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {GLYPHS, type IconName} from './glyphs';

interface Props extends TextProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Paper draws its icons with this too, so it must not import Paper or the theme. */
const Icon = ({
  name,
  color,
  size = 24,
  style,
  ...rest
}: Props): ReactElement => (
  <Text
    aria-hidden
    selectable={false}
    {...rest}
    allowFontScaling={false}
    style={[styles.glyph, {color, fontSize: size, lineHeight: size}, style]}>
    {String.fromCodePoint(
      typeof name === 'number' ? name : (GLYPHS[name] ?? GLYPHS.circle),
    )}
  </Text>
);

const styles = StyleSheet.create({
  glyph: {fontFamily: 'MaterialDesignIcons', fontWeight: 'normal'},
});

export default Icon;
