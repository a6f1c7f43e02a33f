import type { Key, ReactElement, ReactNode } from 'react';
import type { PagedQuery } from '../api/hooks';
import { Page } from './Page';
import { PagedView } from './PagedView';
import { Table, type Column } from './Table';

interface TablePageProps<Row> {
  title: string;
  controls?: ReactNode;
  query: PagedQuery<Row>;
  columns: Column<Row>[];
  empty: ReactNode;
}

export function TablePage<Row extends { id: Key }>({
  title,
  controls,
  query,
  columns,
  empty,
}: TablePageProps<Row>): ReactElement {
  return (
    <Page title={title} controls={controls}>
      <PagedView query={query} empty={empty}>
        {rows => <Table label={title} columns={columns} rows={rows} />}
      </PagedView>
    </Page>
  );
}
