import type {ReactElement} from 'react';
import type {ScreenProps} from '../routes';
import SetupGate from './SetupGate';
import TareFlow from './TareFlow';

const TareScale = ({
  navigation,
  route,
}: ScreenProps<'TareScale'>): ReactElement => (
  <SetupGate linked title="Tare" equipmentId={route.params.equipmentId}>
    {equipment => (
      <TareFlow
        equipment={equipment}
        onClose={navigation.goBack}
        onCalibrate={() => navigation.replace('CalibrateScale', route.params)}
      />
    )}
  </SetupGate>
);

export default TareScale;
