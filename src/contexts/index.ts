export {useAccount, useAccountState, useSettings} from './AccountContext';
export {useFarm} from './FarmProvider';
export {useStored, useStoredParts} from './useStored';
export {useFocusedStore} from './useFocusedStore';
