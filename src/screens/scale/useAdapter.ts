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

interface Heard {
  /** Null unless weights are coming now. */
  line: {format: string; scales: Shown[]} | null;
  trouble: string | null;
}

/** Listens to an adapter that is not paired yet. */
export function useAdapter({kind, id}: Address): Heard {
  const {bluetooth, clock} = useFarm().devices;
  const [heard, setHeard] = useState<Heard>({line: null, trouble: null});
  useEffect(() => {
    const reader = new IndicatorReader();
    let line: Heard['line'] = null;
    let linkTrouble: string | null = NO_ANSWER;
    let goodAtMs = clock.monotonicMs();
    const stopLink = bluetooth.link(
      {kind, id},
      {
        onConnected: () => {
          // A silent link is remade now and then, which must not hide that it is silent.
          goodAtMs =
            clock.monotonicMs() - goodAtMs < PATIENCE_MS
              ? clock.monotonicMs()
              : goodAtMs;
          linkTrouble = null;
        },
        onDisconnected: () => (linkTrouble = NO_ANSWER),
        onRefused: () => ([linkTrouble, goodAtMs] = [NO_ADAPTER, -Infinity]),
        onBytes: bytes => {
          const {length} = reader.accept(bytes, clock.monotonicMs());
          const scales = reader.display?.scales;
          if (length && scales?.every(shown => shown !== null)) {
            line = {format: reader.state.format!, scales};
            goodAtMs = clock.monotonicMs();
          }
        },
      },
    );
    const stopLooking = clock.every(LOOK_EVERY_MS, () =>
      setHeard(
        clock.monotonicMs() - goodAtMs < PATIENCE_MS
          ? {line, trouble: null}
          : {line: null, trouble: linkTrouble ?? reader.trouble},
      ),
    );
    return () => {
      stopLink();
      stopLooking();
    };
  }, [bluetooth, clock, kind, id]);
  return heard;
}
