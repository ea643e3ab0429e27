import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import Choice from '../../components/Choice';
import EmptyState from '../../components/EmptyState';
import LinkBanner from '../../components/live/LinkBanner';
import TankCards from '../../components/live/TankCards';
import {useLive} from '../../components/live/useLive';
import {optionsByName} from '../../components/options';
import Page from '../../components/Page';
import {useFarm, useFocusedStore, useStored} from '../../contexts';
import {productsOn} from '../../database/tankProducts';
import {useByName} from '../catalog/catalogs';
import {useCatalog} from '../session/useSessionNames';
import ApplyHeader from './ApplyHeader';
import IdleBanners from './IdleBanners';
import {useFirstSteps} from './useFirstSteps';

/** The Apply tab with no field open: the live weights, and the way to start one. */
const IdleApply = (): ReactElement => {
  const navigation = useNavigation();
  const {backup, scale} = useFarm();
  const catalog = useCatalog();
  const steps = useFirstSteps(catalog.data);
  const equipment = useLive(state => state.equipment);
  const machines = useByName('equipment').data ?? [];
  const neverSynced = useFocusedStore(
    backup.store,
    state => state.lastSuccessAt === null,
  );
  const products = useStored(
    ['productsOn', equipment?.id],
    ['sessions', 'tankAssignments', 'products', 'equipment'],
    async database => equipment && productsOn(database, equipment),
  ).data;

  if (!catalog.data || !equipment) {
    const message = neverSynced
      ? 'Used this account before? Your records appear here once the server answers.'
      : 'The app weighs what leaves your tanks and records it for each field.';
    return steps ? (
      <Page>
        <EmptyState icon="sprout" message={message} {...steps} />
      </Page>
    ) : (
      <Page pending={catalog} />
    );
  }
  const start = (): void => navigation.navigate('SessionSetup', {});
  const starter = (
    <ActionButton icon="play" label="Start a field" onPress={start} />
  );
  return (
    <Page footer={!steps && starter}>
      <ApplyHeader title={equipment.name} subtitle="No field open" />
      {steps && <Banner icon="sprout" {...steps} />}
      <IdleBanners catalog={catalog.data} tankLabels={equipment.tankLabels} />
      <TankCards products={products ?? []} />
      <LinkBanner onTypeWeights={steps ? undefined : start} />
      {machines.length > 1 && (
        <Choice
          kind="list"
          label="Equipment"
          options={optionsByName(machines)}
          value={equipment.id}
          onChange={id => scale.select(id)}
        />
      )}
    </Page>
  );
};

export default IdleApply;
