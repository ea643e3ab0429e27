import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {Settings} from '../core/records/types';
import type {Account, AccountState} from '../tasks/account/Account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount is only for components inside App.');
  }
  return account;
}

export function useAccountState<Part>(
  select: (state: AccountState) => Part,
): Part {
  return useStore(useAccount().store, select);
}

/** The settings record, which also serves wherever `Units` are asked for. */
export const useSettings = (): Settings =>
  useAccountState(state => state.settings);
