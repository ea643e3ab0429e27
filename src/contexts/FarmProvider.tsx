import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type {Farm} from '../tasks/openFarm';
import {refreshOnCommit} from './refreshOnCommit';

const FarmContext = createContext<Farm | null>(null);

export function useFarm(): Farm {
  const farm = useContext(FarmContext);
  if (!farm) {
    throw new Error('useFarm is only for screens behind the sign-in.');
  }
  return farm;
}

interface Props {
  farm: Farm;
  children: ReactNode;
}

/** Each farm gets a query cache of its own, so that one account never sees another's rows. */
const FarmProvider = ({farm, children}: Props): ReactElement => {
  const [queries] = useState(
    () =>
      new QueryClient({
        // Being offline must not pause a read, and a screen must not open on rows cached earlier.
        defaultOptions: {queries: {networkMode: 'always', gcTime: 0}},
      }),
  );
  useEffect(() => refreshOnCommit(farm.database, queries), [farm, queries]);
  return (
    <FarmContext.Provider value={farm}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </FarmContext.Provider>
  );
};

export default FarmProvider;
