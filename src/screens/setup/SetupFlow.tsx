import {useState, type ReactElement} from 'react';
import Choice from '../../components/Choice';
import {useFarm, useSettings, useStored} from '../../contexts';
import type {Equipment, Product} from '../../core/records/types';
import type {FieldWork} from '../../core/session/fieldChoice';
import type {SessionRecords} from '../../core/session/records';
import {lastSessionOf} from '../../database/sessions';
import ChoiceStep from './ChoiceStep';
import {equipmentStep, tankSteps} from './steps';
import {useFieldStep} from './useFieldStep';

const TITLES = {field: 'Next field', product: 'Change product'};
const KEEPING = [
  {value: true, label: 'Same products'},
  {value: false, label: 'Other products'},
];

export interface Setup extends FieldWork {
  equipment: Equipment[];
  products: Product[];
  /** The saved session that this one carries on from, and the one thing to ask anew. */
  after?: SessionRecords & {change: keyof typeof TITLES};
}

/** One question a page. A tap answers it and moves on, and the last answer opens the session. */
const SetupFlow = (setup: Setup & {onStarted: () => void}): ReactElement => {
  const {equipment, products, after} = setup;
  const units = useSettings();
  const {recorder, scale} = useFarm();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<Partial<Record<string, string>>>({});
  const [keeping, setKeeping] = useState(true);
  const equipmentId =
    answers.equipment ??
    after?.session.equipmentId ??
    scale.store.getState().equipment?.id;
  const machine = equipment.find(({id}) => id === equipmentId) ?? equipment[0];
  const last = useStored(['lastSession', machine?.id], ['sessions'], database =>
    lastSessionOf(database, machine?.id ?? ''),
  ).data;

  const lastTanks = (after ?? last)?.tanks ?? [];
  const tanks = machine
    ? tankSteps(machine, products, units, lastTanks, answers.tank0)
    : [];
  const mayKeep =
    after?.change === 'field' && lastTanks.length === tanks.length;
  const keepsProducts = mayKeep && keeping;
  const field = useFieldStep(
    setup,
    machine?.type === 'spreader' ? 'fertilizer' : 'seed',
    machine?.type === 'tender',
    after?.session.fieldId,
  );
  const steps = [
    !after && equipment.length !== 1
      ? equipmentStep(equipment, equipmentId)
      : [],
    after?.change === 'product' ? [] : field,
    keepsProducts ? [] : tanks,
  ].flat();
  const at = Math.min(stepIndex, steps.length - 1);
  const {key, ...step} = steps[at];

  const choose = async (id: string): Promise<void> => {
    // Products chosen for one machine are no answer for another.
    const kept = key === 'equipment' ? {field: answers.field} : answers;
    const all: typeof answers = {...kept, [key]: id};
    setAnswers(all);
    if (at < steps.length - 1) {
      return setStepIndex(at + 1);
    }
    await recorder.begin({
      equipmentId: machine.id,
      fieldId: all.field ?? after?.session.fieldId ?? '',
      productIds: tanks.map(
        (tank, index) =>
          (!keepsProducts && all[tank.key]) || lastTanks[index].productId,
      ),
      carryOver: !!after,
    });
    setup.onStarted();
  };
  return (
    <ChoiceStep
      key={key}
      {...step}
      title={after ? TITLES[after.change] : 'Start a field'}
      step={steps.length > 1 ? {at: at + 1, of: steps.length} : undefined}
      selectedId={answers[key] ?? step.selectedId}
      header={
        mayKeep &&
        key === 'field' && (
          <Choice
            bare
            label="Products"
            options={KEEPING}
            value={keeping}
            onChange={setKeeping}
          />
        )
      }
      onChoose={choose}
      onBack={at ? () => setStepIndex(at - 1) : undefined}
    />
  );
};

export default SetupFlow;
