import {useState, type ReactElement} from 'react';
import Banner from '../../components/Banner';
import Choice from '../../components/Choice';
import ConfirmDialog from '../../components/ConfirmDialog';
import {optionsByName} from '../../components/options';
import Pending from '../../components/Pending';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm, useStored} from '../../contexts';
import {drawsOn, overdrawsOf} from '../../core/loads/draws';
import type {Draft, LoadEvent} from '../../core/records/types';
import {
  withLoad,
  withProduct,
  withTankLot,
} from '../../core/session/correction';
import {TYPED_LOAD, TYPED_WEIGHT} from '../../core/session/entries';
import {hasTender} from '../../database/loadSources';
import {lotBalances} from '../../database/lots';
import {replanned} from '../../database/plans';
import {saveCorrections} from '../../database/sessions';
import {useByName} from '../catalog/catalogs';
import {overdrawWords} from '../loads/loadWords';
import TenderChoice from '../loads/TenderChoice';
import type {NamedSession} from './useSessionNames';
import {weightInput} from './weightInput';

const MISSED_HINTS = {
  fill: 'It adds to the amount applied.',
  unload: 'If it came out after Finish, lower the end weight too.',
};

export interface StockEdit {
  kind: 'product' | 'fill' | 'unload';
  /** Left out for one that was missed. */
  load?: Draft<LoadEvent>;
}

type Props = NamedSession &
  StockEdit & {tankIndex: number; onClose: () => void};

/** Corrects a saved tank's product, or one of its fills or unloads, and says first what that does to stock. */
const StockDialog = (props: Props): ReactElement => {
  const {records, names, kind, tankIndex, load, onClose} = props;
  const {database, devices} = useFarm();
  const query = useStored('stockChoices', ['lots'], async () => ({
    lots: await lotBalances(database),
    tendered: await hasTender(database),
  }));
  const {lots = [], tendered} = query.data ?? {};
  const products = useByName('products').data ?? [];
  const tank = records.tanks[tankIndex];
  const {label, unit} = names.tanks[tankIndex];
  const [id] = useState(() => load?.id ?? devices.newId());
  const [product, setProduct] = useState(names.tanks[tankIndex].product);
  const [source, setSource] = useState<Partial<LoadEvent>>();
  const savedKg = load ? Math.abs(load.addedKg) : null;
  const form = useForm({
    kg: weightInput(load ? TYPED_WEIGHT : TYPED_LOAD, unit, savedKg),
  });
  const addedKg = (kind === 'unload' ? -1 : 1) * (form.values.kg ?? 0);
  const swapped =
    product && product.id !== tank.productId
      ? withProduct(records, tankIndex, product, lots)
      : records;
  const {lotId: tankLotId} = {...swapped.tanks[tankIndex], ...source};
  const edited =
    kind === 'product'
      ? withTankLot(swapped, tankIndex, tankLotId)
      : withLoad(records, {id, tankIndex, addedKg, ...source});
  const editedLoad = edited.loads.find(each => each.id === id);
  const {lotId} = editedLoad ?? edited.tanks[tankIndex];
  const pick = (change: Partial<LoadEvent>): void =>
    setSource({...source, ...change, guessed: null});
  // A tank that was filled holds the lot of its last fill.
  const filled = records.loads.some(
    each => each.tankIndex === tankIndex && each.addedKg > 0,
  );
  const lotIds = lots
    .filter(({lot}) => lot.productId === (product?.id ?? tank.productId))
    .map(({lot}) => lot.id);

  const draws = drawsOn(lots, edited.loads, records.loads);
  const overdraws = overdrawsOf(draws);
  const moves = draws.map(
    ({lot, kg}) =>
      `${names.weightOf(Math.abs(kg), lot.productId)} of ${names.productOf(lot.productId)?.name} ${kg > 0 ? 'comes out of' : 'goes back to'} ${names.lotNameOf(lot.id)}.`,
  );
  const save = async (): Promise<void> => {
    if (query.data && (kind === 'product' || form.check())) {
      const planned = await replanned(database, records, edited);
      await saveCorrections(database, [planned], [records]);
      onClose();
    }
  };
  return (
    <ConfirmDialog
      title={`${label} ${kind}`}
      confirmLabel={overdraws.length ? 'Record anyway' : 'Set'}
      onConfirm={save}
      onCancel={onClose}>
      {kind === 'product' ? (
        <Choice
          kind="list"
          label="Product"
          prompt={product?.name}
          options={optionsByName(products)}
          value={product?.id}
          onChange={productId => {
            setProduct(names.productOf(productId));
            setSource(undefined);
          }}
        />
      ) : (
        <TextField
          label="Amount"
          hint={load ? '0 removes it.' : MISSED_HINTS[kind]}
          {...form.field('kg')}
        />
      )}
      {tendered && editedLoad && (
        <TenderChoice
          delivery={records.session.delivery}
          unloading={kind === 'unload'}
          viaTender={editedLoad.viaTender}
          onPick={pick}
        />
      )}
      {(editedLoad || !filled) && (
        <Choice
          kind="list"
          label="Lot"
          prompt={names.lotNameOf(lotId)}
          options={[...lotIds.reverse(), null].map(value => ({
            value,
            label: names.lotNameOf(value),
          }))}
          value={lotId}
          onChange={chosen => pick({lotId: chosen})}
        />
      )}
      {!query.data && <Pending query={query} />}
      {overdraws.length > 0 && (
        <Banner tone="warning" message={overdrawWords(overdraws, names)} />
      )}
      {moves.length > 0 && (
        <Banner title="Stock will change" message={moves.join('\n')} />
      )}
    </ConfirmDialog>
  );
};

export default StockDialog;
