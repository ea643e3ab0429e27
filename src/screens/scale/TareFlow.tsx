import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import {useLive} from '../../components/live/useLive';
import StepPage from '../../components/StepPage';
import {hasZero} from '../../core/live/calibration';
import type {Equipment} from '../../core/records/types';
import {formatCount} from '../../core/units';
import LiveReadings from './LiveReadings';
import TareStep from './TareStep';
import {useWeighedTanks} from './useWeighedTanks';

interface Props {
  equipment: Equipment;
  onClose: () => void;
  onCalibrate: () => void;
}

/** A step for each tank, and then the result. */
const TareFlow = ({equipment, onClose, onCalibrate}: Props): ReactElement => {
  const [step, setStep] = useState(0);
  const tankCount = useWeighedTanks(equipment).length;
  const untared = useLive(({scale}) =>
    equipment.tankLabels
      .filter((_, tank) => tank < tankCount && !(scale && hasZero(scale, tank)))
      .join(' and '),
  );
  const dropped = useLive(state => state.droppedFrames);

  if (step < tankCount) {
    return (
      <TareStep
        key={step}
        equipment={equipment}
        tankIndex={step}
        tankCount={tankCount}
        onClose={onClose}
        onBack={step ? () => setStep(step - 1) : onClose}
        onDone={() => setStep(step + 1)}
      />
    );
  }
  return (
    <StepPage
      title="Tare"
      question={untared ? `No zero yet for ${untared}` : 'The scale is ready'}
      hint={
        untared
          ? 'Until it is tared, its weight includes the tank itself. Amounts applied are still right.'
          : undefined
      }
      onClose={onClose}
      onBack={() => setStep(tankCount - 1)}
      onNext={onClose}
      nextLabel="Done"
      nextIcon="check">
      <LiveReadings />
      {!untared && (
        <ActionButton
          kind="outline"
          icon="scale-balance"
          label="Calibrate"
          onPress={onCalibrate}
        />
      )}
      {dropped > 0 && (
        <AppText variant="caption" centered>
          {`${formatCount(dropped, 'faulty reading')} dropped since linking`}
        </AppText>
      )}
    </StepPage>
  );
};

export default TareFlow;
