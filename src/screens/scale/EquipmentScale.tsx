import {Fragment, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Buttons from '../../components/Buttons';
import {useConfirm} from '../../components/ConfirmDialog';
import Labelled from '../../components/Labelled';
import ListCard from '../../components/ListCard';
import {useFarm, useSettings, useStored} from '../../contexts';
import {hasZero, netKgOf, setupOf} from '../../core/live/calibration';
import type {Equipment} from '../../core/records/types';
import {formatDate, formatIn, plainWeightUnit} from '../../core/units';
import {undoAdjustment} from '../../tasks/scale/adjusting';
import {unpairScale} from '../../tasks/scale/pairing';

interface Props {
  /** Null until it has been saved. */
  equipment: Equipment | null;
  onOpen: (page: 'PairScale' | 'TareScale' | 'CalibrateScale') => Promise<void>;
}

/** The scale's part of the equipment editor. */
const EquipmentScale = ({equipment, onOpen}: Props): ReactElement | null => {
  const farm = useFarm();
  const unit = plainWeightUnit(useSettings());
  const confirm = useConfirm();
  const scaleId = equipment?.scaleId ?? '';
  const {data: scale} = useStored(['scale', scaleId], ['scales'], database =>
    database.get('scales', scaleId),
  );
  if (scaleId && scale === undefined) {
    return null;
  }
  const pair = (): Promise<void> => onOpen('PairScale');
  if (!equipment || !scale) {
    return (
      <Labelled label="Scale" hint="Without a scale, you type the weights.">
        <ActionButton icon="bluetooth" label="Pair scale" onPress={pair} />
      </Labelled>
    );
  }
  const {name, indicator, lastSeenAt, calibrationFactors} = scale;
  const seen = lastSeenAt ? `Last seen ${formatDate(lastSeenAt)}` : 'Paired';
  const tareOf = (tank: number): string =>
    hasZero(scale, tank)
      ? `tare ${formatIn(-netKgOf(scale, tank, 0), unit).text}`
      : 'not tared';
  const unpair = (): void =>
    confirm({
      title: `Unpair ${name}?`,
      message: `No phone will weigh ${equipment.name} until it is paired again. ${indicator ? 'Its tare and calibration in the app are lost.' : 'The scale keeps its tare and calibration.'}`,
      confirmLabel: 'Unpair',
      onConfirm: () => unpairScale(farm, equipment.id),
    });
  return (
    <Labelled label="Scale">
      <ListCard
        icon="bluetooth"
        title={name}
        detail={indicator ? `${indicator.format} · ${seen}` : seen}>
        {equipment.tankLabels.map((label, tank) => (
          <Fragment key={tank}>
            <AppText>{`${label}: ${tareOf(tank)}, factor ${calibrationFactors[tank].toFixed(3)}`}</AppText>
            {setupOf(scale, tank).undo && (
              <ActionButton
                kind="link"
                icon="undo"
                label={`Undo ${label}'s last change`}
                onPress={() => undoAdjustment(farm, equipment.id, tank)}
              />
            )}
          </Fragment>
        ))}
        <Buttons
          kind="outline"
          of={[
            {label: 'Tare', onPress: () => onOpen('TareScale')},
            {label: 'Calibrate', onPress: () => onOpen('CalibrateScale')},
          ]}
        />
        <Buttons
          kind="link"
          of={[
            {label: 'Pair another scale', onPress: pair},
            {label: 'Unpair', onPress: unpair},
          ]}
        />
      </ListCard>
    </Labelled>
  );
};

export default EquipmentScale;
