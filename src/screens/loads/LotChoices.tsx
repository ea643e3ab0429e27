import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import Buttons from '../../components/Buttons';
import ListCard from '../../components/ListCard';
import {useFarm} from '../../contexts';
import {describeBalance, lotTitle} from '../../core/inventory/lots';
import type {
  LoadedTank,
  LoadPicks,
  LoadPlan,
  LoadSources,
  LotOption,
} from '../../core/loads/suggestion';
import type {SessionNames} from '../session/useSessionNames';
import TenderChoice from './TenderChoice';

/** More would push the dialog's other choices off a small phone. */
const LOTS_AT_FIRST = 3;

interface Props {
  tank: LoadedTank;
  sources: LoadSources;
  plan: LoadPlan;
  names: SessionNames;
  unloading: boolean;
  onPick: (picks: LoadPicks) => void;
  onSplit: () => unknown;
}

const LotChoices = (props: Props): ReactElement => {
  const {tank, sources, plan, names, unloading, onPick, onSplit} = props;
  const {lots} = sources;
  const {lotId, viaTender} = plan.rest;
  const navigation = useNavigation();
  const {backup} = useFarm();
  // Another phone may have drawn on these lots.
  useEffect(() => backup.resume(), [backup]);
  const [showAll, setShowAll] = useState(false);
  const atFirst = Math.min(LOTS_AT_FIRST, plan.likely.length || 1);
  const shown = [...new Set([...plan.likely, ...[...lots].reverse()])].filter(
    ({lot}, place) => showAll || place < atFirst || lot.id === lotId,
  );
  const detailOf = (option: LotOption): string => {
    const {productId} = option.lot;
    const show = (kg: number): string => names.weightOf(kg, productId);
    const onTender = `${option.onTenderKg ? show(option.onTenderKg) : 'None recorded'} on the tender`;
    const balance =
      viaTender && !tank.delivery ? onTender : describeBalance(option, show);
    return unloading
      ? `${names.productOf(productId)?.name} · ${balance}`
      : balance;
  };
  const addLot = (): void =>
    navigation.navigate('LotEdit', {productId: tank.productIds[0]});
  const canSplit = !unloading && lots.length > 1;
  return (
    <>
      {sources.tendered && (
        <TenderChoice {...props} {...tank} viaTender={viaTender} />
      )}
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
        of={[
          shown.length < lots.length
            ? {
                kind: 'link',
                label: 'More lots',
                onPress: () => setShowAll(true),
              }
            : {kind: 'link', label: 'Add a lot', onPress: addLot},
          canSplit && {
            kind: 'link',
            label: 'Split over lots',
            onPress: onSplit,
          },
        ]}
      />
    </>
  );
};

export default LotChoices;
