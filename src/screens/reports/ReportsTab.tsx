import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useEffect, useState, type ReactElement} from 'react';
import Choice from '../../components/Choice';
import {optionsOf} from '../../components/options';
import Page from '../../components/Page';
import {useStored} from '../../contexts';
import type {ReportFilter} from '../../core/reports/report';
import {listSeasons} from '../../database/reports';
import type {TabParams} from '../routes';
import {useCatalog} from '../session/useSessionNames';
import Filters from './Filters';
import ReportList from './ReportList';

const VIEWS = optionsOf(['sessions', 'fields', 'harvest']);

const ReportsTab = ({
  route: {params},
}: BottomTabScreenProps<TabParams, 'Reports'>): ReactElement => {
  const [view, setView] = useState(VIEWS[0].value);
  const [chosen, setChosen] = useState<ReportFilter>({});
  useEffect(() => params && setChosen(params), [params]);
  const catalog = useCatalog();
  const seasons = useStored(
    'seasons',
    ['sessions', 'harvestRecords'],
    listSeasons,
  );
  if (!seasons.data || !catalog.data) {
    return <Page title="Reports" pending={seasons.data ? catalog : seasons} />;
  }

  const {all, lastWorked, lastHarvested} = seasons.data;
  const harvest = view === 'harvest';
  const filter = {season: (harvest && lastHarvested) || lastWorked, ...chosen};
  return (
    <ReportList view={view} filter={filter} catalog={catalog.data}>
      <Choice
        bare
        label="Report"
        options={VIEWS}
        value={view}
        onChange={setView}
      />
      <Filters
        filter={filter}
        onChange={change => setChosen({...chosen, ...change})}
        seasons={all}
        short={harvest}
      />
    </ReportList>
  );
};

export default ReportsTab;
