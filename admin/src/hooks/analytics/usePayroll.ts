import {
  createCsvFile,
  fetchRangePages,
  formatPayrollTable,
  mergePayrolls,
} from '@shiftlark/domain/analytics';
import type { DateRange } from '@shiftlark/domain/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../../contexts/session-context';

/** `progress` is `null` unless a range of several pages is loading. */
export function usePayroll(range: DateRange) {
  const { api, org } = useSession();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState<number | null>(null);
  const queryKey = ['analytics', 'payroll', range];

  function fetchPayroll({ signal }: { signal?: AbortSignal }) {
    return fetchRangePages(
      range,
      (input) => api.getOrgPayroll(input, { signal }),
      setProgress,
    )
      .then(mergePayrolls)
      .finally(() => setProgress(null));
  }

  /** Builds the file from a new response, never from the cache. */
  async function createFile(): Promise<File> {
    const payroll = await fetchPayroll({});
    queryClient.setQueryData(queryKey, payroll);
    const { fileName, content } = createCsvFile(`Payroll ${org.name}`, range, [
      formatPayrollTable(payroll),
    ]);
    return new File([content], fileName, { type: 'text/csv' });
  }

  return {
    query: useQuery({ queryKey, queryFn: fetchPayroll }),
    progress,
    createFile,
  };
}
