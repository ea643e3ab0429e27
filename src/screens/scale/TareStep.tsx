import type {ReactElement} from 'react';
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
  const tare = async (): Promise<void> => {
    if (
      await run(signal =>
        tareTank(farm, {equipmentId: equipment.id, tankIndex, signal}),
      )
    ) {
      onDone();
    }
  };
  return (
    <StepPage
      title="Tare"
      step={{at: tankIndex + 1, of: tankCount}}
      question={
        equipment.tankCount === 1
          ? 'Is the tank empty?'
          : `Is ${equipment.tankLabels[tankIndex]} empty?`
      }
      hint={
        hasZero
          ? 'It already has a zero. Skip to keep it.'
          : 'Taring makes what it weighs now its zero.'
      }
      onClose={onClose}
      onBack={onBack}
      onNext={onDone}
      nextLabel="Skip">
      <LiveReadings waiting={waiting} />
      {waiting ? (
        <ActionButton
          key="cancel"
          kind="outline"
          label="Stop waiting"
          onPress={cancel}
        />
      ) : (
        <ActionButton
          key="tare"
          icon="numeric-0-circle"
          label="Yes, tare it"
          onPress={tare}
        />
      )}
    </StepPage>
  );
};

export default TareStep;
