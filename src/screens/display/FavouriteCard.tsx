import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import IconButton from '../../components/IconButton';
import ListCard from '../../components/ListCard';
import {useAction, type Action} from '../../components/useAction';
import {messageOf} from '../../core/forms';
import type {Favourite} from '../../core/records/types';
import {spacedShareCode} from '../../core/sync/live';
import RemoteDevice from './RemoteDevice';
import SwipeAway from './SwipeAway';
import {useLiveDevices} from './useLiveDevices';
import {useSoleName} from './useSoleName';

interface Props {
  favourite: Favourite;
  onRemove: Action;
}

const FavouriteCard = ({favourite, onRemove}: Props): ReactElement => {
  const {devices, error} = useLiveDevices(favourite.shareCode);
  const removal = useAction(onRemove);
  const soleName = useSoleName(favourite.shareCode, devices);
  const title = favourite.label || soleName || 'Shared weights';
  // The server lists the newest first, which would swap two working cabs at every poll.
  const byName = [...(devices ?? [])].sort((a, b) =>
    a.deviceName.localeCompare(b.deviceName),
  );
  return (
    <SwipeAway
      testID={`favourite-${favourite.shareCode}`}
      onSwiped={removal.run}>
      <ListCard
        title={title}
        detail={`Code ${spacedShareCode(favourite.shareCode)}`}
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
            device={device}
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
        {error ? (
          <AppText color="error">{messageOf(error)}</AppText>
        ) : (
          devices === undefined && (
            <AppText color="secondaryText">Getting weights…</AppText>
          )
        )}
      </ListCard>
    </SwipeAway>
  );
};

export default FavouriteCard;
