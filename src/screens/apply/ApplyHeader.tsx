import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Mark, {type MarkLook} from '../../components/live/Mark';
import {useLive} from '../../components/live/useLive';
import {CAB_TEXT_SCALE} from '../../components/theme';
import type {LinkState} from '../../core/live/link';
import {useCabScreen} from './useCabScreen';

const CALM = 'secondaryText';

const MARKS: Record<LinkState, MarkLook> = {
  connected: {words: 'Connected', icon: 'bluetooth-connect', ink: CALM},
  searching: {words: 'Searching', icon: 'bluetooth-settings', ink: CALM},
  unpaired: {words: 'No scale', icon: 'link-variant-off', ink: CALM},
  unchosen: {words: 'Not linked', icon: 'link-variant-off', ink: CALM},
  stale: {words: 'No signal', icon: 'clock-outline'},
  lost: {words: 'Lost', icon: 'signal-off'},
  off: {words: 'Bluetooth off', icon: 'bluetooth-off'},
  denied: {words: 'Not allowed', icon: 'bluetooth-off'},
  unsupported: {words: 'No Bluetooth', icon: 'bluetooth-off'},
};

interface Props {
  title: string;
  subtitle: string;
}

/** Where the operator is, and the state of the link to the scale. */
const ApplyHeader = ({title, subtitle}: Props): ReactElement => {
  const {short} = useCabScreen();
  const mark = MARKS[useLive(state => state.link)];
  return (
    <Box row gap={8} maxTextScale={CAB_TEXT_SCALE}>
      <Box fill maxTextScale={1}>
        <AppText bold size={short ? 16 : 22} role="heading" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" size={short ? 12 : 14} numberOfLines={1}>
          {subtitle}
        </AppText>
      </Box>
      <Mark
        {...mark}
        accessible
        role="status"
        aria-label={`Scale: ${mark.words}`}
        testID="link-status"
      />
    </Box>
  );
};

export default ApplyHeader;
