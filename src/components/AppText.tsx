import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useColors, type ColorName} from './theme';

interface Props extends TextProps {
  variant?: Exclude<keyof typeof styles, 'centered'>;
  /** Captions default to the secondary colour, heroes to the figure colour. */
  color?: ColorName;
  centered?: boolean;
}

const DEFAULT_COLORS: Record<string, ColorName> = {
  caption: 'secondaryText',
  hero: 'figure',
};

const AppText = ({
  variant = 'body',
  color,
  centered,
  style,
  ...rest
}: Props): ReactElement => {
  const colors = useColors();
  return (
    <Text
      {...rest}
      style={[
        styles[variant],
        {color: colors[color ?? DEFAULT_COLORS[variant] ?? 'text']},
        centered && styles.centered,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  hero: {fontSize: 48, fontWeight: 'bold', fontVariant: ['tabular-nums']},
  figure: {fontSize: 26, fontWeight: 'bold', fontVariant: ['tabular-nums']},
  title: {fontSize: 22, fontWeight: 'bold'},
  heading: {fontSize: 18, fontWeight: 'bold'},
  strong: {fontSize: 16, fontWeight: 'bold'},
  body: {fontSize: 16},
  caption: {fontSize: 14},
  centered: {textAlign: 'center'},
});

export default AppText;
