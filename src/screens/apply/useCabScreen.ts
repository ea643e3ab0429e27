import {useWindowDimensions} from 'react-native';

const ROOMY_HEIGHT = {upright: 740, wide: 560};
const TWO_PANES_WIDTH = 720;

interface CabScreen {
  /** The figures and controls take their smaller size, so that none needs a scroll. */
  short: boolean;
  /** On its side: the weights stand beside the rates. */
  wide: boolean;
  /** Between one instrument and the next. */
  gap: number;
}

export function useCabScreen(): CabScreen {
  const {width, height} = useWindowDimensions();
  const wide = width > Math.max(height, TWO_PANES_WIDTH);
  const short = height < ROOMY_HEIGHT[wide ? 'wide' : 'upright'];
  return {short, wide, gap: short ? 6 : 10};
}
