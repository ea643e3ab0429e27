import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import {useConfirm} from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import ListCard from '../../components/ListCard';
import {useFarm, useSettings, useStored} from '../../contexts';
import {describeDays} from '../../core/harvest/dates';
import {formatCount, formatIn, plainWeightUnit} from '../../core/units';
import {listImports, removeImport} from '../../database/harvest';

const EarlierImports = (): ReactElement => {
  const {database, devices} = useFarm();
  const unit = plainWeightUnit(useSettings());
  const {data = []} = useStored('imports', ['harvestRecords'], listImports);
  const confirm = useConfirm();
  const remove = (importId: string, fileName: string): void =>
    confirm({
      danger: true,
      title: 'Remove this import?',
      message: `Its loads stop counting, apart from those that another import holds too. You can import ${fileName} again.`,
      confirmLabel: 'Remove',
      onConfirm: () => removeImport(database, importId, devices.clock.wallMs()),
    });
  return (
    <List
      header={data.length > 0 && <AppText bold>Earlier imports</AppText>}
      items={data}
      keyOf={saved => saved.importId}
      renderItem={({importId, fileName, from, to, loadCount, weightKg}) => (
        <ListCard
          title={fileName}
          detail={`${describeDays(from, to)}\n${formatCount(loadCount, 'load')} · ${formatIn(weightKg, unit).text}`}
          right={
            <IconButton
              icon="delete-outline"
              color="error"
              label={`Remove ${fileName}`}
              onPress={() => remove(importId, fileName)}
            />
          }
        />
      )}
    />
  );
};

export default EarlierImports;
