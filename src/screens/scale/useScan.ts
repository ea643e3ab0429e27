import {useEffect, useState} from 'react';
import {useFarm} from '../../contexts';
import {messageOf} from '../../core/forms';
import {NearbyScales} from '../../core/live/nearby';
import type {BluetoothStatus, NearbyScale} from '../../core/ports/bluetooth';

const LIST_EVERY_MS = 500;

interface Scan {
  status: BluetoothStatus;
  scales: NearbyScale[];
  failure: string | null;
  retry(): void;
}

/** Scans while the component is mounted and Bluetooth is ready. */
export function useScan(): Scan {
  const {bluetooth, clock} = useFarm().devices;
  const [status, setStatus] = useState<BluetoothStatus>('unknown');
  const [scales, setScales] = useState<NearbyScale[]>([]);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(
    () =>
      bluetooth.watchStatus(next => {
        setStatus(next);
        setFailure(null);
      }),
    [bluetooth],
  );

  const scanning = status === 'ready' && failure === null;
  useEffect(() => {
    if (!scanning) {
      return;
    }
    const nearby = new NearbyScales();
    const stopScan = bluetooth.scan(
      scale => nearby.hear(scale, clock.monotonicMs()),
      error => setFailure(messageOf(error)),
    );
    const stopListing = clock.every(LIST_EVERY_MS, () =>
      setScales(nearby.list(clock.monotonicMs())),
    );
    return () => {
      stopScan();
      stopListing();
      setScales([]);
    };
  }, [scanning, bluetooth, clock]);

  return {status, scales, failure, retry: () => setFailure(null)};
}
