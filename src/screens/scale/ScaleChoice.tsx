import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import ChoiceCard from '../../components/ChoiceCard';
import BluetoothBanner from '../../components/live/BluetoothBanner';
import {useLive} from '../../components/live/useLive';
import StepPage from '../../components/StepPage';
import {GAP} from '../../components/theme';
import {useFarm, useStored} from '../../contexts';
import {isBluetoothProblem} from '../../core/live/link';
import {signalBars} from '../../core/live/nearby';
import type {Equipment} from '../../core/records/types';
import {pairScale} from '../../tasks/scale/scaleSetup';
import {useScan} from './useScan';

interface Props {
  equipment: Equipment;
  onBack: () => void;
  onPaired: () => void;
}

const SIGNALS = ['Weak signal', 'Fair signal', 'Strong signal'];

const ScaleChoice = ({equipment, onBack, onPaired}: Props): ReactElement => {
  const farm = useFarm();
  const {status, scales, failure, retry} = useScan();
  const connected = useLive(state => (state.linkUp ? state.scale : null));
  const {data: all = []} = useStored(
    'equipmentScales',
    ['equipment'],
    database => database.list('equipment'),
  );
  const [chosenSerial, setChosenSerial] = useState<string | null>(null);

  const offers = scales.map(({serial, name, rssiDbm}) => ({
    serial,
    name,
    signal: SIGNALS[signalBars(rssiDbm) - 1],
  }));
  // A scale stops advertising once it is connected, so the scan misses the one that this phone is on.
  if (connected && !scales.some(({serial}) => serial === connected.id)) {
    offers.unshift({
      serial: connected.id,
      name: connected.name,
      signal: 'Connected',
    });
  }
  const chosen = offers.find(({serial}) => serial === chosenSerial);
  const usedBy = (serial: string): string => {
    const names = all
      .filter(other => other.scaleId === serial && other.id !== equipment.id)
      .map(other => other.name);
    return names.length ? `\nAlready used by ${names.join(', ')}` : '';
  };

  return (
    <StepPage
      title="Pair scale"
      question={`Which scale is on ${equipment.name}?`}
      hint="Match the serial number to the label on the scale."
      onBack={onBack}
      nextLabel="Pair"
      nextIcon="link-variant"
      nextDisabled={!chosen}
      onNext={async () => {
        if (chosen) {
          await pairScale(farm, equipment.id, chosen);
          onPaired();
        }
      }}>
      {offers.map(({serial, name, signal}) => (
        <ChoiceCard
          key={serial}
          title={name}
          detail={`${serial} · ${signal}${usedBy(serial)}`}
          selected={serial === chosenSerial}
          onPress={() => setChosenSerial(serial)}
        />
      ))}
      {isBluetoothProblem(status) ? (
        <BluetoothBanner problem={status} />
      ) : failure !== null ? (
        <Banner
          tone="error"
          title="The search stopped"
          message={failure}
          actions={[{label: 'Search again', onPress: retry}]}
        />
      ) : (
        <View style={styles.searching}>
          <ActivityIndicator aria-label="Searching" />
          <AppText color="secondaryText" centered>
            {offers.length
              ? 'Still looking for others'
              : 'Looking for scales. Switch yours on and stand beside it. It is not listed while another phone is connected to it.'}
          </AppText>
        </View>
      )}
    </StepPage>
  );
};

const styles = StyleSheet.create({
  searching: {gap: GAP, padding: GAP},
});

export default ScaleChoice;
