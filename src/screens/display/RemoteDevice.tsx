import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {RADIUS, useColors} from '../../components/theme';
import {useSettings} from '../../contexts';
import {lastSeen, type LiveDevice} from '../../core/sync/live';
import {formatWeight, roughArea, type Units} from '../../core/units';
import {durationWords} from '../../core/units/durations';

const STATE_WORDS = new Map([
  ['idle', 'No field open'],
  ['loading', 'Loading'],
  ['applying', 'Applying'],
  ['paused', 'Paused'],
]);

/** "Right empty in 1.6 ac, about 9 min". The time is left out once it is no longer live. */
function forecastWords(
  {untilEmpty, tankLabels, ageMs}: LiveDevice,
  units: Units,
): string | null {
  if (!untilEmpty) {
    return null;
  }
  const {tankIndex, areaHa, minutes, enough} = untilEmpty;
  const label = tankIndex !== null && tankLabels?.[tankIndex];
  const time =
    minutes === null || lastSeen(ageMs)
      ? ''
      : `, about ${durationWords(60 * Math.floor(minutes))}`;
  return `${label ? `${label} empty` : 'Empty'} in ${roughArea(areaHa, units).text}${time}${enough ? '. Enough for this field' : ''}`;
}

interface Props {
  device: LiveDevice;
  named: boolean;
}

const RemoteDevice = ({device, named}: Props): ReactElement => {
  const colors = useColors();
  const units = useSettings();
  const {deviceName, tanksKg, tankLabels, bushelWeightsKg, products, state} =
    device;
  const age = lastSeen(device.ageMs);
  const [ink, fill] = age
    ? (['onAmberBand', 'amberBand'] as const)
    : (['onGreenBand', 'greenBand'] as const);
  const weights = tanksKg.map((kg, tank) =>
    formatWeight(
      kg,
      units,
      products?.[tank] === null
        ? null
        : {
            ...products?.[tank],
            bushelWeightKg: bushelWeightsKg?.[tank] ?? null,
          },
    ),
  );
  const note = weights.find(weight => weight.note)?.note;
  const forecast = forecastWords(device, units);
  return (
    <View style={styles.device}>
      {named && <AppText variant="strong">{deviceName}</AppText>}
      <View style={styles.status}>
        <AppText>{STATE_WORDS.get(state) ?? state}</AppText>
        <View style={[styles.badge, {backgroundColor: colors[fill]}]}>
          <Icon
            name={age ? 'clock-outline' : 'broadcast'}
            size={18}
            color={colors[ink]}
          />
          <AppText variant="strong" color={ink}>
            {age ?? 'Live'}
          </AppText>
        </View>
      </View>
      <View style={styles.tanks}>
        {weights.map((weight, tank) => {
          const label = tankLabels?.[tank] ?? `Tank ${tank + 1}`;
          return (
            <View
              key={tank}
              accessible
              role="group"
              aria-label={`${label}: ${weight.text}`}
              style={[styles.tank, {backgroundColor: colors.surface}]}>
              <AppText centered>
                {label}, <AppText variant="strong">{weight.unit}</AppText>
              </AppText>
              {!!products?.[tank] && (
                <AppText variant="caption" numberOfLines={1}>
                  {products[tank].name}
                </AppText>
              )}
              <AppText variant="hero" color={age ? 'secondaryText' : 'figure'}>
                {weight.number}
              </AppText>
            </View>
          );
        })}
      </View>
      {!!forecast && (
        <AppText variant="heading" color={age ? 'secondaryText' : 'text'}>
          {forecast}
        </AppText>
      )}
      {!!note && <AppText variant="caption">{note}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  device: {gap: 6},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
  // A weight too wide for half the card moves to a line of its own, and is never cut.
  tanks: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tank: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '48%',
    alignItems: 'center',
    paddingTop: 6,
    paddingHorizontal: 2,
    borderRadius: RADIUS,
  },
});

export default RemoteDevice;
