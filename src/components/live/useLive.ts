import {useFarm, useFocusedStore} from '../../contexts';
import type {LiveState} from '../../tasks/scale/liveState';

export const useLive = <Value>(select: (state: LiveState) => Value): Value =>
  useFocusedStore(useFarm().scale.store, select);
