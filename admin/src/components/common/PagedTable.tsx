import { Button } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { DataTable, type DataTableProps } from './DataTable';
import { QueryView } from './QueryView';

interface PagedTableProps<Row> extends Pick<
  DataTableProps<Row>,
  'columns' | 'empty'
> {
  query: UseInfiniteQueryResult<Row[]>;
}

/** A table of a route that is paged by cursor. */
export function PagedTable<Row extends { id: string }>({
  query,
  ...tableProps
}: PagedTableProps<Row>) {
  return (
    <>
      <QueryView query={query}>
        {(rows) => (
          <DataTable {...tableProps} rows={rows} pageSize={rows.length} />
        )}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="default"
          mx="auto"
          loading={query.isFetchingNextPage}
          onClick={() => void query.fetchNextPage()}
        >
          Show more
        </Button>
      )}
    </>
  );
}
