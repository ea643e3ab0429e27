import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {GLYPHS, type IconName} from './glyphs';

interface Props extends TextProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Paper is given this in place of its icon package, so it must import neither Paper nor the theme, and may be asked for any name. */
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
    {String.fromCodePoint(GLYPHS[name] ?? GLYPHS.circle)}
  </Text>
);

const styles = StyleSheet.create({
  glyph: {fontFamily: 'MaterialDesignIcons', fontWeight: 'normal'},
});

export default Icon;
