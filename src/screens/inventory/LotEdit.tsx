import {useState, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import Choice from '../../components/Choice';
import EmptyState from '../../components/EmptyState';
import FormPage from '../../components/FormPage';
import Labelled from '../../components/Labelled';
import {optionsByName, optionsOf} from '../../components/options';
import Page from '../../components/Page';
import TextField from '../../components/TextField';
import {useForm} from '../../components/useForm';
import {useFarm, useStored} from '../../contexts';
import {choiceInput, dateInput, textInput, withCheck} from '../../core/forms';
import {searchByName} from '../../core/forms/search';
import {dateObjection, lotTitle} from '../../core/inventory/lots';
import {purchaseOf} from '../../core/inventory/packs';
import {TABLES} from '../../core/records/tables';
import {listByName} from '../../database/catalog';
import {lotSources, readLot} from '../../database/lots';
import type {ScreenProps} from '../routes';
import {usePurchase} from './usePurchase';

const RULES = TABLES.lots;
const NAMES_OFFERED = 4;

const LotEdit = ({
  navigation,
  route: {params},
}: ScreenProps<'LotEdit'>): ReactElement => {
  const {database, devices} = useFarm();
  const [id] = useState(() => params.id ?? devices.newId());
  const [now] = useState(() => Math.round(devices.clock.wallMs()));
  const query = useStored(
    ['lotEdit', id],
    ['products', 'lots', 'loadEvents'],
    async () => ({
      products: await listByName(database, 'products'),
      sources: await lotSources(database),
      saved: params.id ? await readLot(database, id) : null,
    }),
  );
  const {products = [], sources = [], saved} = query.data ?? {};
  const lot = saved?.balance.lot;
  const onlyId = products.length === 1 ? products[0].id : null;
  const form = useForm({
    productId: withCheck(
      choiceInput(lot?.productId ?? params.productId ?? onlyId),
      chosen => (chosen ? null : 'Choose a product.'),
    ),
    source: choiceInput(lot?.source ?? 'vendor'),
    sourceName: textInput(RULES.sourceName, lot?.sourceName),
    purchasedAt: withCheck(dateInput(now, lot?.purchasedAt ?? now), at =>
      dateObjection(at, now),
    ),
    lotNumber: textInput(RULES.lotNumber, lot?.lotNumber ?? ''),
    notes: textInput(RULES.notes, lot?.notes),
  });
  const {productId, source, sourceName = ''} = form.values;
  const product =
    products.find(each => each.id === productId) ?? saved?.product;
  const [purchaseFields, purchase] = usePurchase(product, saved?.balance);
  const names = sources.flatMap(each =>
    each.source === source ? each.sourceName : [],
  );
  const offered = searchByName(names, String, sourceName).slice(
    0,
    NAMES_OFFERED,
  );

  const save = async (): Promise<boolean> => {
    const [values, typed] = [form.check(), purchase.check()];
    if (values && typed) {
      const record = {
        id,
        ...values,
        productId: productId!,
        ...purchaseOf(typed),
      };
      await database.put(
        'lots',
        record,
        lot && {...lot, lotNumber: lot.lotNumber ?? ''},
      );
    }
    return !!(values && typed);
  };

  if (query.data && !lot && products.length === 0) {
    const onPress = (): void => navigation.navigate('ProductEdit', {});
    return (
      <Page title="New lot" onClose={navigation.goBack}>
        <EmptyState
          icon="seed"
          title="Add a product first"
          message="A lot is a purchase of one seed or fertilizer."
          actions={[{label: 'Add a product', onPress}]}
        />
      </Page>
    );
  }
  return (
    <FormPage
      title={params.id ? 'Edit lot' : 'New lot'}
      pending={query.data ? undefined : query}
      dirty={form.dirty || purchase.dirty}
      onSave={save}
      deletion={
        lot && {
          label: 'Delete lot',
          title: `Delete ${lotTitle(lot)}?`,
          message: 'It leaves the inventory. Its fills stay in your reports.',
          onConfirm: () => database.put('lots', {...lot, deleted: true}, lot),
        }
      }>
      {saved?.used ? (
        <Labelled
          label="Product"
          hint="This lot has been used, so its product stays.">
          <AppText>{product?.name}</AppText>
        </Labelled>
      ) : (
        <Choice
          kind="list"
          label="Product"
          prompt={product?.name ?? 'Choose a product'}
          error={form.field('productId').error}
          options={optionsByName(products)}
          {...form.choice('productId')}
        />
      )}
      {purchaseFields}
      <Choice
        label="Source"
        options={optionsOf(RULES.source.values)}
        {...form.choice('source')}
      />
      <TextField
        label={source === 'vendor' ? 'Vendor name' : 'Place in the yard'}
        autoCapitalize="words"
        {...form.field('sourceName')}
      />
      {offered.some(name => name !== sourceName) && (
        <Choice
          kind="chips"
          label="Used before"
          options={offered.map(value => ({value, label: value}))}
          {...form.choice('sourceName')}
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

export default LotEdit;
