import {useState, type ReactElement} from 'react';
import {useFarm} from '../../contexts';
import type {NearbyScale} from '../../core/ports/bluetooth';
import {pairScale} from '../../tasks/scale/pairing';
import type {ScreenProps} from '../routes';
import IndicatorCheck from './IndicatorCheck';
import ScaleChoice from './ScaleChoice';
import SetupGate from './SetupGate';

const PairScale = ({
  navigation,
  route,
}: ScreenProps<'PairScale'>): ReactElement => {
  const farm = useFarm();
  const [adapter, setAdapter] = useState<NearbyScale | null>(null);
  const {equipmentId} = route.params;
  const goOn = (found: boolean): void =>
    found ? navigation.goBack() : navigation.replace('TareScale', route.params);
  const choose = async (device: NearbyScale): Promise<void> => {
    if (device.kind !== 'scale') {
      return setAdapter(device);
    }
    await pairScale(farm, equipmentId, device);
    goOn(false);
  };
  return (
    <SetupGate title="Pair scale" equipmentId={equipmentId}>
      {equipment =>
        adapter ? (
          <IndicatorCheck
            equipment={equipment}
            adapter={adapter}
            onBack={() => setAdapter(null)}
            onPaired={goOn}
          />
        ) : (
          <ScaleChoice
            equipment={equipment}
            onBack={navigation.goBack}
            onChoose={choose}
          />
        )
      }
    </SetupGate>
  );
};

export default PairScale;
