import {
  createCsvFile,
  fetchRangePages,
  formatIssueCounts,
  formatPayrollTable,
  mergePayrolls,
  type CsvTable,
  type SiteRange,
} from '@shiftlark/domain/analytics';
import type { ReportKind } from '@shiftlark/domain/reports';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useAdapters, useApi, useSiteName } from '@/hooks/common';
import { requestConfirmation, showError } from '@/services/common';
import { useRangeQuery } from './useRangeQuery';

export interface TableExport {
  kind: 'entries' | ReportKind;
  title: string;
}

function useCsvSharer(filter: SiteRange) {
  const { fileSharer } = useAdapters();
  const siteName = useSiteName(filter.siteId);
  return (title: string, tables: CsvTable[]) =>
    fileSharer.shareFile({
      ...createCsvFile(`${title} ${siteName}`, filter, tables),
      contentType: 'text/csv',
      encoding: 'utf8',
    });
}

/** Unmounting cancels the export. */
export function useTableExport(filter: SiteRange) {
  const api = useApi();
  const shareCsv = useCsvSharer(filter);
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  const mutation = useMutation({
    async mutationFn({ kind, title }: TableExport) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const tables = await fetchRangePages(
        filter,
        (input) =>
          kind === 'entries'
            ? api.exportEntries(input, { signal })
            : api.exportReportLog({ ...input, kind }, { signal }),
        setProgress,
      );
      await shareCsv(title, tables);
    },
    onSettled: () => setProgress(null),
  });
  return { mutation, progress };
}

export function usePayrollExport(filter: SiteRange) {
  const shareCsv = useCsvSharer(filter);
  const { query, progress } = useRangeQuery({
    keyPrefix: ['analytics', 'payroll'],
    input: filter,
    fetchPage: useApi().getTeamPayroll,
    mergePages: mergePayrolls,
    staleTime: 0,
  });
  const mutation = useMutation({
    // The file is built from a new response, never from the cache.
    async mutationFn() {
      const { data: payroll, dataUpdatedAt } = await query.refetch({
        throwOnError: true,
      });
      // Unmounting cancels the refetch, which then resolves with the cached data.
      if (!payroll || dataUpdatedAt === query.dataUpdatedAt) return;
      const isConfirmed =
        payroll.issues.length === 0 ||
        (await requestConfirmation({
          title: 'Someone could be underpaid',
          message: `Still to sort out: ${formatIssueCounts(payroll.issues)}. The file notes them beside each name.`,
          confirmLabel: 'Export anyway',
        }));
      if (isConfirmed) await shareCsv('Payroll', [formatPayrollTable(payroll)]);
    },
    onError: showError,
  });
  return { query, progress, mutation };
}
