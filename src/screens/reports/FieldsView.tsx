import type {ReactElement} from 'react';
import ListPage from '../../components/ListPage';
import {useStoredParts} from '../../contexts';
import {groupBy} from '../../core/collections';
import {fieldTotals} from '../../database/reports';
import ExportButtons from './ExportButtons';
import FieldCard from './FieldCard';
import {
  NO_SESSIONS,
  olderSeasonsLink,
  SESSION_TABLES,
  type ViewProps,
} from './reportView';
import SeasonCard from './SeasonCard';
import TableHeadings from './TableHeadings';

const FieldsView = ({filter, catalog, header}: ViewProps): ReactElement => {
  const query = useStoredParts(
    ['fieldTotals', filter],
    SESSION_TABLES,
    (database, fromSeason) => fieldTotals(database, filter, fromSeason),
  );
  // Each season's fields follow their totals.
  const items =
    query.data &&
    [...groupBy(query.data, field => field.season).values()].flatMap(fields => [
      fields,
      ...fields,
    ]);
  return (
    <ListPage
      title="Reports"
      query={query}
      items={items}
      keyOf={item =>
        Array.isArray(item) ? `${item[0].season}` : item.season + item.fieldId
      }
      renderItem={item =>
        Array.isArray(item) ? (
          <SeasonCard fields={item} catalog={catalog} />
        ) : (
          <FieldCard totals={item} catalog={catalog} />
        )
      }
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
