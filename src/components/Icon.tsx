import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {GLYPHS, type IconName} from './glyphs';
import {useLook, type ColorName} from './theme';

interface Props extends Pick<TextProps, 'style'> {
  name: IconName;
  /** The default is the ground's ink, or else the action colour. */
  color?: ColorName;
  size?: number;
}

/** Paper is given this in place of its icon package, so it must not import Paper, and may be asked for any name or colour. */
const Icon = ({name, color, size = 24, style}: Props): ReactElement => {
  const {colors, ink = 'primary'} = useLook();
  const paint = colors[color ?? ink] ?? color;
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[
        styles.glyph,
        {color: paint, fontSize: size, lineHeight: size},
        style,
      ]}>
      {String.fromCodePoint(GLYPHS[name] ?? GLYPHS.circle)}
    </Text>
  );
};

const styles = StyleSheet.create({
  glyph: {fontFamily: 'MaterialDesignIcons', fontWeight: 'normal'},
});

export default Icon;
