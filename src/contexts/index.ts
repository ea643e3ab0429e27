export {useAccount, useAccountState, useSettings} from './AccountContext';
export {useFarm} from './FarmProvider';
export {useStored} from './useStored';
export {useFocusedStore} from './useFocusedStore';
