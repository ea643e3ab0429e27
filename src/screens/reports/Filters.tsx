import type {ReactElement} from 'react';
import {optionsByName} from '../../components/options';
import Picker from '../../components/Picker';
import Row from '../../components/Row';
import type {FilterChoices, ReportFilter} from '../../core/reports/report';

interface Props {
  filter: ReportFilter;
  onChange: (change: Partial<ReportFilter>) => void;
  choices: FilterChoices;
  /** Offers the season and the field alone. */
  short: boolean;
}

const NAMED = {
  fieldId: {label: 'Field', all: 'All fields', table: 'fields'},
  productId: {label: 'Product', all: 'All products', table: 'products'},
  equipmentId: {label: 'Equipment', all: 'All equipment', table: 'equipment'},
} as const;

const Filters = ({filter, onChange, choices, short}: Props): ReactElement => {
  const byName = (key: keyof typeof NAMED): ReactElement => {
    const {label, all, table} = NAMED[key];
    return (
      <Picker
        label={label}
        options={[{value: null, label: all}, ...optionsByName(choices[table])]}
        value={filter[key]}
        prompt="Deleted"
        onChange={id => onChange({[key]: id})}
      />
    );
  };
  return (
    <>
      <Row>
        <Picker
          label="Season"
          options={[
            {value: null, label: 'All seasons'},
            ...choices.seasons.all.map(season => ({
              value: season,
              label: String(season),
            })),
          ]}
          value={filter.season}
          prompt={String(filter.season)}
          onChange={season => onChange({season})}
        />
        {byName('fieldId')}
      </Row>
      {!short && (
        <Row>
          {byName('productId')}
          {byName('equipmentId')}
        </Row>
      )}
    </>
  );
};

export default Filters;
