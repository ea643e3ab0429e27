import {useEffect, useState} from 'react';
import {useFarm} from '../../contexts';
import type {Shown} from '../../core/indicators/formats';
import {IndicatorReader} from '../../core/indicators/IndicatorReader';
import type {Address} from '../../core/ports/bluetooth';

const LOOK_EVERY_MS = 250;
const PATIENCE_MS = 6000;
const NO_ADAPTER = 'This device is not a serial adapter that the app knows.';
const NO_ANSWER =
  'It does not answer. Check its power, and that no other phone is connected to it.';

/** The line while weights are coming, and otherwise why they are not. */
interface Heard {
  line?: {format: string; scales: Shown[]};
  trouble?: string;
}

/** Listens to an adapter that is not paired yet. */
export function useAdapter(adapter: Address): Heard {
  const {bluetooth, clock} = useFarm().devices;
  const [heard, setHeard] = useState<Heard>({});
  useEffect(() => {
    const reader = new IndicatorReader();
    let line: Heard['line'];
    let linkTrouble: string | null = NO_ANSWER;
    let quietMs = 0;
    const stopLink = bluetooth.link(adapter, {
      onConnected: () => {
        // A silent link is remade now and then, which must not hide that it is silent.
        quietMs = quietMs < PATIENCE_MS ? 0 : quietMs;
        linkTrouble = null;
      },
      onDisconnected: () => (linkTrouble = NO_ANSWER),
      onRefused: () => ([linkTrouble, quietMs] = [NO_ADAPTER, Infinity]),
      onBytes: bytes => {
        const {length} = reader.accept(bytes, clock.monotonicMs());
        const scales = reader.display?.scales;
        if (length && scales?.every(shown => shown !== null)) {
          [line, quietMs] = [{format: reader.format!, scales}, 0];
        }
      },
    });
    const stopLooking = clock.every(LOOK_EVERY_MS, () => {
      quietMs += LOOK_EVERY_MS;
      const trouble = linkTrouble ?? reader.trouble;
      setHeard(quietMs < PATIENCE_MS ? {line} : {trouble});
    });
    return () => {
      stopLink();
      stopLooking();
    };
  }, [bluetooth, clock, adapter]);
  return heard;
}
