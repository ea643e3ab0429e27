import type {ReactElement} from 'react';
import type {ScreenProps} from '../routes';
import ScaleChoice from './ScaleChoice';
import SetupGate from './SetupGate';

const PairScale = ({
  navigation,
  route,
}: ScreenProps<'PairScale'>): ReactElement => (
  <SetupGate title="Pair scale" equipmentId={route.params.equipmentId}>
    {equipment => (
      <ScaleChoice
        equipment={equipment}
        onBack={navigation.goBack}
        onPaired={() => navigation.replace('TareScale', route.params)}
      />
    )}
  </SetupGate>
);

export default PairScale;
