import type {ReactElement} from 'react';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import {useStored} from '../../contexts';
import {listByName} from '../../database/catalog';
import {lotSources, readLot} from '../../database/lots';
import type {ScreenProps} from '../routes';
import LotForm from './LotForm';

const LotEdit = ({navigation, route}: ScreenProps<'LotEdit'>): ReactElement => {
  const {id, productId} = route.params;
  const query = useStored(
    ['lotEdit', id],
    ['products', 'lots', 'loadEvents'],
    async database => ({
      products: await listByName(database, 'products'),
      sources: await lotSources(database),
      saved: id ? await readLot(database, id) : null,
    }),
  );
  const title = id ? 'Edit lot' : 'New lot';

  if (query.data && (id || query.data.products.length > 0)) {
    return (
      <LotForm title={title} presetProductId={productId} {...query.data} />
    );
  }
  return (
    <Page title={title} onClose={navigation.goBack}>
      {query.data ? (
        <EmptyState
          icon="seed"
          title="Add a product first"
          message="A lot is a purchase of one seed or fertilizer."
          actions={[
            {
              label: 'Add a product',
              onPress: () => navigation.navigate('ProductEdit', {}),
            },
          ]}
        />
      ) : (
        <Pending query={query} />
      )}
    </Page>
  );
};

export default LotEdit;
