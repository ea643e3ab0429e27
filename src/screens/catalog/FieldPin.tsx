import {useContext, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import {useConfirm} from '../../components/ConfirmDialog';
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

const FieldPin = ({value, onChange}: Props): ReactElement => {
  const {devices} = useFarm();
  const MapView = useContext(MapViewContext);
  const confirm = useConfirm();
  const locate = async (): Promise<void> => {
    const fix = await new Promise<Fix | LocationProblem>(resolve =>
      findPin(devices, resolve),
    );
    if (fix === 'unavailable') {
      throw new Error(
        'The phone could not find its position closely enough. Check that precise location is on, and try again under open sky.',
      );
    }
    return fix === 'denied'
      ? confirm({
          title: 'Allow location to set a pin',
          confirmLabel: 'Open settings',
          onConfirm: () => devices.phone.openAppSettings(),
        })
      : onChange({lat: fix.lat, lon: fix.lon});
  };
  const remove = (): void => onChange({lat: null, lon: null});

  const {lat = null, lon = null} = value ?? {};
  const pinned = lat !== null && lon !== null;
  const hint = pinned ? '' : 'Optional. Set it while you are in the field.';
  return (
    <Labelled label="Location pin" hint={hint}>
      {pinned && (
        <ListCard
          icon="map-marker"
          title={`${degrees(lat, 'NS')}, ${degrees(lon, 'EW')}`}
          right={
            <IconButton icon="close" label="Remove pin" onPress={remove} />
          }>
          {MapView && <MapView lat={lat} lon={lon} />}
        </ListCard>
      )}
      <ActionButton
        kind="outline"
        icon="crosshairs-gps"
        label="Use my location"
        onPress={locate}
      />
    </Labelled>
  );
};

export default FieldPin;
