import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import Segmented from '../../components/Segmented';
import {useFarm, useSettings, useStored} from '../../contexts';
import type {LatLon} from '../../core/coverage/FixFilter';
import type {
  Equipment,
  Field,
  Product,
  ProductKind,
} from '../../core/records/types';
import {fieldChoices, type FieldJob} from '../../core/session/fieldChoice';
import type {SessionRecords} from '../../core/session/records';
import {lastSessionOf} from '../../database/sessions';
import ChoiceStep from './ChoiceStep';
import {equipmentStep, fieldStep, tankSteps} from './steps';
import {useHere} from './useHere';

const TITLES = {field: 'Next field', product: 'Change product'};
const KEEPING = [
  {value: true, label: 'Same products'},
  {value: false, label: 'Other products'},
];

interface Props {
  equipment: Equipment[];
  fields: Field[];
  products: Product[];
  jobs: Record<ProductKind, Map<string, FieldJob>>;
  workedAt: Map<string, LatLon>;
  /** The saved session that this one carries on from, and the one thing to ask anew. */
  after: (SessionRecords & {change: keyof typeof TITLES}) | null;
  onStarted: () => void;
}

/** One question a page. A tap answers it and moves on, and the last answer opens the session. */
const SetupFlow = ({
  equipment,
  fields,
  products,
  jobs,
  workedAt,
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
  const [keeping, setKeeping] = useState(true);
  const mayKeep =
    after?.change === 'field' && lastTanks.length === tanks.length;
  const keepsProducts = mayKeep && keeping;
  const here = useHere(
    fields.length > 1 &&
      (workedAt.size > 0 || fields.some(({lat}) => lat !== null)),
  );
  const kind = machine?.type === 'spreader' ? 'fertilizer' : 'seed';
  const choices = fieldChoices(fields, jobs[kind], workedAt, here);
  const delivery = machine?.type === 'tender';
  const steps = [
    ...(!after && equipment.length !== 1
      ? [equipmentStep(equipment, equipmentId)]
      : []),
    ...(after?.change === 'product'
      ? []
      : [
          fieldStep(choices, units, {
            delivery,
            savedId: after?.session.fieldId,
            nearestFirst: !!here?.prompt,
          }),
        ]),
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
        (tank, index) =>
          (!keepsProducts && all[tank.key]) || lastTanks[index].productId,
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
      header={
        mayKeep &&
        key === 'field' && (
          <Segmented
            label="Products"
            options={KEEPING}
            value={keeping}
            onChange={setKeeping}
          />
        )
      }
      last={lastStep}
      onChoose={choose}
      onBack={at ? () => setStepIndex(at - 1) : navigation.goBack}
      onClose={navigation.goBack}
    />
  );
};

export default SetupFlow;
