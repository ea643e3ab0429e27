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
  return (
    <ListCard
      title={fileName}
      detail={`${describeDays(from, to)}\n${formatCount(loadCount, 'load')} · ${formatIn(weightKg, plainWeightUnit(units)).text}`}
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
          message={`Its loads stop counting, apart from those that another import holds too. You can import ${fileName} again.`}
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
