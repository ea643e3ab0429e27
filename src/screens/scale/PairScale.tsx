import {useState, type ReactElement} from 'react';
import {ActivityIndicator} from 'react-native-paper';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import ListCard from '../../components/ListCard';
import LinkBanner from '../../components/live/LinkBanner';
import StepPage from '../../components/StepPage';
import {useFarm, useStored} from '../../contexts';
import {isBluetoothProblem} from '../../core/live/link';
import {signalBars} from '../../core/live/nearby';
import type {NearbyScale} from '../../core/ports/bluetooth';
import {openPairing, pairScale, scaleUsers} from '../../tasks/scale/pairing';
import {gated, type FlowProps} from './gated';
import IndicatorCheck from './IndicatorCheck';
import {useScan} from './useScan';

const SIGNALS = ['Weak signal', 'Fair signal', 'Strong signal'];

const PairScale = ({equipment, navigation, route}: FlowProps): ReactElement => {
  const farm = useFarm();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [showAll, setShowAll] = useState(false);
  const [adapter, setAdapter] = useState<NearbyScale | null>(null);
  const {status, scales, failure, retry} = useScan(!adapter);
  const {data: users = []} = useStored(
    'scaleUsers',
    ['equipment', 'scales'],
    scaleUsers,
  );
  const goToTare = (): void => navigation.replace('TareScale', route.params);
  if (adapter) {
    return (
      <IndicatorCheck
        equipment={equipment}
        adapter={adapter}
        onBack={() => setAdapter(null)}
        onPaired={found => (found ? navigation.goBack() : goToTare())}
      />
    );
  }

  const offers = scales.filter(({kind}) => showAll || kind !== 'unknown');
  const chosen = offers.find(({id}) => id === chosenId) ?? null;
  const detailOf = ({kind, id, rssiDbm}: NearbyScale): string => {
    const names = users
      .filter(user => user.deviceIds.includes(id) && user.id !== equipment.id)
      .map(user => user.name);
    const label =
      kind === 'scale'
        ? id
        : `${kind === 'adapter' ? 'Adapter' : 'Device'} …${id.slice(-5)}`;
    const used = names.length ? `\nAlready used by ${names.join(', ')}` : '';
    return `${label} · ${SIGNALS[signalBars(rssiDbm) - 1]}${used}`;
  };
  return (
    <StepPage
      title="Pair scale"
      question={`Which scale is on ${equipment.name}?`}
      hint="Choose the scale by its serial number, or the Bluetooth adapter on your indicator."
      onBack={navigation.goBack}
      nextLabel="Pair"
      nextIcon="link-variant"
      nextDisabled={!chosen}
      onNext={() =>
        chosen?.kind === 'scale'
          ? pairScale(farm, equipment.id, chosen).then(goToTare)
          : setAdapter(chosen)
      }>
      {offers.map(offer => (
        <ListCard
          key={offer.id}
          title={offer.name}
          detail={detailOf(offer)}
          selected={offer === chosen}
          onPress={() => setChosenId(offer.id)}
        />
      ))}
      {offers.length < scales.length && (
        <ActionButton
          kind="link"
          label="My adapter is not listed"
          onPress={() => setShowAll(true)}
        />
      )}
      {isBluetoothProblem(status) ? (
        <LinkBanner problem={status} />
      ) : failure !== null ? (
        <Banner
          tone="error"
          title="The search stopped"
          message={failure}
          actions={[{label: 'Search again', onPress: retry}]}
        />
      ) : (
        <>
          <ActivityIndicator aria-label="Searching" />
          <AppText color="secondaryText" centered>
            {offers.length
              ? 'Still looking for others'
              : 'Looking for scales. Switch yours on and stand beside it. It is not listed while another phone is connected to it.'}
          </AppText>
        </>
      )}
    </StepPage>
  );
};

export default gated('Pair scale', openPairing, PairScale);
