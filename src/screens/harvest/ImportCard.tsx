import {useState, type ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import ListCard from '../../components/ListCard';
import {useFarm, useSettings} from '../../contexts';
import {describeDays} from '../../core/harvest/dates';
import {formatCount, formatIn, plainWeightUnit} from '../../core/units';
import {removeImport, type HarvestImport} from '../../database/harvest';

const ImportCard = ({
  importId,
  fileName,
  from,
  to,
  loadCount,
  weightKg,
}: HarvestImport): ReactElement => {
  const {database, devices} = useFarm();
  const units = useSettings();
  const [asking, setAsking] = useState(false);
  const loads = formatCount(loadCount, 'load');
  return (
    <ListCard
      title={fileName}
      detail={`${describeDays(from, to)}\n${loads} · ${formatIn(weightKg, plainWeightUnit(units)).text}`}
      right={
        <IconButton
          icon="delete-outline"
          color="error"
          label={`Remove ${fileName}`}
          onPress={() => setAsking(true)}
        />
      }>
      {asking && (
        <ConfirmDialog
          danger
          title="Remove this import?"
          message={`This takes out the ${loads} added from ${fileName}. You can import the file again.`}
          confirmLabel="Remove"
          onCancel={() => setAsking(false)}
          onConfirm={async () => {
            await removeImport(database, importId, devices.clock.wallMs());
            setAsking(false);
          }}
        />
      )}
    </ListCard>
  );
};

export default ImportCard;
