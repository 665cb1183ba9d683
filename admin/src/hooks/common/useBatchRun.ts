import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { BatchRunOptions } from '../../services/request-options';
import { useAction } from './useAction';

/** Holds the rows of a bulk operation and runs it over the pending ones. It stops when the component unmounts. */
export function useBatchRun<Row extends { id: string }, Input = void>(
  initialRows: Row[],
  {
    isPendingRow,
    processRows,
    invalidatedKey,
  }: {
    isPendingRow: (row: Row) => boolean;
    processRows: (
      pendingRows: Row[],
      options: BatchRunOptions<Row>,
      input: Input,
    ) => Promise<void>;
    invalidatedKey: QueryKey;
  },
) {
  const [rows, setRows] = useState(initialRows);
  const [progress, setProgress] = useState({
    completedCount: 0,
    totalCount: 0,
  });
  const controller = useRef<AbortController>(null);
  const pendingRows = rows.filter(isPendingRow);
  useEffect(() => () => controller.current?.abort(), []);

  function updateRows(updatedRows: Row[]): void {
    setRows((currentRows) =>
      currentRows.map(
        (row) => updatedRows.find(({ id }) => id === row.id) ?? row,
      ),
    );
  }

  function onProgress(updatedRows: Row[]): void {
    updateRows(updatedRows);
    setProgress(({ completedCount, totalCount }) => ({
      completedCount: completedCount + updatedRows.length,
      totalCount,
    }));
  }

  const run = useAction(
    (input: Input) => {
      controller.current = new AbortController();
      setProgress({ completedCount: 0, totalCount: pendingRows.length });
      return processRows(
        pendingRows,
        { signal: controller.current.signal, onProgress },
        input,
      );
    },
    { invalidatedKey },
  );
  return {
    rows,
    pendingRows,
    progress,
    run,
    updateRows,
    stopRun: () => controller.current?.abort(),
  };
}
