import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useFarm, useSettings, useStored} from '../../contexts';
import type {Equipment, Field, Product} from '../../core/records/types';
import type {SessionRecords} from '../../core/session/opening';
import {lastSessionOf} from '../../database/sessions';
import ChoiceStep from './ChoiceStep';
import {equipmentStep, fieldStep, tankSteps} from './steps';

const TITLES = {field: 'Next field', product: 'Change product'};

interface Props {
  equipment: Equipment[];
  fields: Field[];
  products: Product[];
  /** The saved session that this one carries on from, and the one thing to ask anew. */
  after: (SessionRecords & {change: keyof typeof TITLES}) | null;
  onStarted: () => void;
}

/** One question a page. A tap answers it and moves on, and the last answer opens the session. */
const SetupFlow = ({
  equipment,
  fields,
  products,
  after,
  onStarted,
}: Props): ReactElement => {
  const navigation = useNavigation();
  const units = useSettings();
  const {recorder, scale} = useFarm();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<Record<string, string | undefined>>(
    {},
  );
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
  const keepsProducts =
    after?.change === 'field' && lastTanks.length === tanks.length;
  const delivery = machine?.type === 'tender';
  const steps = [
    ...(!after && equipment.length !== 1
      ? [equipmentStep(equipment, equipmentId)]
      : []),
    ...(after?.change === 'product'
      ? []
      : [fieldStep(fields, units, delivery, after?.session.fieldId)]),
    ...(keepsProducts ? [] : tanks),
  ];
  const at = Math.min(stepIndex, steps.length - 1);
  const {key, suggestedId, add, ...step} = steps[at];
  const lastStep = at === steps.length - 1;

  const choose = async (id: string): Promise<void> => {
    // Products chosen for one machine are no answer for another.
    const kept = key === 'equipment' ? {field: answers.field} : answers;
    const all: typeof answers = {...kept, [key]: id};
    setAnswers(all);
    if (!lastStep) {
      setStepIndex(at + 1);
      return;
    }
    await recorder.begin({
      equipmentId: machine.id,
      fieldId: all.field ?? after?.session.fieldId ?? '',
      productIds: tanks.map(
        (tank, index) => all[tank.key] ?? lastTanks[index].productId,
      ),
      carryOver: after !== null,
    });
    onStarted();
  };
  return (
    <ChoiceStep
      key={key}
      {...step}
      title={after ? TITLES[after.change] : 'Start a field'}
      step={steps.length > 1 ? {at: at + 1, of: steps.length} : undefined}
      selectedId={answers[key] ?? suggestedId}
      add={{
        label: add.label,
        onPress: () => navigation.navigate(add.route, {}),
      }}
      last={lastStep}
      onChoose={choose}
      onBack={at ? () => setStepIndex(at - 1) : navigation.goBack}
      onClose={navigation.goBack}
    />
  );
};

export default SetupFlow;
