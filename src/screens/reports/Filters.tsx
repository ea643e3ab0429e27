import type {ReactElement} from 'react';
import Row from '../../components/Row';
import type {Catalog, ReportFilter} from '../../core/reports/report';
import Picker from './Picker';

interface Props {
  filter: ReportFilter;
  onChange: (change: Partial<ReportFilter>) => void;
  seasons: number[];
  catalog: Catalog;
  /** Offers the season and the field alone. */
  short: boolean;
}

const NAMED = {
  fieldId: {label: 'Field', all: 'All fields', table: 'fields'},
  productId: {label: 'Product', all: 'All products', table: 'products'},
  equipmentId: {label: 'Equipment', all: 'All equipment', table: 'equipment'},
} as const;

const Filters = ({
  filter,
  onChange,
  seasons,
  catalog,
  short,
}: Props): ReactElement => {
  const byName = (key: keyof typeof NAMED): ReactElement => {
    const {label, all, table} = NAMED[key];
    // Equipment that was sold and deleted still has its seasons.
    const named = [...catalog[table].values()]
      .filter(
        each =>
          !each.deleted || table === 'equipment' || each.id === filter[key],
      )
      .map(({id, name, deleted}) => ({
        value: id,
        label: deleted ? `${name} (deleted)` : name,
      }))
      .sort((a, b) => a.label.localeCompare(b.label));
    return (
      <Picker
        label={label}
        options={[{value: null, label: all}, ...named]}
        value={filter[key]}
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
            ...seasons.map(season => ({value: season, label: String(season)})),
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
