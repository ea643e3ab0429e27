import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useLook, type ColorName} from './theme';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  /** The default is the ground's ink, or else the variant's own colour. */
  color?: ColorName;
  size?: number;
  bold?: boolean;
  centered?: boolean;
  /** In a row, it wraps or is cut short so as to leave its neighbours room. */
  shrink?: boolean;
}

const OWN_COLORS: Record<string, ColorName> = {
  caption: 'secondaryText',
  hero: 'figure',
  link: 'primary',
};

const AppText = ({
  variant = 'body',
  color,
  size,
  bold,
  centered,
  shrink,
  style,
  ...text
}: Props): ReactElement => {
  const {colors, ink, maxTextScale} = useLook();
  return (
    <Text
      maxFontSizeMultiplier={maxTextScale}
      {...text}
      style={[
        variants[variant],
        {color: colors[color ?? ink ?? OWN_COLORS[variant] ?? 'text']},
        !!size && {fontSize: size},
        bold && styles.bold,
        centered && styles.centered,
        shrink && styles.shrink,
        style,
      ]}
    />
  );
};

const variants = StyleSheet.create({
  hero: {fontSize: 48, fontWeight: 'bold', fontVariant: ['tabular-nums']},
  figure: {fontSize: 26, fontWeight: 'bold', fontVariant: ['tabular-nums']},
  title: {fontSize: 22, fontWeight: 'bold'},
  heading: {fontSize: 18, fontWeight: 'bold', fontVariant: ['tabular-nums']},
  strong: {fontSize: 16, fontWeight: 'bold'},
  link: {fontSize: 16, fontWeight: 'bold', textDecorationLine: 'underline'},
  body: {fontSize: 16},
  caption: {fontSize: 14},
});

const styles = StyleSheet.create({
  bold: {fontWeight: 'bold'},
  centered: {textAlign: 'center'},
  shrink: {flexShrink: 1},
});

export default AppText;
