import {useWindowDimensions} from 'react-native';

const ROOMY_HEIGHT = {upright: 740, wide: 560};
const TINY_HEIGHT = 620;
const LARGE_WIDTH = 720;

interface CabScreen {
  /** The figures and controls take their smaller size, so that none needs a scroll. */
  short: boolean;
  /** So short that the header gives its place to a banner. */
  tiny: boolean;
  /** As broad as a tablet. */
  large: boolean;
  /** On its side: the weights stand beside the rates. */
  wide: boolean;
  /** Between one instrument and the next. */
  gap: number;
}

export function useCabScreen(): CabScreen {
  const {width, height} = useWindowDimensions();
  const wide = width > height;
  const short = height < ROOMY_HEIGHT[wide ? 'wide' : 'upright'];
  return {
    short,
    tiny: short && height < TINY_HEIGHT,
    large: width >= LARGE_WIDTH,
    wide,
    gap: short ? 6 : 10,
  };
}
