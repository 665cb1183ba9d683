import type { ApiClient, RouteInput } from '@shiftlark/api';
import { useSession } from '../../contexts/session-context';
import {
  isPendingPayslip,
  issuePayslips,
  type PayRunDetails,
  type PayslipRow,
} from '../../services/documents/pay-run';
import { uploadPdf } from '../../services/documents/upload-pdf';
import { LONG_REQUEST_OPTIONS } from '../../services/request-options';
import { useAction } from '../common/useAction';
import { useBatchRun } from '../common/useBatchRun';
import { usePagedQuery } from '../common/usePagedQuery';

type WithFile<Input> = Omit<Input, 'uploadId'> & { file: File };

const invalidatedKey = ['documents'];

export function useIssuedDocuments(filter: RouteInput<'listIssuedDocuments'>) {
  const { api } = useSession();
  return usePagedQuery(['documents', 'issued', filter], (cursor) =>
    api.listIssuedDocuments({ ...filter, cursor }),
  );
}

export function usePolicies() {
  const { api } = useSession();
  return usePagedQuery(['documents', 'policies'], (cursor) =>
    api.listPolicies({ cursor }),
  );
}

export function usePolicySignatures(
  filter: RouteInput<'listPolicySignatures'>,
) {
  const { api } = useSession();
  return usePagedQuery(['documents', 'signatures', filter], (cursor) =>
    api.listPolicySignatures({ ...filter, cursor }),
  );
}

export function usePayRun(initialRows: PayslipRow[]) {
  const { api } = useSession();
  return useBatchRun(initialRows, {
    isPendingRow: isPendingPayslip,
    processRows: (rows, options, details: PayRunDetails) =>
      issuePayslips(api, rows, options, details),
    invalidatedKey,
  });
}

export function useIssueContract() {
  const { api } = useSession();
  return useAction(
    async ({ file, ...fields }: WithFile<RouteInput<'issueDocument'>>) =>
      api.issueDocument({ ...fields, uploadId: await uploadPdf(api, file) }),
    { invalidatedKey, successText: 'Contract issued' },
  );
}

export function useIssuePolicy() {
  const { api } = useSession();
  return useAction(
    async ({ file, ...fields }: WithFile<RouteInput<'issuePolicy'>>) =>
      api.issuePolicy(
        { ...fields, uploadId: await uploadPdf(api, file) },
        LONG_REQUEST_OPTIONS,
      ),
    { invalidatedKey, successText: 'Policy issued' },
  );
}

export function useWithdrawal(
  sendRequest: (api: ApiClient) => Promise<unknown>,
) {
  const { api } = useSession();
  return useAction(() => sendRequest(api), {
    invalidatedKey,
    successText: 'Document withdrawn',
  });
}
