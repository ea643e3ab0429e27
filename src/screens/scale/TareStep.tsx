import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import {useLive} from '../../components/live/useLive';
import StepPage from '../../components/StepPage';
import {hasZero} from '../../core/live/calibration';
import type {Equipment} from '../../core/records/types';
import AmountStep from './AmountStep';
import UndoButton from './UndoButton';
import {useAdjusting} from './useAdjusting';

interface Props {
  equipment: Equipment;
  tankIndex: number;
  tankCount: number;
  onBack: () => void;
  onClose: () => void;
  onDone: () => void;
}

const EMPTY = {kind: 'holds', kg: 0} as const;

const TareStep = ({
  equipment,
  tankIndex,
  tankCount,
  onBack,
  onClose,
  onDone,
}: Props): ReactElement => {
  // The step stays after its tare, or a double tap would go on to tare the next tank.
  const [outcome, setOutcome] = useState<string | null>(null);
  const [typing, setTyping] = useState(false);
  const {waiting, adjust, readings} = useAdjusting(
    equipment,
    tankIndex,
    setOutcome,
  );
  const zeroed = useLive(({scale}) => !!scale && hasZero(scale, tankIndex));
  const label = equipment.tankLabels[tankIndex];
  const asking = !waiting && !outcome;
  if (typing) {
    return (
      <AmountStep
        equipment={equipment}
        tankIndex={tankIndex}
        claim={EMPTY}
        onBack={() => setTyping(false)}
        onDone={words => {
          setOutcome(words);
          setTyping(false);
        }}
      />
    );
  }
  return (
    <StepPage
      title="Tare"
      step={{at: tankIndex + 1, of: tankCount}}
      question={outcome ? `${label} is tared` : `Is ${label} empty?`}
      hint={
        outcome ??
        (zeroed ? 'It already has a zero. Skip to keep it.' : undefined)
      }
      onClose={onClose}
      onBack={onBack}
      onNext={onDone}
      nextLabel={outcome ? 'Next' : 'Skip'}>
      {asking && (
        <>
          <ActionButton
            icon="numeric-0-circle"
            label="Yes, tare it"
            onPress={() => adjust(EMPTY)}
          />
          <ActionButton
            kind="outline"
            label="No, it holds this much now…"
            onPress={() => setTyping(true)}
          />
        </>
      )}
      {readings}
      {!!outcome && (
        <UndoButton
          equipment={equipment}
          tankIndex={tankIndex}
          onUndone={() => setOutcome(null)}
        />
      )}
    </StepPage>
  );
};

export default TareStep;
