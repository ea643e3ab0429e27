import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import NumberField from '../../components/NumberField';
import {useForm} from '../../components/useForm';
import {numberInput, withCheck} from '../../core/forms';
import {lotTitle} from '../../core/inventory/lots';
import {TYPED_LOAD, type LoadPart} from '../../core/session/entries';
import {formatIn, type Unit} from '../../core/units';
import type {LotSplit} from './useLotSplit';

interface Props {
  split: LotSplit;
  totalKg: number;
  unit: Unit;
}

/** Gives part of a fill to the chosen lot, and leaves the rest for the next one chosen. */
const SplitOverLots = ({split, totalKg, unit}: Props): ReactElement | null => {
  const [splitting, setSplitting] = useState(false);
  const {lots = [], lotId, earlier} = split;
  const parts = split.partsOf(totalKg);
  const restKg = parts[parts.length - 1].addedKg;
  const leftKg = lots.find(({lot}) => lot.id === lotId)?.remainingKg ?? 0;
  const form = useForm({
    kg: withCheck(
      numberInput(
        TYPED_LOAD,
        unit,
        leftKg > 0 && leftKg < restKg ? leftKg : null,
      ),
      kg =>
        kg < restKg
          ? null
          : `Enter less than the ${formatIn(restKg, unit).text} left to share out.`,
    ),
  });
  const line = (part: LoadPart): string => {
    const lot = lots.find(balance => balance.lot.id === part.lotId)?.lot;
    return `${formatIn(part.addedKg, unit).text} from ${lot ? lotTitle(lot) : 'no lot'}`;
  };
  const splitOff = form.submit(({kg}) => {
    split.splitOff(kg);
    form.reset();
    setSplitting(false);
  });
  if (splitting) {
    return (
      <>
        <NumberField label="From the chosen lot" {...form.field('kg')} />
        <ActionButton
          kind="outline"
          label="Choose a lot for the rest"
          onPress={splitOff}
        />
      </>
    );
  }
  return lots.length > 1 ? (
    <>
      {earlier.length > 0 && (
        <AppText centered>{parts.map(line).join('\n')}</AppText>
      )}
      {earlier.length > 0 && (
        <ActionButton
          kind="link"
          label="Undo the split"
          onPress={split.unsplit}
        />
      )}
      <ActionButton
        kind="link"
        icon="call-split"
        label="Split over lots"
        onPress={() => setSplitting(true)}
      />
    </>
  ) : null;
};

export default SplitOverLots;
