import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import type {EmptyStateProps} from '../../components/EmptyState';
import type {MoreLink} from '../../components/ListPage';
import type {Catalog, ReportFilter} from '../../core/reports/report';
import {TRACED_TABLES} from '../../database/lotTrace';

/** What the Reports tab hands to each of its views. */
export interface ViewProps {
  filter: ReportFilter;
  catalog: Catalog;
  /** The view switch and the filters. */
  header: ReactNode;
}

export const SESSION_TABLES = [...TRACED_TABLES, 'fields', 'lots'] as const;

export const NO_SESSIONS: EmptyStateProps = {
  icon: 'chart-bar',
  title: 'No finished sessions',
  message: 'Finish a field on the Apply tab, or widen the filters.',
};

export const olderSeasonsLink = (query: UseInfiniteQueryResult): MoreLink =>
  query.hasNextPage && {
    label: 'Show older seasons',
    onPress: () => query.fetchNextPage({cancelRefetch: false}),
  };
