import {useWindowDimensions} from 'react-native';

/** The height that rings, one rate band and the controls need together. */
const ROOMY_HEIGHT = 760;
const EXTRA_BAND_HEIGHT = 90;

/** On a short screen the rings give way, so that the weights and every rate band stay in sight. */
export function useCompact(bandCount = 1): boolean {
  const {height, fontScale} = useWindowDimensions();
  return (
    height / Math.sqrt(fontScale) <
    ROOMY_HEIGHT + (bandCount - 1) * EXTRA_BAND_HEIGHT
  );
}
