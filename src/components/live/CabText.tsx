import type {ComponentProps, ReactElement} from 'react';
import AppText from '../AppText';

/** Text on the instruments. It follows the phone's text size only as far as leaves them all in sight. */
const CabText = (props: ComponentProps<typeof AppText>): ReactElement => (
  <AppText maxFontSizeMultiplier={1.15} {...props} />
);

export default CabText;
