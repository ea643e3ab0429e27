import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useFarm, useSettings, useStored} from '../../contexts';
import type {Equipment, Field, Product} from '../../core/records/types';
import type {SessionRecords} from '../../core/session/opening';
import {formatArea, formatCount, formatRate} from '../../core/units';
import {lastSessionOf} from '../../database/sessions';
import ChoiceStep from './ChoiceStep';

interface Props {
  equipment: Equipment[];
  fields: Field[];
  products: Product[];
  /** The saved session that this one carries on from, and the one thing to ask anew. */
  after: (SessionRecords & {change: 'field' | 'product'}) | null;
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
    () => ({
      equipment:
        after?.session.equipmentId ?? scale.store.getState().equipment?.id,
      field: after?.change === 'product' ? after.session.fieldId : undefined,
      ...Object.fromEntries(
        (after?.tanks ?? []).map(tank => [
          `tank${tank.tankIndex}`,
          tank.productId,
        ]),
      ),
    }),
  );
  const machine =
    equipment.find(({id}) => id === answers.equipment) ?? equipment[0];
  const last = useStored(['lastSession', machine?.id], ['sessions'], database =>
    lastSessionOf(database, machine?.id ?? ''),
  ).data;

  const tankSteps = (machine?.tankLabels ?? [])
    .slice(0, machine?.tankCount)
    .map((label, tank, labels) => ({
      key: `tank${tank}`,
      question: labels.length > 1 ? `What goes in ${label}?` : 'Which product?',
      suggestedId:
        last?.tanks[tank]?.productId ??
        answers.tank0 ??
        (products.length === 1 ? products[0].id : undefined),
      add: {
        label: 'Add a product',
        onPress: () => navigation.navigate('ProductEdit', {}),
      },
      choices: products.map(product => ({
        ...product,
        detail: product.targetRateKgPerHa
          ? `Target ${formatRate(product.targetRateKgPerHa, units, product).text}`
          : 'No target rate',
      })),
    }));
  const equipmentStep = {
    key: 'equipment',
    question: 'Which equipment?',
    suggestedId: undefined,
    add: {
      label: 'Add equipment',
      onPress: () => navigation.navigate('EquipmentEdit', {}),
    },
    choices: equipment.map(each => ({
      ...each,
      detail: formatCount(each.tankCount, 'tank'),
    })),
  };
  const fieldStep = {
    key: 'field',
    question: 'Which field?',
    suggestedId: undefined,
    add: {
      label: 'Add a field',
      onPress: () => navigation.navigate('FieldEdit', {}),
    },
    choices: fields.map(field => ({
      ...field,
      detail: formatArea(field.areaHa, units).text,
    })),
  };
  const steps = [
    ...(!after && equipment.length !== 1 ? [equipmentStep] : []),
    ...(after?.change === 'product' ? [] : [fieldStep]),
    ...(after?.change === 'field' && after.tanks.length === tankSteps.length
      ? []
      : tankSteps),
  ];
  const {key, suggestedId, ...step} = steps[stepIndex] ?? equipmentStep;
  const lastStep = stepIndex === steps.length - 1;

  const choose = async (id: string): Promise<void> => {
    const all = {...answers, [key]: id};
    setAnswers(all);
    if (!lastStep) {
      setStepIndex(stepIndex + 1);
      return;
    }
    await recorder.begin({
      equipmentId: machine.id,
      fieldId: all.field ?? '',
      productIds: tankSteps.map(tank => all[tank.key] ?? ''),
      carryOver: !!after && after.session.id === last?.session.id,
    });
    onStarted();
  };
  return (
    <ChoiceStep
      key={key}
      {...step}
      step={
        steps.length > 1 ? {at: stepIndex + 1, of: steps.length} : undefined
      }
      selectedId={answers[key] ?? suggestedId}
      last={lastStep}
      onChoose={choose}
      onBack={stepIndex ? () => setStepIndex(stepIndex - 1) : navigation.goBack}
      onClose={navigation.goBack}
    />
  );
};

export default SetupFlow;
