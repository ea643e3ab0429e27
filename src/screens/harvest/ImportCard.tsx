import {useState, type ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import ListCard from '../../components/ListCard';
import {useFarm, useSettings} from '../../contexts';
import {formatCount, formatDate, formatWeight} from '../../core/units';
import {removeImport, type HarvestImport} from '../../database/harvest';

const ImportCard = ({
  importId,
  fileName,
  importedAt,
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
      detail={`${formatDate(importedAt)} · ${loads} · ${formatWeight(weightKg, units, null).text}`}
      right={
        <IconButton
          icon="delete-outline"
          color="error"
          label={`Remove ${fileName}`}
          onPress={() => setAsking(true)}
        />
      }>
      <ConfirmDialog
        visible={asking}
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
    </ListCard>
  );
};

export default ImportCard;
