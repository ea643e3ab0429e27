import type {ComponentType, ReactElement} from 'react';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import {useFarm, useStored} from '../../contexts';
import type {Equipment} from '../../core/records/types';
import type {Site} from '../../tasks/scale/ScaleFeed';
import type {ScreenProps} from '../routes';

type Props = ScreenProps<'PairScale' | 'TareScale' | 'CalibrateScale'>;
export type FlowProps = Props & {equipment: Equipment};

/** A screen that shows its flow only while the equipment's scale may be changed. `open` throws why it may not. */
export const gated = (
  title: string,
  open: (site: Site, equipmentId: string) => Promise<Equipment>,
  Flow: ComponentType<FlowProps>,
): ComponentType<Props> =>
  function Gate(props: Props): ReactElement {
    const farm = useFarm();
    const {equipmentId} = props.route.params;
    const {goBack} = props.navigation;
    const query = useStored(
      [title, equipmentId],
      ['equipment', 'sessions'],
      () => open(farm, equipmentId),
    );
    return query.isSuccess ? (
      <Flow {...props} equipment={query.data} />
    ) : (
      <Page
        title={title}
        onClose={goBack}
        pending={query.error ? undefined : query}>
        <EmptyState
          icon="lock"
          title="Not now"
          message={query.error?.message}
          actions={[{label: 'Go back', onPress: goBack}]}
        />
      </Page>
    );
  };
