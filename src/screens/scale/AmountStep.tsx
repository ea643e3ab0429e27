import type {ReactElement} from 'react';
import NumberField from '../../components/NumberField';
import StepPage from '../../components/StepPage';
import {useForm} from '../../components/useForm';
import {useSettings} from '../../contexts';
import {numberInput} from '../../core/forms';
import type {Claim} from '../../core/live/calibration';
import type {Equipment} from '../../core/records/types';
import {formatIn, plainWeightUnit} from '../../core/units';
import {useAdjusting} from './useAdjusting';

interface Props {
  equipment: Equipment;
  tankIndex: number;
  /** Its `kg` is what is typed here. */
  claim: Claim;
  onBack: () => void;
  /** Is told what changed, in words. */
  onDone: (outcome: string) => void;
}

const TYPED_KG = {min: 0, max: 100_000};

const AmountStep = ({
  equipment,
  tankIndex,
  claim,
  onBack,
  onDone,
}: Props): ReactElement => {
  const unit = plainWeightUnit(useSettings());
  const form = useForm({kg: numberInput(TYPED_KG, unit)});
  const {waiting, adjust, readings} = useAdjusting(
    equipment,
    tankIndex,
    onDone,
  );
  const tank = equipment.tankLabels[tankIndex];
  const [question, hint, label] =
    claim.kind === 'ticket'
      ? [
          'What does the ticket say?',
          `The scale made that fill ${formatIn(claim.weighedKg, unit).text}.`,
          'Ticket weight',
        ]
      : claim.kind === 'weighs'
        ? [
            `How much is in ${tank}?`,
            'All of it, with whatever was there before the last fill.',
            'Known weight',
          ]
        : [
            `How much is in ${tank} now?`,
            'A close guess will do. It changes no amount applied.',
            'It holds',
          ];
  const zeroing = claim.kind === 'holds';
  return (
    <StepPage
      title={zeroing ? 'Tare' : 'Calibrate'}
      question={question}
      hint={hint}
      onBack={onBack}
      onNext={form.submit(({kg}) => adjust({...claim, kg}))}
      nextLabel={zeroing ? 'Set' : 'Calibrate'}
      nextIcon="check"
      nextDisabled={waiting}>
      <NumberField label={label} editable={!waiting} {...form.field('kg')} />
      {readings}
    </StepPage>
  );
};

export default AmountStep;
