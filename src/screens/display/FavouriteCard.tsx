import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import IconButton from '../../components/IconButton';
import ListCard from '../../components/ListCard';
import type {Action} from '../../components/useAction';
import {useFarm} from '../../contexts';
import type {Favourite} from '../../core/records/types';
import {spacedShareCode} from '../../core/sync/live';
import RemoteDevice from './RemoteDevice';
import SwipeAway from './SwipeAway';
import {useSighting} from './useSighting';

interface Props {
  favourite: Favourite;
  onRemove: Action;
}

const FavouriteCard = ({favourite, onRemove}: Props): ReactElement => {
  const {shareCode, label} = favourite;
  const sighting = useSighting(shareCode);
  const {devices, problem, soleName, answeredAtMs = 0} = sighting ?? {};
  const sinceMs = useFarm().devices.clock.monotonicMs() - answeredAtMs;
  const title = label || soleName || 'Shared weights';
  // The server lists the newest first, which would swap two working cabs at every poll.
  const byName = [...(devices ?? [])].sort((a, b) =>
    a.deviceName.localeCompare(b.deviceName),
  );
  return (
    <SwipeAway testID={`favourite-${shareCode}`} onSwiped={onRemove}>
      <ListCard
        title={title}
        detail={`Code ${spacedShareCode(shareCode)}`}
        right={
          <IconButton
            icon="delete-outline"
            label={`Remove ${title}`}
            onPress={onRemove}
          />
        }>
        {byName.map((device, index) => (
          <RemoteDevice
            key={index}
            {...device}
            ageMs={device.ageMs + sinceMs}
            named={byName.length > 1 || device.deviceName !== title}
          />
        ))}
        {devices === null && (
          <Banner
            tone="warning"
            icon="broadcast-off"
            title="No longer shared"
            message="Ask for the new code, and remove this card."
          />
        )}
        {devices?.length === 0 && (
          <AppText color="secondaryText">
            No weights yet. They appear once the other phone is connected to its
            scale.
          </AppText>
        )}
        {!sighting && <AppText color="secondaryText">Getting weights…</AppText>}
        {!!problem && <AppText color="error">{problem}</AppText>}
      </ListCard>
    </SwipeAway>
  );
};

export default FavouriteCard;
