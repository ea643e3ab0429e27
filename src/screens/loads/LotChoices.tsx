import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import ListCard from '../../components/ListCard';
import Row from '../../components/Row';
import type {Action} from '../../components/useAction';
import {useFarm, useSettings} from '../../contexts';
import {describeBalance, lotTitle} from '../../core/inventory/lots';
import type {LotOption} from '../../core/loads/suggestion';
import {formatWeight} from '../../core/units';
import {useCatalog} from '../session/useSessionNames';
import TenderChoice from './TenderChoice';
import type {LotSplit} from './useLotSplit';

/** More would push the dialog's other choices off a small phone. */
const LOTS_AT_FIRST = 3;

interface Props {
  split: LotSplit;
  lots: LotOption[];
  unloading: boolean;
  onSplit: Action;
}

const LotChoices = ({split, lots, unloading, onSplit}: Props): ReactElement => {
  const navigation = useNavigation();
  const {backup} = useFarm();
  // Another phone may have drawn on these lots.
  useEffect(() => backup.resume(), [backup]);
  const units = useSettings();
  const products = useCatalog().data?.products;
  const {likely, lotId, viaTender, delivery, productId, pick} = split;
  const [showAll, setShowAll] = useState(false);
  const likelyIds = likely.map(({lot}) => lot.id);
  const others = lots.filter(({lot}) => !likelyIds.includes(lot.id)).reverse();
  const shown = [...likely, ...others].filter(
    ({lot}, place) =>
      showAll ||
      place < Math.min(LOTS_AT_FIRST, likely.length || 1) ||
      lot.id === lotId,
  );
  const detailOf = (option: LotOption): string => {
    const product = products?.get(option.lot.productId);
    const show = (kg: number): string => formatWeight(kg, units, product).text;
    const balance =
      !viaTender || delivery
        ? describeBalance(option, show)
        : option.onTenderKg
          ? `${show(option.onTenderKg)} on the tender`
          : 'None recorded on the tender';
    return unloading ? `${product?.name} · ${balance}` : balance;
  };
  return (
    <>
      {split.tendered && (
        <TenderChoice
          delivery={delivery}
          unloading={unloading}
          viaTender={viaTender}
          onChange={via => pick({viaTender: via})}
        />
      )}
      {shown.map(option => (
        <ListCard
          key={option.lot.id}
          title={lotTitle(option.lot)}
          detail={detailOf(option)}
          selected={option.lot.id === lotId}
          onPress={() => pick({lotId: option.lot.id})}
        />
      ))}
      <ListCard
        title={unloading ? 'No lot (spilled or not in stock)' : 'No lot'}
        selected={lotId === null}
        onPress={() => pick({lotId: null})}
      />
      <Row>
        {shown.length < lots.length ? (
          <ActionButton
            kind="link"
            label="More lots"
            onPress={() => setShowAll(true)}
          />
        ) : (
          <ActionButton
            kind="link"
            label="Add a lot"
            onPress={() => navigation.navigate('LotEdit', {productId})}
          />
        )}
        {!unloading && lots.length > 1 && (
          <ActionButton kind="link" label="Split over lots" onPress={onSplit} />
        )}
      </Row>
    </>
  );
};

export default LotChoices;
