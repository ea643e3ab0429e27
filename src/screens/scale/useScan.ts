import {useEffect, useState} from 'react';
import {useFarm} from '../../contexts';
import {NearbyScales} from '../../core/live/nearby';
import type {BluetoothStatus, NearbyScale} from '../../core/ports/bluetooth';

const LIST_EVERY_MS = 500;

interface Scan {
  status: BluetoothStatus;
  scales: NearbyScale[];
  failure: string | null;
  retry(): void;
}

/** Scans while it is `wanted` and Bluetooth is ready. */
export function useScan(wanted: boolean): Scan {
  const {bluetooth, clock} = useFarm().devices;
  const [status, setStatus] = useState<BluetoothStatus>('unknown');
  const [scales, setScales] = useState<NearbyScale[]>([]);
  const [failure, setFailure] = useState<string | null>(null);
  useEffect(() => bluetooth.watchStatus(setStatus), [bluetooth]);

  const scanning = wanted && status === 'ready' && failure === null;
  useEffect(() => {
    if (scanning) {
      const nearby = new NearbyScales();
      const stopScan = bluetooth.scan(
        scale => nearby.hear(scale, clock.monotonicMs()),
        error => setFailure(error.message),
      );
      const stopListing = clock.every(LIST_EVERY_MS, () =>
        setScales(nearby.list(clock.monotonicMs())),
      );
      return () => {
        stopScan();
        stopListing();
        setScales([]);
      };
    }
  }, [scanning, bluetooth, clock]);
  return {status, scales, failure, retry: () => setFailure(null)};
}
