import type {ReactElement} from 'react';
import Labelled from '../../components/Labelled';
import Picker from '../../components/Picker';
import StepPage from '../../components/StepPage';
import type {FileUnit} from '../../core/harvest/fileUnits';
import {NO_COLUMN, statedUnit, type Columns} from '../../core/harvest/headings';
import {UNIT_CHOICES} from '../../core/harvest/questions';
import type {Sheet} from '../../core/harvest/sheet';
import type {StepFrame} from './stepFrame';

/** `unit` is set only where the user has overruled the file. */
export type Mapping = Columns & {unit?: FileUnit};

interface Props {
  frame: StepFrame;
  sheet: Sheet;
  mapping: Mapping;
  onChange: (mapping: Mapping) => void;
  onNext: () => void;
}

const ColumnsStep = ({
  frame,
  sheet,
  mapping,
  onChange,
  onNext,
}: Props): ReactElement => {
  const {field, weight} = mapping;
  const stated = weight === NO_COLUMN ? null : statedUnit(sheet, weight);
  const headings = sheet.headings.map((label, value) => ({value, label}));

  const picker = (
    name: keyof Columns,
    label: string,
    error?: string,
  ): ReactElement => {
    const example = sheet.examples[mapping[name]]?.trim();
    return (
      <Labelled
        label={label}
        hint={example && `First row: ${example}`}
        error={error}>
        <Picker
          label={label}
          prompt="Choose a column"
          options={
            name === 'date'
              ? [...headings, {value: NO_COLUMN, label: 'No dates'}]
              : headings
          }
          value={mapping[name]}
          onChange={column =>
            onChange({
              ...mapping,
              [name]: column,
              ...(name === 'weight' && {unit: undefined}),
            })
          }
        />
      </Labelled>
    );
  };

  const clash = field === weight && field !== NO_COLUMN;
  return (
    <StepPage
      {...frame}
      question="Which column is which?"
      nextDisabled={field === NO_COLUMN || weight === NO_COLUMN || clash}
      onNext={onNext}>
      {picker('field', 'Field names')}
      {picker(
        'weight',
        'Weights',
        clash ? 'That is the column of field names.' : undefined,
      )}
      {stated && stated !== 'ton' && (
        <Labelled label="Unit">
          <Picker
            label="Unit"
            options={UNIT_CHOICES}
            value={mapping.unit ?? stated}
            onChange={unit => onChange({...mapping, unit})}
          />
        </Labelled>
      )}
      {picker('date', 'Dates')}
    </StepPage>
  );
};

export default ColumnsStep;
