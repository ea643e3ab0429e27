import type {ReactElement} from 'react';
import Banner from '../../components/Banner';
import {useConfirm} from '../../components/ConfirmDialog';
import {useFarm, useFocusedStore, useSettings, useStored} from '../../contexts';
import {fieldName, type Catalog} from '../../core/reports/report';
import {formatWeight} from '../../core/units';
import {openSessions} from '../../tasks/scale/selection';

interface Props {
  catalog: Catalog;
  tankLabels: string[];
}

/** What should not wait for a field to be started: one that another phone has open, and what the scale shows meanwhile. */
const IdleBanners = ({catalog, tankLabels}: Props): ReactElement => {
  const {recorder} = useFarm();
  const units = useSettings();
  const confirm = useConfirm();
  const elsewhere = useStored('openElsewhere', ['sessions'], openSessions).data;
  const idle = useFocusedStore(recorder.store, state => state.idle);
  const show = (kg: number): string =>
    formatWeight(Math.abs(kg), units, null).text;
  const fallenKg = idle?.fallenKg.reduce((sum, kg) => sum + kg, 0);
  const jumps = idle?.offers ?? [];
  const moveZeros = (): Promise<unknown> =>
    Promise.all(
      jumps.map(({tankIndex, id}) =>
        recorder.declineOffer(tankIndex, id, 'zeroMoved'),
      ),
    );
  return (
    <>
      {elsewhere?.map(({id, fieldId, equipmentId}) => {
        const field = fieldName(fieldId, catalog.fields.get(fieldId));
        const ask = (): void =>
          confirm({
            title: `Take over ${field}?`,
            message:
              'This phone carries on from what the other has backed up, and the other stops recording.',
            confirmLabel: 'Take over',
            onConfirm: () => recorder.takeOver(id),
          });
        return (
          <Banner
            key={id}
            icon="cellphone-link"
            title={`${field} is open on another phone`}
            message={catalog.equipment.get(equipmentId)?.name}
            actions={[{label: 'Take over', onPress: ask}]}
          />
        );
      })}
      {!!fallenKg && (
        <Banner
          tone="warning"
          icon="trending-down"
          title="Weight is falling. Start a field"
          message={`${show(fallenKg)} so far. It will count for the field that you start.`}
        />
      )}
      {jumps.length > 0 && (
        <Banner
          tone="warning"
          title="The scale restarted with another weight"
          message={`${jumps.map(({tankIndex, kg}) => `${tankLabels[tankIndex]} reads ${show(kg)} ${kg > 0 ? 'more' : 'less'}`).join(', ')}.`}
          actions={[{label: 'The zero moved', onPress: moveZeros}]}
        />
      )}
    </>
  );
};

export default IdleBanners;
