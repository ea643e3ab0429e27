import type {ReactElement} from 'react';
import {useConfirm} from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import ListCard from '../../components/ListCard';
import {useFarm, useSettings} from '../../contexts';
import {describeDays} from '../../core/harvest/dates';
import {formatCount, formatIn, plainWeightUnit} from '../../core/units';
import {removeImport, type HarvestImport} from '../../database/harvest';

const ImportCard = (saved: HarvestImport): ReactElement => {
  const {importId, fileName, from, to, loadCount, weightKg} = saved;
  const {database, devices} = useFarm();
  const weight = formatIn(weightKg, plainWeightUnit(useSettings())).text;
  const confirm = useConfirm();
  const ask = (): void =>
    confirm({
      danger: true,
      title: 'Remove this import?',
      message: `Its loads stop counting, apart from those that another import holds too. You can import ${fileName} again.`,
      confirmLabel: 'Remove',
      onConfirm: () => removeImport(database, importId, devices.clock.wallMs()),
    });
  return (
    <ListCard
      title={fileName}
      detail={`${describeDays(from, to)}\n${formatCount(loadCount, 'load')} · ${weight}`}
      right={
        <IconButton
          icon="delete-outline"
          color="error"
          label={`Remove ${fileName}`}
          onPress={ask}
        />
      }
    />
  );
};

export default ImportCard;
