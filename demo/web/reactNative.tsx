// What `react-native` means in the browser: react-native-web, plus the text size setting and the back button that it lacks.
import type {ComponentType, ReactElement} from 'react';
import * as web from 'react-native-web';
import {FONT_SCALE} from './address';

export * from 'react-native-web';

type Scalable = Pick<
  web.TextProps,
  'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'
>;

function withFontScale<Props extends Scalable>(
  Plain: ComponentType<Props>,
): ComponentType<Props> {
  const Scaled = (props: Props): ReactElement => {
    const {style, allowFontScaling = true, maxFontSizeMultiplier} = props;
    const {fontSize, lineHeight} = web.StyleSheet.flatten(style) ?? {};
    const scale = allowFontScaling
      ? Math.min(FONT_SCALE, maxFontSizeMultiplier || Infinity)
      : 1;
    const sizes = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return <Plain {...props} style={[style, sizes]} />;
  };
  return FONT_SCALE === 1
    ? Plain
    : Object.assign(Scaled, {State: web.TextInput.State});
}

export const Text = withFontScale(web.Text);
export const TextInput = withFontScale(web.TextInput);

export const useWindowDimensions = (): web.ScaledSize => ({
  ...web.useWindowDimensions(),
  fontScale: FONT_SCALE,
});

const backListeners: (() => unknown)[] = [];
addEventListener(
  'keydown',
  ({key}) => key === 'Escape' && backListeners.at(-1)?.(),
);

/** Escape stands in for Android's back button. */
export const BackHandler = {
  addEventListener(_: string, listener: () => unknown): {remove(): void} {
    backListeners.push(listener);
    return {
      remove: () => backListeners.splice(backListeners.indexOf(listener), 1),
    };
  },
};
