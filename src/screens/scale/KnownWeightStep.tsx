import type {ReactElement} from 'react';
import NumberField from '../../components/NumberField';
import StepPage from '../../components/StepPage';
import {useForm} from '../../components/useForm';
import {useFarm, useSettings} from '../../contexts';
import {numberInput} from '../../core/forms';
import type {Equipment} from '../../core/records/types';
import {formatIn, plainWeightUnit} from '../../core/units';
import {calibrateTank} from '../../tasks/scale/scaleSetup';
import LiveReadings from './LiveReadings';
import {useSettling} from './useSettling';

interface Props {
  equipment: Equipment;
  tankIndex: number;
  onBack: () => void;
  /** Is told what changed, in words. */
  onDone: (result: string) => void;
}

const KNOWN_KG = {min: 1, max: 100_000};

const KnownWeightStep = ({
  equipment,
  tankIndex,
  onBack,
  onDone,
}: Props): ReactElement => {
  const farm = useFarm();
  const unit = plainWeightUnit(useSettings());
  const form = useForm({knownKg: numberInput(KNOWN_KG, unit)});
  const {waiting, run, cancel} = useSettling();
  const calibrate = form.submit(async ({knownKg}) => {
    const done = await run(signal =>
      calibrateTank(
        farm,
        {equipmentId: equipment.id, tankIndex, signal},
        knownKg,
        unit,
      ),
    );
    if (done) {
      onDone(
        `It read ${formatIn(done.formerKg, unit).text}, and now reads ${formatIn(knownKg, unit).text}.`,
      );
    }
  });
  return (
    <StepPage
      title="Calibrate"
      question={`How much is in ${equipment.tankLabels[tankIndex]}?`}
      hint="Go by a scale ticket or bag count. The fuller, the better."
      onBack={onBack}
      onNext={calibrate}
      nextLabel="Calibrate"
      nextIcon="check"
      nextDisabled={waiting}>
      <NumberField
        label="Known weight"
        editable={!waiting}
        {...form.field('knownKg')}
      />
      <LiveReadings onStopWaiting={waiting ? cancel : undefined} />
    </StepPage>
  );
};

export default KnownWeightStep;
