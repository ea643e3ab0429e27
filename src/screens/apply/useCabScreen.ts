import {useWindowDimensions} from 'react-native';

const ROOMY_HEIGHT = {upright: 740, wide: 560};
const LARGE_WIDTH = 720;

interface CabScreen {
  /** The figures and controls take their smaller size, so that none needs a scroll. */
  short: boolean;
  /** As broad as a tablet. */
  large: boolean;
  /** Large and on its side: the weights stand beside the rates. */
  wide: boolean;
  /** Between one instrument and the next. */
  gap: number;
}

export function useCabScreen(): CabScreen {
  const {width, height} = useWindowDimensions();
  const large = width >= LARGE_WIDTH;
  const wide = large && width > height;
  const short = height < ROOMY_HEIGHT[wide ? 'wide' : 'upright'];
  return {short, large, wide, gap: short ? 6 : 10};
}
