import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useReducer, useState} from 'react';
import {useFarm} from '../../contexts';
import {LIVE_INTERVAL_MS, type LiveDevice} from '../../core/sync/live';
import {fetchLive} from '../../tasks/sharing/favourites';

interface Watched {
  /** Undefined before the first answer; null once the code is no longer shared. */
  devices: LiveDevice[] | null | undefined;
  error: unknown;
}

/** Polls a share code while its screen is in sight. Ages go on growing between answers. */
export function useLiveDevices(shareCode: string): Watched {
  const farm = useFarm();
  const {clock, phone} = farm.devices;
  const [foreground, setForeground] = useState(true);
  const inSight = useIsFocused() && foreground;
  const [, showAges] = useReducer((ticks: number) => ticks + 1, 0);
  const {data, error, refetch} = useQuery({
    queryKey: ['live', shareCode],
    queryFn: async () => ({
      devices: await fetchLive(farm, shareCode),
      atMs: clock.monotonicMs(),
    }),
    enabled: inSight,
    // The next poll is the retry.
    retry: false,
  });
  const polling = inSight && data?.devices !== null;

  useEffect(() => phone.watchForeground(setForeground), [phone]);
  useEffect(() => {
    if (polling) {
      return clock.every(LIVE_INTERVAL_MS, () => {
        showAges();
        void refetch({cancelRefetch: false});
      });
    }
  }, [clock, polling, refetch]);

  // A query with no data drops its error at each new try, which would make the card blink.
  const [lastError, setLastError] = useState<unknown>(null);
  if (error && error !== lastError) {
    setLastError(error);
  }

  return {
    error: data ? error : lastError,
    devices:
      data?.devices &&
      data.devices.map(device => ({
        ...device,
        ageMs: device.ageMs + clock.monotonicMs() - data.atMs,
      })),
  };
}
