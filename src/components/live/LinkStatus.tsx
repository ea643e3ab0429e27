import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {LinkState} from '../../core/live/link';
import Mark, {type MarkLook} from './Mark';
import {useLive} from './useLive';

const CALM = 'secondaryText';
const AMBER = 'onAmberBand';

const MARKS: Record<LinkState, MarkLook> = {
  connected: {words: 'Connected', icon: 'bluetooth-connect', ink: CALM},
  searching: {words: 'Searching', icon: 'bluetooth-settings', ink: CALM},
  unpaired: {words: 'No scale', icon: 'link-variant-off', ink: CALM},
  unchosen: {words: 'Not linked', icon: 'link-variant-off', ink: CALM},
  stale: {words: 'No signal', icon: 'clock-outline', ink: AMBER},
  lost: {words: 'Lost', icon: 'signal-off', ink: AMBER},
  off: {words: 'Bluetooth off', icon: 'bluetooth-off', ink: AMBER},
  denied: {words: 'Not allowed', icon: 'bluetooth-off', ink: AMBER},
  unsupported: {words: 'No Bluetooth', icon: 'bluetooth-off', ink: AMBER},
};

/** The state of the link to the scale, small enough for a header. */
const LinkStatus = (): ReactElement => {
  const look = MARKS[useLive(state => state.link)];
  return (
    <Mark
      {...look}
      accessible
      role="status"
      aria-label={`Scale: ${look.words}`}
      testID="link-status"
      style={styles.roomy}
    />
  );
};

const styles = StyleSheet.create({roomy: {paddingVertical: 4}});

export default LinkStatus;
