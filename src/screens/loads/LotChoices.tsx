import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import Buttons from '../../components/Buttons';
import ListCard from '../../components/ListCard';
import {useFarm} from '../../contexts';
import {describeBalance, lotTitle} from '../../core/inventory/lots';
import type {LoadPicks, LoadPlan, LotOption} from '../../core/loads/suggestion';
import type {SessionNames} from '../session/useSessionNames';
import TenderChoice from './TenderChoice';

/** More would push the dialog's other choices off a small phone. */
const LOTS_AT_FIRST = 3;

interface Props {
  productId: string;
  delivery: boolean;
  plan: LoadPlan;
  names: SessionNames;
  unloading: boolean;
  onPick: (picks: LoadPicks) => void;
  onSplit: () => unknown;
}

const LotChoices = (props: Props): ReactElement => {
  const {productId, delivery, plan, names, unloading, onPick, onSplit} = props;
  const {lots} = plan;
  const {lotId, viaTender} = plan.rest;
  const navigation = useNavigation();
  const {backup} = useFarm();
  // Another phone may have drawn on these lots.
  useEffect(() => backup.resume(), [backup]);
  const [showAll, setShowAll] = useState(false);
  const atFirst = Math.min(LOTS_AT_FIRST, plan.likelyCount || 1);
  const shown = lots.filter(
    ({lot}, place) => showAll || place < atFirst || lot.id === lotId,
  );
  const detailOf = (option: LotOption): string => {
    const {productId: ownId} = option.lot;
    const show = (kg: number): string => names.weightOf(kg, ownId);
    const onTender = `${option.onTenderKg ? show(option.onTenderKg) : 'None recorded'} on the tender`;
    const balance =
      viaTender && !delivery ? onTender : describeBalance(option, show);
    return unloading ? `${names.productOf(ownId)?.name} · ${balance}` : balance;
  };
  const addLot = (): void => navigation.navigate('LotEdit', {productId});
  const canSplit = !unloading && lots.length > 1;
  return (
    <>
      {plan.tendered && <TenderChoice {...props} viaTender={viaTender} />}
      {shown.map(option => (
        <ListCard
          key={option.lot.id}
          title={lotTitle(option.lot)}
          detail={detailOf(option)}
          selected={option.lot.id === lotId}
          onPress={() => onPick({lotId: option.lot.id})}
        />
      ))}
      <ListCard
        title={unloading ? 'No lot (spilled or not in stock)' : 'No lot'}
        selected={lotId === null}
        onPress={() => onPick({lotId: null})}
      />
      <Buttons
        kind="link"
        of={[
          shown.length < lots.length
            ? {label: 'More lots', onPress: () => setShowAll(true)}
            : {label: 'Add a lot', onPress: addLot},
          canSplit && {label: 'Split over lots', onPress: onSplit},
        ]}
      />
    </>
  );
};

export default LotChoices;
