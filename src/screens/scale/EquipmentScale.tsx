import {Fragment, useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import Labelled from '../../components/Labelled';
import ListCard from '../../components/ListCard';
import Row from '../../components/Row';
import {useFarm, useSettings, useStored} from '../../contexts';
import {hasZero, netKgOf, setupOf} from '../../core/live/calibration';
import type {Equipment, Scale} from '../../core/records/types';
import {
  formatDate,
  formatIn,
  plainWeightUnit,
  type Unit,
} from '../../core/units';
import {unpairScale} from '../../tasks/scale/pairing';
import UndoButton from './UndoButton';

interface Props {
  /** Null until it has been saved. */
  equipment: Equipment | null;
  onOpen: (page: 'PairScale' | 'TareScale' | 'CalibrateScale') => Promise<void>;
}

function settingsOf(scale: Scale, tank: number, unit: Unit): string {
  const zero = hasZero(scale, tank)
    ? `tare ${formatIn(-netKgOf(scale, tank, 0), unit).text}`
    : 'not tared';
  return `${zero}, factor ${scale.calibrationFactors[tank].toFixed(3)}`;
}

/** The scale's part of the equipment editor. */
const EquipmentScale = ({equipment, onOpen}: Props): ReactElement => {
  const farm = useFarm();
  const unit = plainWeightUnit(useSettings());
  const [unpairing, setUnpairing] = useState(false);
  const scaleId = equipment?.scaleId ?? '';
  const {data: scale} = useStored(['scale', scaleId], ['scales'], database =>
    database.get('scales', scaleId),
  );
  const pair = (): Promise<void> => onOpen('PairScale');
  if (!equipment?.scaleId) {
    return (
      <Labelled label="Scale" hint="Without a scale, you type the weights.">
        <ActionButton icon="bluetooth" label="Pair scale" onPress={pair} />
      </Labelled>
    );
  }
  const seen = scale?.lastSeenAt
    ? `Last seen ${formatDate(scale.lastSeenAt)}`
    : 'Paired';
  return (
    <Labelled label="Scale">
      <ListCard
        icon="bluetooth"
        title={scale?.name ?? scaleId}
        detail={
          scale?.indicator ? `${scale.indicator.format} · ${seen}` : seen
        }>
        {scale &&
          equipment.tankLabels.map((label, tank) => (
            <Fragment key={tank}>
              <AppText>{`${label}: ${settingsOf(scale, tank, unit)}`}</AppText>
              {setupOf(scale, tank).undo && (
                <UndoButton
                  equipment={equipment}
                  tankIndex={tank}
                  label={`Undo ${label}'s last change`}
                />
              )}
            </Fragment>
          ))}
        <Row>
          <ActionButton
            kind="outline"
            label="Tare"
            onPress={() => onOpen('TareScale')}
          />
          <ActionButton
            kind="outline"
            label="Calibrate"
            onPress={() => onOpen('CalibrateScale')}
          />
        </Row>
        <Row>
          <ActionButton kind="link" label="Pair another scale" onPress={pair} />
          <ActionButton
            kind="link"
            label="Unpair"
            onPress={() => setUnpairing(true)}
          />
        </Row>
      </ListCard>
      {unpairing && (
        <ConfirmDialog
          title={`Unpair ${scale?.name ?? 'the scale'}?`}
          message={`No phone will weigh ${equipment.name} until it is paired again. ${scale?.indicator ? 'Its tare and calibration in the app are lost.' : 'The scale keeps its tare and calibration.'}`}
          confirmLabel="Unpair"
          onConfirm={async () => {
            await unpairScale(farm, equipment.id);
            setUnpairing(false);
          }}
          onCancel={() => setUnpairing(false)}
        />
      )}
    </Labelled>
  );
};

export default EquipmentScale;
