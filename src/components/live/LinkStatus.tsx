import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LinkState} from '../../core/live/link';
import type {IconName} from '../glyphs';
import Icon from '../Icon';
import {useColors} from '../theme';
import CabText from './CabText';
import {useLive} from './useLive';

const MARKS: Record<LinkState, {words: string; icon: IconName; calm?: true}> = {
  connected: {words: 'Connected', icon: 'bluetooth-connect', calm: true},
  searching: {words: 'Searching', icon: 'bluetooth-settings', calm: true},
  unpaired: {words: 'No scale', icon: 'link-variant-off', calm: true},
  stale: {words: 'No signal', icon: 'clock-outline'},
  lost: {words: 'Lost', icon: 'signal-off'},
  off: {words: 'Bluetooth off', icon: 'bluetooth-off'},
  denied: {words: 'Not allowed', icon: 'bluetooth-off'},
  unsupported: {words: 'No Bluetooth', icon: 'bluetooth-off'},
};

/** The state of the link to the scale, small enough for a header. */
const LinkStatus = (): ReactElement => {
  const colors = useColors();
  const {words, icon, calm} = MARKS[useLive(state => state.link)];
  const ink = calm ? 'secondaryText' : 'onAmberBand';
  return (
    <View
      accessible
      role="status"
      aria-label={`Scale: ${words}`}
      testID="link-status"
      style={[styles.mark, !calm && {backgroundColor: colors.amberBand}]}>
      <Icon name={icon} size={18} color={colors[ink]} />
      <CabText variant="caption" color={ink}>
        {words}
      </CabText>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: 6,
  },
});

export default LinkStatus;
