import {useState, type ReactElement} from 'react';
import Banner from '../../components/Banner';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useFarm, useStored} from '../../contexts';
import type {Session} from '../../core/records/types';
import {fieldName} from '../../core/reports/report';
import {openSessions} from '../../tasks/scale/selection';
import {useCatalog} from '../session/useSessionNames';

/** Says which fields other phones have open, and lets this one take any over. */
const OtherPhoneBanner = (): ReactElement => {
  const {recorder} = useFarm();
  const catalog = useCatalog().data;
  const [askingId, setAskingId] = useState<string | null>(null);
  const {data: open = []} = useStored(
    'openElsewhere',
    ['sessions'],
    openSessions,
  );
  const asked = open.find(session => session.id === askingId);
  const fieldOf = ({fieldId}: Session): string =>
    fieldName(fieldId, catalog?.fields.get(fieldId));
  return (
    <>
      {open.map(session => (
        <Banner
          key={session.id}
          icon="cellphone-link"
          title={`${fieldOf(session)} is open on another phone`}
          message={catalog?.equipment.get(session.equipmentId)?.name}
          actions={[
            {label: 'Take over', onPress: () => setAskingId(session.id)},
          ]}
        />
      ))}
      {asked && (
        <ConfirmDialog
          title={`Take over ${fieldOf(asked)}?`}
          message="This phone carries on from what the other has backed up, and the other stops recording."
          confirmLabel="Take over"
          onConfirm={() => recorder.takeOver(asked.id)}
          onCancel={() => setAskingId(null)}
        />
      )}
    </>
  );
};

export default OtherPhoneBanner;
