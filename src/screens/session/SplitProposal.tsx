import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useFarm, useSettings} from '../../contexts';
import type {MoveView} from '../../core/session/view';
import {amountWords} from './amountWords';
import type {SessionNames} from './useSessionNames';

/** The summary's proposal to make two fields of a session. Only the second field is left to choose. */
const SplitProposal = ({
  move: {at, parts},
  names,
}: {
  move: MoveView;
  names: SessionNames;
}): ReactElement => {
  const navigation = useNavigation();
  const {recorder} = useFarm();
  const units = useSettings();
  const products = names.tanks.map(tank => tank.product);
  const lines = (parts ?? []).map(
    (part, index) =>
      `${index ? 'After that' : `${names.fieldName}, until ${format(at, 'HH:mm')}`}: ${amountWords(part, products, units)}`,
  );
  return (
    <Banner
      tone="warning"
      icon="map-marker"
      title="This looks like two fields"
      message={lines.join('\n')}
      actions={[
        {label: 'It is one field', onPress: () => recorder.stayInField()},
        {
          label: 'Split',
          onPress: () => navigation.navigate('SessionSetup', {splitting: true}),
        },
      ]}
    />
  );
};

export default SplitProposal;
