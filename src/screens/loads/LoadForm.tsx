import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import ActionButton, {type ButtonProps} from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import Dialog from '../../components/Dialog';
import Pending from '../../components/Pending';
import {useFarm, useStored} from '../../contexts';
import {withCheck} from '../../core/forms';
import {
  loadedTank,
  suggestLoad,
  type LoadPicks,
} from '../../core/loads/suggestion';
import {TYPED_LOAD, type LoadPart} from '../../core/session/entries';
import {formatIn} from '../../core/units';
import {loadSources} from '../../database/loadSources';
import {TRACED_TABLES} from '../../database/lotTrace';
import {useRecording} from '../apply/useRecording';
import NumberDialog from '../session/NumberDialog';
import type {SessionNames} from '../session/useSessionNames';
import {weightInput} from '../session/weightInput';
import {overdrawWords} from './loadWords';
import LotChoices from './LotChoices';

const UNREAD = {lots: [], recentLotIds: [], tendered: false};

interface Props {
  title: string;
  names: SessionNames;
  tankIndex: number;
  unloading?: boolean;
  /** Undefined until the amount and its questions are answered. */
  kg: number | undefined;
  /** Stands in for the form, which keeps what has been picked. */
  cover?: ReactElement | false;
  confirmLabel: string;
  refusal: ButtonProps;
  /** Marks what is missing. */
  onIncomplete: () => void;
  onRecord: (parts: LoadPart[]) => unknown;
  onClose: () => void;
  /** The amount, shown or typed. */
  children: ReactNode;
}

/** Asks which lots an amount comes from or goes to, and asks again if it takes more than one has left. */
const LoadForm = (props: Props): ReactElement | null => {
  const {names, tankIndex, unloading = false, kg} = props;
  const {devices} = useFarm();
  const [id] = useState(() => devices.newId());
  const [picks, setPicks] = useState<LoadPicks>({});
  const [asking, setAsking] = useState<'share' | 'overdraw' | null>(null);
  const tank = useRecording(({view}) => loadedTank(view, tankIndex, unloading));
  const query = useStored(
    ['loadSources', tank, id],
    [...TRACED_TABLES, 'lots', 'equipment'],
    async database =>
      tank && loadSources(database, tank, devices.clock.wallMs()),
  );
  // What was typed waits here while a lot is added on a page of its own.
  if (!useIsFocused()) {
    return null;
  }
  const load = {id, kg: kg ?? 0, unloading};
  const plan = suggestLoad(query.data ?? UNREAD, load, picks);
  const {shares, rest, restKg, overdraws} = plan;
  const {unit} = names.tanks[tankIndex];
  const restWords = formatIn(restKg, unit).text;
  const pick = (more: LoadPicks): void => setPicks({...picks, ...more});
  const record = (): unknown => props.onRecord([...shares, rest]);
  const withAmount = (action: () => unknown) => (): unknown => {
    if (kg !== undefined && restKg <= 0) {
      throw new Error('The split comes to more than the amount. Undo it.');
    }
    return kg === undefined ? props.onIncomplete() : action();
  };
  const confirm = withAmount(() =>
    overdraws.length ? setAsking('overdraw') : record(),
  );
  return (
    props.cover || (
      <Dialog
        title={props.title}
        onClose={props.onClose}
        buttons={[
          {kind: 'outline', ...props.refusal},
          {label: props.confirmLabel, disabled: !query.data, onPress: confirm},
        ]}>
        {props.children}
        {shares.map(({lotId, addedKg}, index) => (
          <ActionButton
            key={index}
            kind="outline"
            icon="undo"
            label={`${formatIn(addedKg, unit).text} from ${names.lotNameOf(lotId)}`}
            accessibilityLabel={`Undo the split from ${names.lotNameOf(lotId)}`}
            onPress={() => pick({shares: shares.slice(0, index), lotId})}
          />
        ))}
        {shares.length > 0 && restKg > 0 && (
          <AppText variant="strong">The other {restWords} came from</AppText>
        )}
        {tank && query.data ? (
          <LotChoices
            productId={tank.productIds[0]}
            delivery={tank.delivery}
            plan={plan}
            names={names}
            unloading={unloading}
            onPick={pick}
            onSplit={withAmount(() => setAsking('share'))}
          />
        ) : (
          <Pending query={query} />
        )}
        {asking === 'share' && (
          <NumberDialog
            title={`Split ${restWords}`}
            message="You choose a lot for the rest next."
            confirmLabel="Split"
            label={`From ${names.lotNameOf(rest.lotId)}`}
            input={withCheck(
              weightInput(TYPED_LOAD, unit, plan.likelyShareKg),
              share =>
                share < restKg ? null : `Enter less than ${restWords}.`,
            )}
            onSave={addedKg =>
              pick({shares: [...shares, {...rest, addedKg}], lotId: undefined})
            }
            onCancel={() => setAsking(null)}
          />
        )}
        {asking === 'overdraw' && overdraws.length > 0 && (
          <ConfirmDialog
            title={unloading ? 'Add it to this lot?' : 'Overdraw the lot?'}
            message={overdrawWords(overdraws, names)}
            cancelLabel="Go back"
            confirmLabel="Record anyway"
            onConfirm={record}
            onCancel={() => setAsking(null)}
          />
        )}
      </Dialog>
    )
  );
};

export default LoadForm;
