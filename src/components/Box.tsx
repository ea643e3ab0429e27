import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {INKS, LookContext, RADIUS, useLook, type ColorName} from './theme';

export interface BoxProps extends ViewProps {
  /** A ground with round corners. Text and icons on it take its ink. */
  color?: ColorName;
  edge?: ColorName;
  /** Makes it a circle of this diameter. */
  disc?: number;
  row?: boolean;
  wrap?: boolean;
  /** Pushes the children apart. */
  spread?: boolean;
  centered?: boolean;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
  gap?: number;
  /** How far the text inside may follow the phone's text size. */
  maxTextScale?: number;
}

/** The props of the view that draws a box. */
export function useBox({
  color,
  edge,
  disc,
  row,
  wrap,
  spread,
  centered,
  fill,
  gap,
  maxTextScale,
  style,
  children,
  ...view
}: BoxProps): ViewProps {
  const outer = useLook();
  const look = useMemo(
    () => ({
      colors: outer.colors,
      ink: color ? INKS[color] : outer.ink,
      maxTextScale: maxTextScale ?? outer.maxTextScale,
    }),
    [color, maxTextScale, outer],
  );
  return {
    ...view,
    style: [
      {gap},
      color && {backgroundColor: look.colors[color], borderRadius: RADIUS},
      edge && [styles.edged, {borderColor: look.colors[edge]}],
      !!disc && {width: disc, height: disc, borderRadius: disc / 2},
      row && styles.row,
      wrap && styles.wrap,
      spread && styles.spread,
      (centered || !!disc) && styles.centered,
      fill && styles.fill,
      style,
    ],
    children: <LookContext value={look}>{children}</LookContext>,
  };
}

const Box = (props: BoxProps): ReactElement => <View {...useBox(props)} />;

const styles = StyleSheet.create({
  edged: {borderWidth: 1, borderRadius: RADIUS},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
  centered: {alignItems: 'center', justifyContent: 'center'},
  fill: {flex: 1, minWidth: 0},
});

export default Box;
