import type {ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useFarm, useSettings} from '../../contexts';
import {numberInput} from '../../core/forms';
import {TABLES} from '../../core/records/tables';
import {TYPED_WEIGHT} from '../../core/session/entries';
import {areaUnitOf, formatIn} from '../../core/units';
import NumberDialog from './NumberDialog';
import type {SumEdit} from './TankSum';
import type {SessionNames} from './useSessionNames';

export type SummaryEdit = SumEdit | {kind: 'area'};

interface Props {
  edit: SummaryEdit;
  names: SessionNames;
  onClose: () => void;
}

const SummaryEditDialog = ({edit, names, onClose}: Props): ReactElement => {
  const {recorder} = useFarm();
  const units = useSettings();
  if (edit.kind === 'area') {
    return (
      <NumberDialog
        title="Area covered"
        label="Area"
        hint="Leave it empty to go by the measured area."
        input={numberInput(TABLES.sessions.typedAreaHa, areaUnitOf(units))}
        onSave={areaHa => recorder.typeArea(areaHa)}
        onClose={onClose}
      />
    );
  }
  if (edit.kind === 'load') {
    const {id, tankIndex, addedKg} = edit.load;
    return (
      <ConfirmDialog
        title={`Take back this ${addedKg < 0 ? 'unload' : 'fill'} of ${formatIn(Math.abs(addedKg), names.tanks[tankIndex].unit).text}?`}
        message={
          addedKg < 0
            ? 'That weight then counts as applied.'
            : 'It is offered again, for another amount or lot, or as no fill.'
        }
        confirmLabel="Take back"
        onConfirm={() => {
          onClose();
          return recorder.removeLoad(id);
        }}
        onCancel={onClose}
      />
    );
  }
  const {kind, tankIndex} = edit;
  const {label, unit} = names.tanks[tankIndex];
  return (
    <NumberDialog
      title={label}
      label={kind === 'start' ? 'Start weight' : 'End weight'}
      hint="A typed weight is marked in the report."
      input={numberInput(TYPED_WEIGHT, unit)}
      onSave={kg =>
        kind === 'start'
          ? recorder.typeStartWeight(tankIndex, kg)
          : recorder.typeWeight(tankIndex, kg)
      }
      onClose={onClose}
    />
  );
};

export default SummaryEditDialog;
