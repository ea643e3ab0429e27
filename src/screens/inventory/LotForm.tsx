import {useState, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import Chips from '../../components/Chips';
import FormPage from '../../components/FormPage';
import Labelled from '../../components/Labelled';
import {optionsByName} from '../../components/options';
import Picker from '../../components/Picker';
import Segmented from '../../components/Segmented';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm} from '../../contexts';
import {dateInput, textInput, withCheck} from '../../core/forms';
import {fold} from '../../core/forms/search';
import {dateObjection, lotTitle, SOURCE_NAMES} from '../../core/inventory/lots';
import {TABLES} from '../../core/records/tables';
import {type InventoryLot, type Product} from '../../core/records/types';
import type {SavedLot} from '../../database/lots';
import {usePurchase} from './usePurchase';

interface Props {
  title: string;
  products: Product[];
  /** Null for a new lot. */
  saved: SavedLot | null;
  presetProductId?: string;
  /** Those of other lots, the latest first. */
  sources: Pick<InventoryLot, 'source' | 'sourceName'>[];
}

const RULES = TABLES.lots;
const NAMES_OFFERED = 4;
const SOURCES = TABLES.lots.source.values.map(value => ({
  value,
  label: SOURCE_NAMES[value],
}));

const LotForm = ({
  title,
  products,
  saved,
  presetProductId,
  sources,
}: Props): ReactElement => {
  const {database, devices} = useFarm();
  const lot = saved?.balance.lot;
  const [first] = useState(() => ({
    id: lot?.id ?? devices.newId(),
    now: devices.clock.wallMs(),
    source: lot?.source ?? 'vendor',
    productId:
      lot?.productId ??
      presetProductId ??
      (products.length === 1 ? products[0].id : undefined),
  }));
  const [source, setSource] = useState(first.source);
  const [productId, setProductId] = useState(first.productId);
  const [triedSaving, setTriedSaving] = useState(false);

  const product =
    products.find(each => each.id === productId) ?? saved?.product;
  const purchase = usePurchase(product, saved);
  const form = useForm({
    sourceName: textInput(RULES.sourceName, lot?.sourceName),
    purchasedAt: withCheck(
      dateInput(first.now, lot?.purchasedAt ?? Math.round(first.now)),
      at => dateObjection(at, first.now),
    ),
    lotNumber: textInput(RULES.lotNumber, lot?.lotNumber ?? ''),
    notes: textInput(RULES.notes, lot?.notes),
  });
  const used = !!saved?.used;
  const sourceName = form.field('sourceName');
  const remembered = sources
    .filter(each => each.source === source)
    .map(each => ({value: each.sourceName, label: each.sourceName}))
    .filter(({value}) => fold(value).includes(fold(sourceName.value ?? '')))
    .slice(0, NAMES_OFFERED);

  const save = async (): Promise<boolean> => {
    setTriedSaving(true);
    const [values, amount] = [form.check(), purchase.check()];
    if (!values || !amount || !productId) {
      return false;
    }
    await database.put(
      'lots',
      {
        id: first.id,
        productId,
        source,
        ...values,
        ...amount,
      },
      lot && {
        ...lot,
        productId: first.productId!,
        source: first.source,
        lotNumber: lot.lotNumber ?? '',
      },
    );
    return true;
  };

  return (
    <FormPage
      title={title}
      dirty={
        form.dirty ||
        purchase.dirty ||
        source !== first.source ||
        productId !== first.productId
      }
      onSave={save}
      deletion={
        lot && {
          label: 'Delete lot',
          question: `Delete ${lotTitle(lot)}?`,
          message: 'It leaves the inventory. Its fills stay in your reports.',
          onDelete: () => database.put('lots', {...lot, deleted: true}, lot),
        }
      }>
      <Labelled
        label="Product"
        hint={
          used ? 'This lot has been used, so its product stays.' : undefined
        }
        error={triedSaving && !productId ? 'Choose a product.' : undefined}>
        {used ? (
          <AppText>{product?.name}</AppText>
        ) : (
          <Picker
            label="Product"
            prompt={product?.name ?? 'Choose a product'}
            options={optionsByName(products)}
            value={productId}
            onChange={setProductId}
          />
        )}
      </Labelled>
      {purchase.fields}
      <Labelled label="Source">
        <Segmented
          label="Source"
          options={SOURCES}
          value={source}
          onChange={setSource}
        />
      </Labelled>
      <TextField
        label={source === 'vendor' ? 'Vendor name' : 'Place in the yard'}
        autoCapitalize="words"
        {...sourceName}
      />
      {remembered.some(({value}) => value !== sourceName.value) && (
        <Chips
          label="Used before"
          across={2}
          options={remembered}
          value={sourceName.value}
          onChange={sourceName.onChangeText}
        />
      )}
      <TextField
        label="Lot number"
        autoCapitalize="characters"
        {...form.field('lotNumber')}
      />
      <TextField
        hint="Such as 12 Mar 2027 or 2027-03-12"
        label="Date purchased"
        {...form.field('purchasedAt')}
      />
      <TextField label="Notes" multiline {...form.field('notes')} />
    </FormPage>
  );
};

export default LotForm;
