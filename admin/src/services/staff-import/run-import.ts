import {
  ApiError,
  getErrorText,
  type ApiClient,
  type RouteResponse,
} from '@shiftlark/api';
import { splitIntoChunks } from '@shiftlark/domain/common';
import { MAX_INVITATIONS_PER_REQUEST } from '@shiftlark/domain/org';
import { LONG_REQUEST_OPTIONS, type BatchRunOptions } from '../request-options';
import type { ImportRow } from './create-import-preview';

export function isPendingRow({ status }: ImportRow): boolean {
  return status === 'new' || status === 'uninvited';
}

function applyResult(
  row: ImportRow,
  result: RouteResponse<'inviteUsers'>[number] | undefined,
): ImportRow {
  if (result?.user)
    return {
      ...row,
      status: result.user.invitedAt ? 'invited' : 'uninvited',
      problems: [],
    };
  // A row that failed with a server error stays pending, so that the next run retries it.
  const status = result?.error.code === 'internal' ? row.status : 'invalid';
  return {
    ...row,
    status,
    problems: [{ heading: undefined, text: getErrorText(result?.error) }],
  };
}

/** Invites `rows` in batches, and passes each batch's updated rows to `onProgress`. */
export async function runImport(
  api: ApiClient,
  rows: ImportRow[],
  { signal, onProgress }: BatchRunOptions<ImportRow>,
): Promise<void> {
  for (const batch of splitIntoChunks(rows, MAX_INVITATIONS_PER_REQUEST)) {
    if (signal.aborted) return;
    const users = batch.map(({ userId, profile }) => ({
      ...profile,
      id: userId,
    }));
    const results = await api.inviteUsers({ users }, LONG_REQUEST_OPTIONS);
    const updatedRows = batch.map((row, index) =>
      applyResult(row, results[index]),
    );
    onProgress(updatedRows);
    if (updatedRows.every(({ status }) => status === 'uninvited')) {
      throw new ApiError(
        'mail_unavailable',
        `None of ${batch.length} invitations in the batch was sent`,
      );
    }
  }
}
