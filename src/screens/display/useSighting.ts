import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useFarm} from '../../contexts';
import {LIVE_INTERVAL_MS} from '../../core/sync/live';
import {lookAgain, type Sighting} from '../../tasks/sharing/favourites';

/** Polls a share code while its screen is in sight, until it is no longer shared. */
export function useSighting(shareCode: string): Sighting | undefined {
  const farm = useFarm();
  const {clock, phone} = farm.devices;
  const [foreground, setForeground] = useState(true);
  const inSight = useIsFocused() && foreground;
  const {data, refetch} = useQuery<Sighting>({
    queryKey: ['live', shareCode],
    queryFn: ({client, queryKey}) =>
      lookAgain(farm, shareCode, client.getQueryData(queryKey)),
    enabled: inSight,
    // Each try must draw the card again, as its ages grow.
    structuralSharing: false,
  });
  const polling = inSight && data?.devices !== null;
  useEffect(() => phone.watchForeground(setForeground), [phone]);
  useEffect(() => {
    if (polling) {
      return clock.every(LIVE_INTERVAL_MS, () =>
        refetch({cancelRefetch: false}),
      );
    }
  }, [clock, polling, refetch]);
  return data;
}
