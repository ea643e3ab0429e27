import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import {useLive} from '../../components/live/useLive';
import StepPage from '../../components/StepPage';
import {useFarm} from '../../contexts';
import type {Equipment} from '../../core/records/types';
import {tareTank} from '../../tasks/scale/scaleSetup';
import LiveReadings from './LiveReadings';
import {useSettling} from './useSettling';

interface Props {
  equipment: Equipment;
  tankIndex: number;
  tankCount: number;
  onBack: () => void;
  onClose: () => void;
  onDone: () => void;
}

const TareStep = ({
  equipment,
  tankIndex,
  tankCount,
  onBack,
  onClose,
  onDone,
}: Props): ReactElement => {
  const farm = useFarm();
  const {waiting, run, cancel} = useSettling();
  const hasZero = useLive(({scale}) => !!scale?.tareOffsetsKg[tankIndex]);
  // The step stays after its tare, or a double tap would go on to tare the next tank.
  const [tared, setTared] = useState(false);
  const tare = async (): Promise<void> => {
    const job = {equipmentId: equipment.id, tankIndex};
    setTared(!!(await run(signal => tareTank(farm, {...job, signal}))));
  };
  const label = equipment.tankLabels[tankIndex];
  const askingHint = hasZero
    ? 'It already has a zero. Skip to keep it.'
    : 'Until it is tared, it reads its own weight too.';
  return (
    <StepPage
      title="Tare"
      step={{at: tankIndex + 1, of: tankCount}}
      question={tared ? `${label} is tared` : `Is ${label} empty?`}
      hint={tared ? 'Its new zero is saved.' : askingHint}
      onClose={onClose}
      onBack={onBack}
      onNext={onDone}
      nextLabel={tared ? 'Next' : 'Skip'}>
      <LiveReadings onStopWaiting={waiting ? cancel : undefined} />
      {!waiting && !tared && (
        <ActionButton
          icon="numeric-0-circle"
          label="Yes, tare it"
          onPress={tare}
        />
      )}
    </StepPage>
  );
};

export default TareStep;
