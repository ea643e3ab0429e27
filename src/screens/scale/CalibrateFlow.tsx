import {useState, type ReactElement} from 'react';
import ChoiceCard from '../../components/ChoiceCard';
import StepPage from '../../components/StepPage';
import type {Equipment} from '../../core/records/types';
import KnownWeightStep from './KnownWeightStep';
import LiveReadings from './LiveReadings';
import {useWeighedTanks} from './useWeighedTanks';

interface Props {
  equipment: Equipment;
  onClose: () => void;
}

/** Which tank, if there are two; then its known weight; then the result. */
const CalibrateFlow = ({equipment, onClose}: Props): ReactElement => {
  const labels = useWeighedTanks(equipment);
  const [chosen, setChosen] = useState<number | null>(null);
  const [result, setResult] = useState<string | null>(null);
  const asksTank = labels.length > 1;
  const tankIndex = asksTank ? chosen : 0;

  if (tankIndex === null) {
    return (
      <StepPage
        title="Calibrate"
        question="Which tank holds a known weight?"
        hint="Tare it empty first, then load a weighed amount."
        onBack={onClose}>
        {labels.map((label, index) => (
          <ChoiceCard
            key={index}
            title={label}
            selected={false}
            onPress={() => setChosen(index)}
          />
        ))}
      </StepPage>
    );
  }
  if (result === null) {
    return (
      <KnownWeightStep
        equipment={equipment}
        tankIndex={tankIndex}
        onBack={asksTank ? () => setChosen(null) : onClose}
        onDone={setResult}
      />
    );
  }
  return (
    <StepPage
      title="Calibrate"
      question={`${labels[tankIndex]} is calibrated`}
      hint={result}
      onBack={() => {
        setResult(null);
        setChosen(null);
      }}
      onNext={onClose}
      nextLabel="Done"
      nextIcon="check">
      <LiveReadings />
    </StepPage>
  );
};

export default CalibrateFlow;
