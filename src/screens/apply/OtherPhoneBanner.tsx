import {useState, type ReactElement} from 'react';
import Banner from '../../components/Banner';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useFarm, useStored} from '../../contexts';
import type {Equipment} from '../../core/records/types';
import {fieldName} from '../../core/reports/report';
import {openSessions} from '../../tasks/scale/selection';

/** Says that another phone has this equipment's field open, and lets this one take it over. */
const OtherPhoneBanner = ({
  equipment,
}: {
  equipment: Equipment;
}): ReactElement | null => {
  const {recorder} = useFarm();
  const [asking, setAsking] = useState(false);
  const open = useStored(
    ['openElsewhere', equipment.id],
    ['sessions', 'fields'],
    async database => {
      const session = (await openSessions(database)).find(
        ({equipmentId}) => equipmentId === equipment.id,
      );
      return session
        ? {
            id: session.id,
            fieldName: fieldName(
              session.fieldId,
              await database.get('fields', session.fieldId),
            ),
          }
        : null;
    },
  ).data;
  if (!open) {
    return null;
  }
  return (
    <>
      <Banner
        icon="cellphone-link"
        title={`${open.fieldName} is open on another phone`}
        actions={[{label: 'Take over', onPress: () => setAsking(true)}]}
      />
      {asking && (
        <ConfirmDialog
          title={`Take over ${open.fieldName}?`}
          message="This phone carries on from what the other has backed up, and the other stops recording."
          confirmLabel="Take over"
          onConfirm={() => recorder.takeOver(open.id)}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default OtherPhoneBanner;
