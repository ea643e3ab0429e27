import type {ReactElement} from 'react';
import type {ScreenProps} from '../routes';
import CalibrateFlow from './CalibrateFlow';
import SetupGate from './SetupGate';

const CalibrateScale = ({
  navigation,
  route,
}: ScreenProps<'CalibrateScale'>): ReactElement => (
  <SetupGate linked title="Calibrate" equipmentId={route.params.equipmentId}>
    {equipment => (
      <CalibrateFlow
        equipment={equipment}
        onClose={navigation.goBack}
        onTare={() => navigation.replace('TareScale', route.params)}
      />
    )}
  </SetupGate>
);

export default CalibrateScale;
