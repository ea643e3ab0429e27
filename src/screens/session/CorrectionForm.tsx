import {useState, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import FormPage from '../../components/FormPage';
import Labelled from '../../components/Labelled';
import NumberField from '../../components/NumberField';
import {optionsByName} from '../../components/options';
import Picker from '../../components/Picker';
import {useFarm} from '../../contexts';
import {overdrawsOf, type Overdraw} from '../../core/loads/overdraws';
import {NO_FIELD, type Field} from '../../core/records/types';
import {NO_FIELD_NAME} from '../../core/reports/report';
import {saveCorrections} from '../../database/sessions';
import {replanned} from '../../tasks/recording/replanned';
import OverdrawDialog from '../loads/OverdrawDialog';
import TankCorrection, {type TankChoices} from './TankCorrection';
import {useCorrection} from './useCorrection';
import type {LoadedSession} from './useSessionRecords';

interface Props extends LoadedSession {
  choices: TankChoices & {fields: Field[]};
}

interface Question {
  overdraws: Overdraw[];
  answer: (agreed: boolean) => void;
}

const CorrectionForm = ({choices, ...loaded}: Props): ReactElement => {
  const {records, neighbours, names} = loaded;
  const {database} = useFarm();
  const correction = useCorrection(loaded, choices.lots);
  const {opened, draft, form} = correction;
  const [question, setQuestion] = useState<Question | null>(null);

  const save = async (): Promise<false | void> => {
    const [edited, ...followers] = correction.check() ?? [];
    if (!edited) {
      return false;
    }
    const overdraws = overdrawsOf(choices.lots, edited.loads, records.loads);
    if (overdraws.length > 0) {
      const agreed = await new Promise(answer =>
        setQuestion({overdraws, answer}),
      );
      setQuestion(null);
      if (!agreed) {
        throw new Error('Not saved yet. Change the lot or the amount.');
      }
    }
    return saveCorrections(
      database,
      [await replanned(database, opened, edited), ...followers],
      [opened, ...neighbours.before, ...neighbours.after],
    );
  };
  return (
    <FormPage title="Correct session" dirty={correction.dirty} onSave={save}>
      <AppText color="secondaryText">
        The measured values are kept, and reports mark it as corrected.
      </AppText>
      <Labelled label="Field">
        <Picker
          label="Field"
          prompt={names.fieldName}
          options={optionsByName([
            ...(draft.session.delivery
              ? [{id: NO_FIELD, name: NO_FIELD_NAME}]
              : []),
            ...choices.fields,
          ])}
          value={draft.session.fieldId}
          onChange={correction.setField}
        />
      </Labelled>
      {!draft.session.delivery && (
        <NumberField
          label="Area covered"
          hint="Leave it empty to go by the measured area."
          {...form.field('area')}
        />
      )}
      {draft.tanks.map(({id, tankIndex}) => (
        <TankCorrection
          key={id}
          tankIndex={tankIndex}
          correction={correction}
          names={names}
          savedLoads={records.loads}
          choices={choices}
        />
      ))}
      {question && (
        <OverdrawDialog
          overdraws={question.overdraws}
          onConfirm={() => question.answer(true)}
          onCancel={() => question.answer(false)}
        />
      )}
    </FormPage>
  );
};

export default CorrectionForm;
