import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useEffect, useState, type ReactElement} from 'react';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import Segmented from '../../components/Segmented';
import {useStored} from '../../contexts';
import {NO_FILTER, type ReportFilter} from '../../core/reports/report';
import {filterChoices} from '../../database/reportChoices';
import {readCatalog} from '../../database/reports';
import HarvestView from '../harvest/HarvestView';
import type {TabParams} from '../routes';
import FieldsView from './FieldsView';
import Filters from './Filters';
import SessionsView from './SessionsView';

const VIEWS = {
  Sessions: SessionsView,
  Fields: FieldsView,
  Harvest: HarvestView,
};
type ViewName = keyof typeof VIEWS;

const VIEW_OPTIONS = (Object.keys(VIEWS) as ViewName[]).map(name => ({
  value: name,
  label: name,
}));

const ReportsTab = ({
  route: {params},
}: BottomTabScreenProps<TabParams, 'Reports'>): ReactElement => {
  const [viewName, setViewName] = useState<ViewName>('Sessions');
  const [chosen, setChosen] = useState<Partial<ReportFilter>>({});
  useEffect(() => params && setChosen(params), [params]);
  const query = useStored(
    'reportChoices',
    ['fields', 'products', 'equipment', 'lots', 'sessions', 'harvestRecords'],
    async database => ({
      catalog: await readCatalog(database),
      choices: await filterChoices(database),
    }),
  );
  if (!query.data) {
    return (
      <Page title="Reports">
        <Pending query={query} />
      </Page>
    );
  }

  const {catalog, choices} = query.data;
  const {seasons} = choices;
  const comparing = viewName === 'Harvest';
  const season = (comparing && seasons.lastHarvested) || seasons.lastWorked;
  const filter = {...NO_FILTER, season, ...chosen};
  const View = VIEWS[viewName];
  return (
    <View
      filter={filter}
      catalog={catalog}
      header={
        <>
          <Segmented
            label="Report"
            options={VIEW_OPTIONS}
            value={viewName}
            onChange={setViewName}
          />
          <Filters
            filter={filter}
            onChange={change => setChosen({...chosen, ...change})}
            choices={choices}
            short={comparing}
          />
        </>
      }
    />
  );
};

export default ReportsTab;
