import { useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session-context';
import {
  createImportPreview,
  type ImportRow,
} from '../../services/staff-import/create-import-preview';
import { readStaffTable } from '../../services/staff-import/read-staff-table';
import {
  isPendingRow,
  runImport,
} from '../../services/staff-import/run-import';
import { useAction } from '../common/useAction';
import { useBatchRun } from '../common/useBatchRun';
import { getStaffQueryOptions } from './useStaff';

export function useImportPreview() {
  const { api, org, today } = useSession();
  const queryClient = useQueryClient();
  return useAction(async (file: File) => {
    const table = await readStaffTable(file);
    if ('problem' in table) return table;
    // The cached list may predate an interrupted import.
    const [users, sites] = await Promise.all([
      queryClient.fetchQuery({ ...getStaffQueryOptions(api), staleTime: 0 }),
      api.listSites(),
    ]);
    return createImportPreview(table, { org, sites, users, today });
  });
}

export function useImportRun(initialRows: ImportRow[]) {
  const { api } = useSession();
  return useBatchRun(initialRows, {
    isPendingRow,
    processRows: (rows, options) => runImport(api, rows, options),
    invalidatedKey: getStaffQueryOptions(api).queryKey,
  });
}
