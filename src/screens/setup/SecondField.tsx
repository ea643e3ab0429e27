import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useFarm, useSettings} from '../../contexts';
import type {LatLon} from '../../core/coverage/FixFilter';
import type {Field, Product, ProductKind} from '../../core/records/types';
import {fieldChoices, type FieldJob} from '../../core/session/fieldChoice';
import ChoiceStep from './ChoiceStep';
import {fieldStep} from './steps';
import {useHere} from './useHere';

interface Props {
  fields: Field[];
  products: Product[];
  jobs: Record<ProductKind, Map<string, FieldJob>>;
  workedAt: Map<string, LatLon>;
  onDone: () => void;
}

/** The field that the open session's work moved to. One tap saves the first field and carries on in this one. */
const SecondField = ({
  fields,
  products,
  jobs,
  workedAt,
  onDone,
}: Props): ReactElement => {
  const navigation = useNavigation();
  const {recorder} = useFarm();
  const [view] = useState(() => recorder.store.getState().status?.view);
  const here = useHere(true);
  const kind =
    products.find(({id}) => id === view?.products[0].productId)?.kind ?? 'seed';
  const others = fields.filter(({id}) => id !== view?.session.fieldId);
  const {choices, add} = fieldStep(
    fieldChoices(others, jobs[kind], workedAt, here),
    useSettings(),
    {
      delivery: false,
      savedId: undefined,
      nearestFirst: !!here?.prompt,
    },
  );
  return (
    <ChoiceStep
      title={view?.finishing ? 'Split' : 'New field'}
      question={
        view?.finishing
          ? 'Which was the second field?'
          : 'Apply to which field?'
      }
      hint="It starts from when the work there began, and the first field is saved."
      choices={choices}
      selectedId={undefined}
      add={{
        label: add.label,
        onPress: () => navigation.navigate(add.route, {}),
      }}
      header={null}
      last
      onChoose={async fieldId => {
        await recorder.splitTo(fieldId);
        onDone();
      }}
      onBack={onDone}
      onClose={onDone}
    />
  );
};

export default SecondField;
