import { hasErrorCode, type ApiClient, type CodedError } from '@shiftlark/api';
import { sortBy } from '@shiftlark/domain/common';
import type { User } from '@shiftlark/domain/org';
import type { LocalDate } from '@shiftlark/domain/time';
import pMap from 'p-map';
import type { BatchRunOptions } from '../request-options';
import { matchPayslips, type PayslipMatch } from './match-payslips';
import { findPdfViolation, uploadPdf } from './upload-pdf';

const UPLOAD_CONCURRENCY = 4;

export interface PayslipRow {
  /** The id of the document to create, so that a retry issues no duplicate. */
  id: string;
  file: File;
  match: PayslipMatch;
  /** The recipient, from `match` or chosen by the admin. A row without one is not issued. */
  userId: string | null;
  /** `unconfirmed` follows a request with no answer. The payslip may exist, so its recipient can no longer change. */
  status: 'pending' | 'unconfirmed' | 'issued' | 'refused';
  error: CodedError | null;
}

export interface PayRunDetails {
  title: string;
  issuedAt: LocalDate;
}

export function isPendingPayslip({ status, userId }: PayslipRow): boolean {
  return userId !== null && (status === 'pending' || status === 'unconfirmed');
}

/** Returns one row per file, with those that need the admin's attention first. */
export function createPayslipRows(
  files: File[],
  users: User[],
  orgName: string,
): PayslipRow[] {
  // Deactivated users take part in matching, so that their payslip cannot go to a namesake.
  const matches = matchPayslips(
    files.map(({ name }) => name),
    users,
    orgName,
  );
  const activeUserIds = new Set(
    users.filter(({ status }) => status === 'active').map(({ id }) => id),
  );
  const rows = files.map((file, index): PayslipRow => {
    const match = matches[index] ?? { userId: null, candidateIds: [] };
    const error = findPdfViolation(file);
    const userId =
      !error && match.userId && activeUserIds.has(match.userId)
        ? match.userId
        : null;
    return {
      id: crypto.randomUUID(),
      file,
      match,
      userId,
      status: error ? 'refused' : 'pending',
      error,
    };
  });
  return sortBy(rows, ({ userId }) => Number(userId !== null));
}

/** A refused file blocks no other. Any other failure ends the run, and its rows can be retried. */
export async function issuePayslips(
  api: ApiClient,
  rows: PayslipRow[],
  { signal, onProgress }: BatchRunOptions<PayslipRow>,
  details: PayRunDetails,
): Promise<void> {
  async function issuePayslip(row: PayslipRow): Promise<void> {
    const { id, userId, file } = row;
    if (signal.aborted || !userId) return;
    try {
      await api.issueDocument({
        ...details,
        id,
        userId,
        kind: 'payslip',
        uploadId: await uploadPdf(api, file),
      });
      onProgress([{ ...row, status: 'issued' }]);
    } catch (error) {
      const isRefusal = hasErrorCode(
        error,
        'duplicate_payslip',
        'pdf_required',
        'file_type_unsupported',
        'file_unreadable',
        'upload_unavailable',
        'not_found',
      );
      onProgress([
        isRefusal
          ? { ...row, status: 'refused', error }
          : { ...row, status: 'unconfirmed' },
      ]);
      if (!isRefusal) throw error;
    }
  }
  await pMap(rows, issuePayslip, { concurrency: UPLOAD_CONCURRENCY });
}
