import type {ReactElement} from 'react';
import ListPage from '../../components/ListPage';
import {useStoredParts} from '../../contexts';
import {fieldTotals} from '../../database/reports';
import ExportButtons from './ExportButtons';
import FieldCard from './FieldCard';
import {
  NO_SESSIONS,
  olderSeasonsLink,
  SESSION_TABLES,
  type ViewProps,
} from './reportView';
import TableHeadings from './TableHeadings';

const FieldsView = ({filter, catalog, header}: ViewProps): ReactElement => {
  const query = useStoredParts(
    ['fieldTotals', filter],
    SESSION_TABLES,
    (database, fromSeason) => fieldTotals(database, filter, fromSeason),
  );
  return (
    <ListPage
      title="Reports"
      query={query}
      items={query.data}
      keyOf={({season, fieldId}) => season + fieldId}
      renderItem={totals => <FieldCard totals={totals} catalog={catalog} />}
      more={olderSeasonsLink(query)}
      empty={NO_SESSIONS}
      header={
        <>
          {header}
          {!!query.data?.length && (
            <>
              <ExportButtons filter={filter} />
              <TableHeadings />
            </>
          )}
        </>
      }
    />
  );
};

export default FieldsView;
