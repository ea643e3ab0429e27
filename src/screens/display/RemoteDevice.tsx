import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Icon from '../../components/Icon';
import {capitalised} from '../../components/options';
import {useSettings} from '../../contexts';
import {lastSeen, type LiveDevice} from '../../core/sync/live';
import {formatWeight, roughArea, type Units} from '../../core/units';
import {durationWords} from '../../core/units/durations';

/** "Right empty in 1.6 ac, about 9 min". The time is left out once it is no longer live. */
function forecastWords(device: LiveDevice, units: Units): string {
  const {tankIndex, areaHa, minutes, enough} = device.untilEmpty!;
  const label = tankIndex !== null && device.tankLabels?.[tankIndex];
  const time =
    minutes === null || lastSeen(device.ageMs)
      ? ''
      : `, about ${durationWords(60 * Math.floor(minutes))}`;
  return `${label ? `${label} empty` : 'Empty'} in ${roughArea(areaHa, units).text}${time}${enough ? '. Enough for this field' : ''}`;
}

const RemoteDevice = (device: LiveDevice & {named: boolean}): ReactElement => {
  const units = useSettings();
  const {tanksKg, tankLabels, bushelWeightsKg, products, state} = device;
  const age = lastSeen(device.ageMs);
  const faded = age ? 'secondaryText' : undefined;
  const tanks = tanksKg.map((kg, tank) => {
    const product = products?.[tank];
    const bushelWeightKg = bushelWeightsKg?.[tank] ?? null;
    const held = product === null ? null : {...product, bushelWeightKg};
    const label = tankLabels?.[tank] ?? `Tank ${tank + 1}`;
    return {label, product, weight: formatWeight(kg, units, held)};
  });
  const note = tanks.find(({weight}) => weight.note)?.weight.note;
  return (
    <Box gap={6}>
      {device.named && <AppText bold>{device.deviceName}</AppText>}
      <Box row wrap spread gap={8}>
        <AppText>
          {state === 'idle' ? 'No field open' : capitalised(state)}
        </AppText>
        <Box row color={age ? 'amberBand' : 'greenBand'} style={styles.badge}>
          <Icon name={age ? 'clock-outline' : 'broadcast'} size={18} />
          <AppText bold>{age ?? 'Live'}</AppText>
        </Box>
      </Box>
      <Box row wrap gap={8}>
        {tanks.map(({label, product, weight}, tank) => (
          <Box
            key={tank}
            accessible
            role="group"
            aria-label={`${label}: ${weight.text}`}
            color="surface"
            centered
            style={styles.tank}>
            <AppText centered>
              {label}, <AppText bold>{weight.unit}</AppText>
            </AppText>
            {product && (
              <AppText variant="caption" numberOfLines={1}>
                {product.name}
              </AppText>
            )}
            <AppText variant="hero" color={faded}>
              {weight.number}
            </AppText>
          </Box>
        ))}
      </Box>
      {device.untilEmpty && (
        <AppText variant="heading" color={faded}>
          {forecastWords(device, units)}
        </AppText>
      )}
      {!!note && <AppText variant="caption">{note}</AppText>}
    </Box>
  );
};

const styles = StyleSheet.create({
  badge: {gap: 6, paddingHorizontal: 10, paddingVertical: 4},
  // A weight too wide for half the card moves to a line of its own, and is never cut.
  tank: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    minWidth: '48%',
    paddingTop: 6,
  },
});

export default RemoteDevice;
