import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import Banner from '../../components/Banner';
import ListPage from '../../components/ListPage';
import {useFarm, useStored} from '../../contexts';
import type {Favourite} from '../../core/records/types';
import {spacedShareCode} from '../../core/sync/live';
import FavouriteCard from './FavouriteCard';

const DisplayTab = (): ReactElement => {
  const {database} = useFarm();
  const navigation = useNavigation();
  const [removed, setLastRemoved] = useState<Favourite | null>(null);
  const favourites = useStored('favourites', ['favourites'], () =>
    database.list('favourites', '1 ORDER BY addedAt, id'),
  );
  const add = {
    icon: 'plus',
    label: 'Add device',
    onPress: () => {
      setLastRemoved(null);
      navigation.navigate('DeviceAdd');
    },
  } as const;
  const change = (favourite: Favourite, deleted: boolean) => async () => {
    const from = {...favourite, deleted: !deleted};
    await database.put('favourites', {...favourite, deleted}, from);
    setLastRemoved(deleted ? favourite : null);
  };

  return (
    <ListPage
      title="Display"
      action={favourites.data?.length ? add : undefined}
      items={favourites.data}
      query={favourites}
      keyOf={favourite => favourite.id}
      renderItem={favourite => (
        <FavouriteCard
          favourite={favourite}
          onRemove={change(favourite, true)}
        />
      )}
      empty={{
        icon: 'monitor-dashboard',
        title: 'No devices yet',
        message:
          "Watch another cab's tanks from here. Ask its operator for the share code in their Settings.",
        actions: [add],
      }}
      footer={
        removed && (
          <Banner
            message={`Removed ${removed.label || `code ${spacedShareCode(removed.shareCode)}`}.`}
            actions={[{label: 'Undo', onPress: change(removed, false)}]}
            onDismiss={() => setLastRemoved(null)}
          />
        )
      }
    />
  );
};

export default DisplayTab;
