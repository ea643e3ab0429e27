import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import ChoiceCard from '../../components/ChoiceCard';
import Segmented from '../../components/Segmented';
import {describeBalance, lotTitle} from '../../core/inventory/lots';
import {formatIn, type Unit} from '../../core/units';
import type {LotSplit} from './useLotSplit';

interface Props {
  split: LotSplit;
  unit: Unit;
  unloading?: boolean;
}

const LotChoices = ({split, unit, unloading = false}: Props): ReactElement => {
  const navigation = useNavigation();
  const {lots = [], likelyLots, lotId, viaTender} = split;
  const [showAll, setShowAll] = useState(false);
  const way = unloading ? 'To' : 'From';
  return (
    <>
      {viaTender !== null && (
        <Segmented
          label={`${way} where`}
          value={viaTender}
          onChange={split.setViaTender}
          options={[
            {value: false, label: `${way} stock`},
            {value: true, label: `${way} the tender`},
          ]}
        />
      )}
      {(showAll ? lots : likelyLots).map(balance => (
        <ChoiceCard
          key={balance.lot.id}
          title={lotTitle(balance.lot)}
          detail={
            viaTender
              ? 'Its stock stays as it is'
              : describeBalance(balance, kg => formatIn(kg, unit).text)
          }
          selected={balance.lot.id === lotId}
          onPress={() => split.setLotId(balance.lot.id)}
        />
      ))}
      <ChoiceCard
        title={unloading ? 'No lot (spilled)' : 'No lot'}
        selected={lotId === null}
        onPress={() => split.setLotId(null)}
      />
      {!showAll && lots.length > likelyLots.length && (
        <ActionButton
          kind="link"
          label="Show emptied lots"
          onPress={() => setShowAll(true)}
        />
      )}
      {split.lots && likelyLots.length === 0 && (
        <ActionButton
          kind="link"
          label="Add a lot"
          onPress={() =>
            navigation.navigate('LotEdit', {productId: split.productId})
          }
        />
      )}
    </>
  );
};

export default LotChoices;
