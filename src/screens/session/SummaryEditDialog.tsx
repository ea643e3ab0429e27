import type {ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useFarm, useSettings} from '../../contexts';
import {numberInput} from '../../core/forms';
import {TABLES} from '../../core/records/tables';
import type {Draft, LoadEvent} from '../../core/records/types';
import {TYPED_WEIGHT} from '../../core/session/entries';
import type {SessionRecords} from '../../core/session/records';
import {areaUnitOf, formatIn} from '../../core/units';
import NumberDialog from './NumberDialog';
import StartWeightDialog from './StartWeightDialog';
import type {SessionNames} from './useSessionNames';

export type SummaryEdit =
  | {kind: 'start'; tankIndex: number}
  | {kind: 'end'; tankIndexes: number[]}
  | {kind: 'load'; load: Draft<LoadEvent>}
  | {kind: 'area'; typedHa: number | null};

interface Props {
  edit: SummaryEdit;
  records: SessionRecords;
  names: SessionNames;
  onClose: () => void;
}

const SummaryEditDialog = ({
  edit,
  records,
  names,
  onClose,
}: Props): ReactElement => {
  const {tanks} = names;
  const {recorder} = useFarm();
  const units = useSettings();
  if (edit.kind === 'area') {
    const {typedAreaHa} = TABLES.sessions;
    return (
      <NumberDialog
        title="Area covered"
        hint="Leave it empty to go by the measured area."
        entries={[
          {
            label: 'Area',
            input: numberInput(typedAreaHa, areaUnitOf(units), edit.typedHa),
            save: areaHa => recorder.typeArea(areaHa),
          },
        ]}
        onClose={onClose}
      />
    );
  }
  if (edit.kind === 'load') {
    const {id, tankIndex, addedKg} = edit.load;
    return (
      <ConfirmDialog
        title={`Take back this ${addedKg < 0 ? 'unload' : 'fill'} of ${formatIn(Math.abs(addedKg), tanks[tankIndex].unit).text}?`}
        message={
          addedKg < 0
            ? 'That weight then counts as applied.'
            : 'If the scale saw it, it is offered again, for another amount or lot.'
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
  if (edit.kind === 'start') {
    return (
      <StartWeightDialog
        {...edit}
        records={records}
        names={names}
        onClose={onClose}
      />
    );
  }
  return (
    <NumberDialog
      title="End weight"
      hint="A typed weight is marked in the report."
      entries={edit.tankIndexes.map(tankIndex => ({
        label: `${tanks[tankIndex].label} end`,
        input: numberInput(TYPED_WEIGHT, tanks[tankIndex].unit),
        save: (kg: number) => recorder.typeWeight(tankIndex, kg),
      }))}
      onClose={onClose}
    />
  );
};

export default SummaryEditDialog;
