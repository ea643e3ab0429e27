import type {ReactElement} from 'react';
import NumberField from '../../components/NumberField';
import StepPage from '../../components/StepPage';
import {useForm} from '../../components/useForm';
import {useSettings} from '../../contexts';
import {numberInput} from '../../core/forms';
import {TABLES} from '../../core/records/tables';
import {bushelOfCrop} from '../../core/reports/fieldTotals';
import {formatTyped, plainWeightUnit, STANDARD_BUSHELS} from '../../core/units';
import type {StepFrame} from './stepFrame';

interface Props {
  frame: StepFrame;
  text: string;
  crop: string;
  onAnswer: (bushelWeightKg: number) => void;
}

const {min, max} = TABLES.products.bushelWeightKg;

const BushelStep = ({frame, text, crop, onAnswer}: Props): ReactElement => {
  const unit = plainWeightUnit(useSettings());
  const form = useForm({
    kg: numberInput({min, max}, unit, bushelOfCrop(crop, []).bushelWeightKg),
  });
  return (
    <StepPage
      {...frame}
      question={text}
      onNext={form.submit(({kg}) => onAnswer(kg))}>
      <NumberField
        label="Bushel weight"
        hint={STANDARD_BUSHELS.map(
          each => `${each.crop} ${formatTyped(each.kg, unit).number}`,
        ).join(' · ')}
        {...form.field('kg')}
      />
    </StepPage>
  );
};

export default BushelStep;
