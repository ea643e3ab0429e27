import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import {useFarm, useStored} from '../../contexts';
import type {Equipment} from '../../core/records/types';
import {whyNotSelectable, whyScaleIsBusy} from '../../tasks/scale/selection';

interface Props {
  title: string;
  equipmentId: string;
  /** Puts the phone on this equipment first, so that the live cards are its own. */
  linked?: boolean;
  children: (equipment: Equipment) => ReactElement;
}

/** Shows its flow only while the equipment's scale may be changed, and otherwise says why not. */
const SetupGate = ({
  title,
  equipmentId,
  linked,
  children,
}: Props): ReactElement => {
  const farm = useFarm();
  const {goBack} = useNavigation();
  const query = useStored(
    ['scaleSetup', equipmentId, linked],
    ['equipment', 'sessions'],
    async database => {
      const equipment = await database.get('equipment', equipmentId);
      const scale =
        equipment?.scaleId && (await database.get('scales', equipment.scaleId));
      // A phone that takes a field over may first have to find the adapter.
      const finding = !linked && scale && scale.indicator && !equipment.deleted;
      const refusal = await (finding ? whyNotSelectable : whyScaleIsBusy)(
        farm,
        equipmentId,
      );
      if (linked && !refusal) {
        await farm.scale.select(equipmentId);
      }
      return {refusal, equipment};
    },
  );
  const {refusal, equipment} = query.data ?? {};
  if (equipment && !refusal) {
    return children(equipment);
  }
  return (
    <Page title={title} onClose={goBack}>
      {refusal ? (
        <EmptyState
          icon="lock"
          title="Not now"
          message={refusal}
          actions={[{label: 'Go back', onPress: goBack}]}
        />
      ) : (
        <Pending query={query} />
      )}
    </Page>
  );
};

export default SetupGate;
