import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import Banner from '../../components/Banner';
import ConfirmDialog from '../../components/ConfirmDialog';
import Picker from '../../components/Picker';
import {useFarm, useSettings} from '../../contexts';
import type {Parts} from '../../core/session/split';
import {appliedKgOf, ownAreaHa} from '../../core/session/totals';
import {saveJoin} from '../../database/splits';
import type {ScreenProps} from '../routes';
import {amountWords} from './amountWords';
import type {SessionNames} from './useSessionNames';

interface Props {
  parts: Parts;
  /** Which of them is not the one on the page. */
  other: 0 | 1;
  names: SessionNames;
}

/** Names the other part of a split session, and offers to make one of them again. */
const PartBanner = ({parts, other, names}: Props): ReactElement => {
  const navigation =
    useNavigation<ScreenProps<'SessionDetail'>['navigation']>();
  const {database} = useFarm();
  const units = useSettings();
  const [fieldId, setFieldId] = useState<string | null>(null);
  const {session, tanks} = parts[other];
  const amounts = amountWords(
    {appliedKg: appliedKgOf(parts[other]), areaHa: ownAreaHa(session)},
    tanks.map(tank => names.productOf(tank.productId)),
    units,
  );
  const fieldIds = [...new Set(parts.map(part => part.session.fieldId))];
  return (
    <>
      <Banner
        icon="land-fields"
        title={`Split with ${names.fieldNameOf(session.fieldId)}`}
        message={`The ${other ? 'later' : 'earlier'} part has ${amounts}.`}
        actions={[
          {
            label: 'Open it',
            onPress: () => navigation.setParams({id: session.id}),
          },
          {label: 'Undo split', onPress: () => setFieldId(fieldIds[0])},
        ]}
      />
      {fieldId && (
        <ConfirmDialog
          title="Make them one session?"
          message="Their amounts, fills and areas are added up, on this field:"
          confirmLabel="Join"
          onCancel={() => setFieldId(null)}
          onConfirm={async () => {
            const id = await saveJoin(database, parts, fieldId);
            setFieldId(null);
            navigation.setParams({id});
          }}>
          <Picker
            label="Field"
            options={fieldIds.map(value => ({
              value,
              label: names.fieldNameOf(value),
            }))}
            value={fieldId}
            onChange={setFieldId}
          />
        </ConfirmDialog>
      )}
    </>
  );
};

export default PartBanner;
