import {useContext, useEffect, useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import IconButton from '../../components/IconButton';
import Labelled from '../../components/Labelled';
import ListCard from '../../components/ListCard';
import {useFarm} from '../../contexts';
import {MapViewContext} from '../../contexts/MapViewContext';
import type {LocationProblem} from '../../core/ports/location';
import type {Field} from '../../core/records/types';
import {findPin} from '../../tasks/findPin';

export type Place = Pick<Field, 'lat' | 'lon'>;

interface Props {
  place: Place;
  /** Must be the same function at each render. */
  onChange: (place: Place) => void;
}

const degrees = (value: number, [positive, negative]: string): string =>
  `${Math.abs(value).toFixed(5)}°\u00a0${value < 0 ? negative : positive}`;

const FieldPin = ({place: {lat, lon}, onChange}: Props): ReactElement => {
  const {devices} = useFarm();
  const MapView = useContext(MapViewContext);
  const [search, setSearch] = useState<'locating' | LocationProblem | null>(
    null,
  );
  useEffect(() => {
    if (search === 'locating') {
      return findPin(devices, result => {
        if (typeof result === 'string') {
          setSearch(result);
        } else {
          setSearch(null);
          onChange({lat: result.lat, lon: result.lon});
        }
      });
    }
  }, [search, devices, onChange]);

  const pinned = lat !== null && lon !== null;
  return (
    <Labelled
      label="Location pin"
      hint={
        pinned ? undefined : 'Optional. Set it while you are in the field.'
      }>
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
      {search === 'denied' && (
        <Banner
          tone="warning"
          message="Location is turned off for this app. Allow it to set a pin."
          actions={[
            {
              label: 'Open settings',
              onPress: () => devices.phone.openAppSettings(),
            },
          ]}
        />
      )}
      {search === 'unavailable' && (
        <Banner
          tone="warning"
          message="The phone could not find its position closely enough. Check that precise location is on, and try again under open sky."
        />
      )}
      <ActionButton
        kind="outline"
        icon="crosshairs-gps"
        label={
          search === 'locating' ? 'Finding your position' : 'Use my location'
        }
        busy={search === 'locating'}
        onPress={() => setSearch('locating')}
      />
    </Labelled>
  );
};

export default FieldPin;
