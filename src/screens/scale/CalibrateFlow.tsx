import {useState, type ReactElement} from 'react';
import ListCard from '../../components/ListCard';
import StepPage from '../../components/StepPage';
import type {Claim} from '../../core/live/calibration';
import type {Equipment} from '../../core/records/types';
import AmountStep from './AmountStep';
import CalibrateBasis from './CalibrateBasis';
import LiveReadings from './LiveReadings';
import UndoButton from './UndoButton';
import {useWeighedTanks} from './useWeighedTanks';

interface Props {
  equipment: Equipment;
  onClose: () => void;
  onTare: () => void;
}

/** Which tank, if there are two; what is known of it; how much; and then the result. */
const CalibrateFlow = ({equipment, onClose, onTare}: Props): ReactElement => {
  const labels = useWeighedTanks(equipment);
  const [chosen, setChosen] = useState<number | null>(null);
  const [claim, setClaim] = useState<Claim | null>(null);
  const [result, setResult] = useState<string | null>(null);
  const asksTank = labels.length > 1;
  const tankIndex = asksTank ? chosen : 0;

  if (tankIndex === null) {
    return (
      <StepPage title="Calibrate" question="Which tank?" onBack={onClose}>
        {labels.map((label, index) => (
          <ListCard
            key={index}
            title={label}
            onPress={() => setChosen(index)}
          />
        ))}
      </StepPage>
    );
  }
  if (claim === null) {
    return (
      <CalibrateBasis
        equipment={equipment}
        tankIndex={tankIndex}
        onBack={asksTank ? () => setChosen(null) : onClose}
        onTare={onTare}
        onChoose={setClaim}
      />
    );
  }
  if (result === null) {
    return (
      <AmountStep
        equipment={equipment}
        tankIndex={tankIndex}
        claim={claim}
        onBack={() => setClaim(null)}
        onDone={setResult}
      />
    );
  }
  const startAgain = (): void => {
    setResult(null);
    setClaim(null);
    setChosen(null);
  };
  return (
    <StepPage
      title="Calibrate"
      question={`${labels[tankIndex]} is calibrated`}
      hint={result}
      onBack={startAgain}
      onNext={onClose}
      nextLabel="Done"
      nextIcon="check">
      <LiveReadings />
      <UndoButton
        equipment={equipment}
        tankIndex={tankIndex}
        onUndone={startAgain}
      />
    </StepPage>
  );
};

export default CalibrateFlow;
