import {useEffect, useState} from 'react';
import {useFarm} from '../../contexts';
import type {LatLon} from '../../core/coverage/FixFilter';
import {findPin} from '../../tasks/findPin';

/** Enough to tell one field from the next. */
const ACCURACY_M = 200;
/** After this the operator is reading the list, and it must not move under their thumb. */
const PROMPT_MS = 2000;

/** Where the phone is, looked for once, and whether that came promptly. */
export function useHere(wanted: boolean): (LatLon & {prompt: boolean}) | null {
  const {devices} = useFarm();
  const [here, setHere] = useState<ReturnType<typeof useHere>>(null);
  useEffect(() => {
    if (wanted) {
      const untilMs = devices.clock.monotonicMs() + PROMPT_MS;
      return findPin(
        devices,
        fix =>
          typeof fix === 'object' &&
          setHere({...fix, prompt: devices.clock.monotonicMs() <= untilMs}),
        ACCURACY_M,
      );
    }
  }, [devices, wanted]);
  return here;
}
