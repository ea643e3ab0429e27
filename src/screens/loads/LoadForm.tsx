import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import ActionButton, {type ButtonProps} from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import Pending from '../../components/Pending';
import Row from '../../components/Row';
import {useFarm} from '../../contexts';
import {lotTitle} from '../../core/inventory/lots';
import {overdrawsOf} from '../../core/loads/overdraws';
import {dealParts} from '../../core/loads/together';
import type {LoadEntry} from '../../core/session/entries';
import type {OfferView} from '../../core/session/view';
import {formatIn, type Unit} from '../../core/units';
import SumLine from '../session/SumLine';
import LotChoices from './LotChoices';
import OverdrawDialog from './OverdrawDialog';
import SplitDialog from './SplitDialog';
import {useLotSplit} from './useLotSplit';

interface Props {
  title: string;
  entry: Omit<LoadEntry, 'parts'>;
  /** The other tank's offer, whose amount is part of `kg`. */
  twin?: OfferView;
  /** Stands in for the form, which keeps what has been picked. */
  cover?: ReactElement | false;
  unloading?: boolean;
  unit: Unit;
  /** Undefined until the amount and its questions are answered. */
  kg: number | undefined;
  /** Marks what is missing. */
  onIncomplete: () => void;
  confirmLabel: string;
  refusal: ButtonProps;
  onRecorded: () => void;
  onClose: () => void;
  /** The amount, shown or typed. */
  children: ReactNode;
}

/** Records an amount against its lots, and asks first if it takes more than one has left. */
const LoadForm = ({
  title,
  entry,
  twin,
  cover,
  unloading = false,
  unit,
  kg,
  onIncomplete,
  confirmLabel,
  refusal,
  onRecorded,
  onClose,
  children,
}: Props): ReactElement | null => {
  const {recorder} = useFarm();
  const split = useLotSplit(entry.tankIndex, unloading, kg ?? 0);
  const [asking, setAsking] = useState<'share' | 'overdraw' | null>(null);
  // What was typed waits here while a lot is added on a page of its own.
  if (!useIsFocused()) {
    return null;
  }
  if (cover) {
    return cover;
  }
  const {lots, earlier, parts, restKg} = split;
  const overdraws = overdrawsOf(lots ?? [], parts);
  const show = (amountKg: number): string => formatIn(amountKg, unit).text;

  const record = (): Promise<unknown> => {
    const [own, twins] = twin ? dealParts(parts, kg! - twin.kg) : [parts];
    const written = Promise.all([
      recorder.recordLoad({...entry, parts: own}),
      twin &&
        recorder.recordLoad({
          tankIndex: twin.tankIndex,
          offerId: twin.id,
          parts: twins,
        }),
    ]);
    onRecorded();
    return written;
  };
  const withAmount = (action: () => unknown) => (): unknown => {
    if (kg === undefined) {
      return onIncomplete();
    }
    if (earlier.length > 0 && restKg <= 0) {
      throw new Error('The split comes to more than the amount. Undo it.');
    }
    return action();
  };
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <Row>
          <ActionButton kind="outline" {...refusal} />
          <ActionButton
            label={confirmLabel}
            disabled={!lots}
            onPress={withAmount(() =>
              overdraws.length ? setAsking('overdraw') : record(),
            )}
          />
        </Row>
      }>
      {children}
      {earlier.map(({id, lotId, addedKg}, index) => {
        const lot = lots?.find(option => option.lot.id === lotId)?.lot;
        return (
          <SumLine
            key={id}
            label={lot ? lotTitle(lot) : 'No lot'}
            amount={show(addedKg)}
            action={{
              icon: 'undo',
              label: 'Undo the split',
              onPress: () =>
                split.pick({earlier: earlier.slice(0, index), lotId}),
            }}
          />
        );
      })}
      {earlier.length > 0 && restKg > 0 && (
        <AppText variant="strong">The other {show(restKg)} came from</AppText>
      )}
      {lots ? (
        <LotChoices
          split={split}
          lots={lots}
          unloading={unloading}
          onSplit={withAmount(() => setAsking('share'))}
        />
      ) : (
        <Pending query={split.query} />
      )}
      {asking === 'share' && (
        <SplitDialog
          split={split}
          unit={unit}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'overdraw' && overdraws.length > 0 && (
        <OverdrawDialog
          overdraws={overdraws}
          onConfirm={record}
          onCancel={() => setAsking(null)}
        />
      )}
    </Dialog>
  );
};

export default LoadForm;
