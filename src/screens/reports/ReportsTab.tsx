import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useEffect, useState, type ReactElement} from 'react';
import Choice from '../../components/Choice';
import {optionsByName, optionsOf} from '../../components/options';
import Page from '../../components/Page';
import Picker from '../../components/Picker';
import Row from '../../components/Row';
import {useStored} from '../../contexts';
import type {ReportFilter} from '../../core/reports/report';
import {listByName} from '../../database/catalog';
import {listSeasons} from '../../database/reports';
import type {TabParams} from '../routes';
import {useCatalog} from '../session/useSessionNames';
import FieldsView from './FieldsView';
import SessionsView from './SessionsView';

const VIEWS = optionsOf(['sessions', 'fields', 'harvest']);
const FILTERS = {
  season: {label: 'Season', all: 'All seasons'},
  fieldId: {label: 'Field', all: 'All fields'},
  productId: {label: 'Product', all: 'All products'},
  equipmentId: {label: 'Equipment', all: 'All equipment'},
};

const ReportsTab = ({
  route: {params},
}: BottomTabScreenProps<TabParams, 'Reports'>): ReactElement => {
  const [view, setView] = useState(VIEWS[0].value);
  const [chosen, setChosen] = useState<ReportFilter>({});
  useEffect(() => params && setChosen(params), [params]);
  const catalog = useCatalog();
  const choices = useStored(
    'reportChoices',
    ['fields', 'products', 'equipment', 'sessions', 'harvestRecords'],
    async database => {
      const {all, ...latest} = await listSeasons(database);
      return {
        ...latest,
        season: all.map(value => ({value, label: String(value)})),
        fieldId: optionsByName(await listByName(database, 'fields')),
        productId: optionsByName(await listByName(database, 'products')),
        equipmentId: optionsByName(await listByName(database, 'equipment')),
      };
    },
  );
  const {data} = choices;
  if (!data || !catalog.data) {
    return <Page title="Reports" pending={data ? catalog : choices} />;
  }

  const harvest = view === 'harvest';
  const season = (harvest && data.lastHarvested) || data.lastWorked;
  const filter = {season, ...chosen};
  const picker = (key: keyof ReportFilter): ReactElement => (
    <Picker<string | number | null>
      key={key}
      label={FILTERS[key].label}
      options={[{value: null, label: FILTERS[key].all}, ...data[key]]}
      value={filter[key] ?? null}
      prompt={key === 'season' ? String(filter.season) : 'Deleted'}
      onChange={value => setChosen({...chosen, [key]: value})}
    />
  );
  const header = (
    <>
      <Choice
        bare
        label="Report"
        options={VIEWS}
        value={view}
        onChange={setView}
      />
      <Row>{[picker('season'), picker('fieldId')]}</Row>
      {!harvest && <Row>{[picker('productId'), picker('equipmentId')]}</Row>}
    </>
  );
  const View = view === 'sessions' ? SessionsView : FieldsView;
  return <View {...{filter, header, harvest}} catalog={catalog.data} />;
};

export default ReportsTab;
