import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useFarm} from '../../contexts';
import ChoiceStep from './ChoiceStep';
import type {Setup} from './SetupFlow';
import {useFieldStep} from './useFieldStep';

/** The field that the open session's work moved to. One tap saves the first field and carries on in this one. */
const SecondField = (setup: Setup): ReactElement => {
  const navigation = useNavigation();
  const {recorder} = useFarm();
  const [view] = useState(() => recorder.store.getState().status?.view);
  const product = setup.products.find(
    ({id}) => id === view?.products[0].productId,
  );
  const fields = setup.fields.filter(({id}) => id !== view?.session.fieldId);
  const {choices} = useFieldStep({...setup, fields}, product?.kind ?? 'seed');
  return (
    <ChoiceStep
      title={view?.finishing ? 'Split' : 'New field'}
      question={
        view?.finishing
          ? 'Which was the second field?'
          : 'Apply to which field?'
      }
      hint="It starts from when the work there began, and the first field is saved."
      table="fields"
      choices={choices}
      onChoose={async fieldId => {
        await recorder.splitTo(fieldId);
        navigation.goBack();
      }}
    />
  );
};

export default SecondField;
