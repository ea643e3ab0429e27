import {useNavigation} from '@react-navigation/native';
import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useFarm, useSettings} from '../../contexts';
import type {MoveView} from '../../core/session/view';
import {areaUnitOf, formatIn, formatWeight} from '../../core/units';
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
  const products = [...new Set(names.tanks.map(tank => tank.product))];
  const lines = (parts ?? []).map(({appliedKg, areaHa}, index) => {
    const amounts = products.map(product => {
      const kg = appliedKg.reduce(
        (sum, each, tank) =>
          sum + (names.tanks[tank].product === product ? each : 0),
        0,
      );
      return formatWeight(kg, units, product).text;
    });
    const area = areaHa
      ? ` on ${formatIn(areaHa, areaUnitOf(units)).text}`
      : '';
    return `${index ? 'After that' : `${names.fieldName}, to ${format(at, 'HH:mm')}`}: ${amounts.join(' and ')}${area}`;
  });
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
