import {
  Card,
  Divider,
  EmptyState,
  Group,
  Pagination,
  Table,
  Text,
  VisuallyHidden,
} from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';

/** A table at this width fits beside the sidebar on a laptop. */
const MAX_SCROLLED_WIDTH = 880;

export interface Column<Row> {
  /** Omitted for a column of buttons, which is right-aligned. */
  heading?: string;
  width?: number | string;
  isNumeric?: boolean;
  renderCell: (row: Row) => ReactNode;
}

export interface DataTableProps<Row> {
  rows: Row[];
  columns: Column<Row>[];
  empty?: { icon: LucideIcon; title: string; description: string };
  pageSize?: number;
}

export function DataTable<Row extends { id: string }>({
  rows,
  columns,
  empty,
  pageSize = 50,
}: DataTableProps<Row>) {
  const [requestedPageNumber, setPageNumber] = useState(1);
  const pageCount = Math.ceil(rows.length / pageSize);
  const pageNumber = Math.min(requestedPageNumber, pageCount);
  const startIndex = (pageNumber - 1) * pageSize;
  const pageRows = rows.slice(startIndex, startIndex + pageSize);

  if (rows.length === 0 && empty)
    return (
      <Card>
        <EmptyState {...empty} icon={<empty.icon />} />
      </Card>
    );
  return (
    <Card padding={0}>
      <Table.ScrollContainer
        minWidth={Math.min(columns.length * 180, MAX_SCROLLED_WIDTH)}
        type="native"
        tabIndex={0}
      >
        <Table horizontalSpacing="md" verticalSpacing="xs">
          <Table.Thead>
            <Table.Tr>
              {columns.map(({ heading, width, isNumeric }, index) => (
                <Table.Th
                  key={index}
                  w={width}
                  ta={isNumeric ? 'right' : 'left'}
                  c="dimmed"
                  fz="xs"
                  fw={600}
                >
                  {heading ?? <VisuallyHidden>Actions</VisuallyHidden>}
                </Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {pageRows.map((row) => (
              <Table.Tr key={row.id}>
                {columns.map(({ heading, isNumeric, renderCell }, index) => (
                  <Table.Td key={index} ta={isNumeric ? 'right' : 'left'}>
                    {heading ? (
                      renderCell(row)
                    ) : (
                      <Group justify="flex-end" gap={4} wrap="nowrap">
                        {renderCell(row)}
                      </Group>
                    )}
                  </Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
      {pageCount > 1 && (
        <>
          <Divider />
          <Group justify="space-between" px="md" py="sm">
            <Text size="sm" c="dimmed">
              {startIndex + 1}–{startIndex + pageRows.length} of {rows.length}
            </Text>
            <Pagination
              total={pageCount}
              value={pageNumber}
              onChange={setPageNumber}
              withControls={false}
            />
          </Group>
        </>
      )}
    </Card>
  );
}
