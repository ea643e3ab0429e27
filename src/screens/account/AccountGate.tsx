import type {ReactElement, ReactNode} from 'react';
import DialogHost from '../../components/DialogHost';
import Page from '../../components/Page';
import {useAccountState} from '../../contexts';
import FarmProvider from '../../contexts/FarmProvider';
import OpenFailure from './OpenFailure';
import SignInScreen from './SignInScreen';

/** Shows its children once an account's records are open. */
const AccountGate = ({children}: {children: ReactNode}): ReactElement => {
  const {phase, farm, problem} = useAccountState(state => state);
  return farm ? (
    <FarmProvider key={farm.userId} farm={farm}>
      <DialogHost>{children}</DialogHost>
    </FarmProvider>
  ) : (
    <DialogHost>
      {phase === 'starting' && <Page pending={{error: null, refetch() {}}} />}
      {phase === 'signedOut' && <SignInScreen />}
      {phase === 'failed' && <OpenFailure problem={problem!} />}
    </DialogHost>
  );
};

export default AccountGate;
