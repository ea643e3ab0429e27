import type {ReactElement} from 'react';
import {optionsByName} from '../../components/options';
import Picker from '../../components/Picker';
import Row from '../../components/Row';
import type {ReportFilter} from '../../core/reports/report';
import {useByName} from '../catalog/catalogs';

interface Props {
  filter: ReportFilter;
  onChange: (change: ReportFilter) => void;
  seasons: number[];
  /** Offers the season and the field alone. */
  short: boolean;
}

const WORDS = {
  season: {label: 'Season', all: 'All seasons'},
  fieldId: {label: 'Field', all: 'All fields'},
  productId: {label: 'Product', all: 'All products'},
  equipmentId: {label: 'Equipment', all: 'All equipment'},
};

const Filters = ({filter, onChange, seasons, short}: Props): ReactElement => {
  const options = {
    season: seasons.map(value => ({value, label: String(value)})),
    fieldId: optionsByName(useByName('fields').data ?? []),
    productId: optionsByName(useByName('products').data ?? []),
    equipmentId: optionsByName(useByName('equipment').data ?? []),
  };
  const picker = (key: keyof typeof WORDS): ReactElement => (
    <Picker<string | number | null>
      key={key}
      label={WORDS[key].label}
      options={[{value: null, label: WORDS[key].all}, ...options[key]]}
      value={filter[key] ?? null}
      prompt={key === 'season' ? String(filter.season) : 'Deleted'}
      onChange={value => onChange({[key]: value})}
    />
  );
  return (
    <>
      <Row>{[picker('season'), picker('fieldId')]}</Row>
      {!short && <Row>{[picker('productId'), picker('equipmentId')]}</Row>}
    </>
  );
};

export default Filters;
