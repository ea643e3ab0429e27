import {
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import IconButton from '../../components/IconButton';
import Labelled from '../../components/Labelled';
import ListCard from '../../components/ListCard';
import {useFarm} from '../../contexts';
import {MapViewContext} from '../../contexts/MapViewContext';
import type {Fix, LocationProblem} from '../../core/ports/location';
import type {Field} from '../../core/records/types';
import {findPin} from '../../tasks/findPin';

type Place = Pick<Field, 'lat' | 'lon'>;

interface Props {
  value: Place | undefined;
  onChange: (place: Place) => void;
}

const degrees = (value: number, [positive, negative]: string): string =>
  `${Math.abs(value).toFixed(5)}°\u00a0${value < 0 ? negative : positive}`;

const PROBLEMS = {
  denied: 'Location is turned off for this app. Allow it to set a pin.',
  unavailable:
    'The phone could not find its position closely enough. Check that precise location is on, and try again under open sky.',
};

const FieldPin = ({value, onChange}: Props): ReactElement => {
  const {devices} = useFarm();
  const MapView = useContext(MapViewContext);
  const [search, setSearch] = useState<'locating' | LocationProblem>();
  const locating = search === 'locating';
  const take = useEffectEvent((result: Fix | LocationProblem) => {
    setSearch(typeof result === 'string' ? result : undefined);
    if (typeof result !== 'string') {
      onChange({lat: result.lat, lon: result.lon});
    }
  });
  useEffect(
    () => (locating ? findPin(devices, result => take(result)) : undefined),
    [locating, devices],
  );

  const {lat = null, lon = null} = value ?? {};
  const pinned = lat !== null && lon !== null;
  const hint = pinned ? '' : 'Optional. Set it while you are in the field.';
  const settings = {
    label: 'Open settings',
    onPress: () => devices.phone.openAppSettings(),
  };
  return (
    <Labelled label="Location pin" hint={hint}>
      {pinned && (
        <ListCard
          icon="map-marker"
          title={`${degrees(lat, 'NS')}, ${degrees(lon, 'EW')}`}
          right={
            <IconButton
              icon="close"
              label="Remove pin"
              onPress={() => onChange({lat: null, lon: null})}
            />
          }>
          {MapView && <MapView lat={lat} lon={lon} />}
        </ListCard>
      )}
      {search && !locating && (
        <Banner
          tone="warning"
          message={PROBLEMS[search]}
          actions={search === 'denied' ? [settings] : []}
        />
      )}
      <ActionButton
        kind="outline"
        icon="crosshairs-gps"
        label={locating ? 'Finding your position' : 'Use my location'}
        busy={locating}
        onPress={() => setSearch('locating')}
      />
    </Labelled>
  );
};

export default FieldPin;
