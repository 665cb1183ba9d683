import { ApiError, type ApiClient, type CodedError } from '@shiftlark/api';
import { findFileSizeViolation } from '@shiftlark/domain/files';
import { LONG_REQUEST_OPTIONS } from '../request-options';

const uploadIdsByFile = new WeakMap<File, string>();

/** The server identifies the type by content; this check only refuses early. */
export function findPdfViolation(file: File): CodedError | null {
  return /\.pdf$/i.test(file.name)
    ? findFileSizeViolation(file.size)
    : { code: 'pdf_required' };
}

/** Returns the upload's id, which is the same for each retry with one `file`. */
export async function uploadPdf(api: ApiClient, file: File): Promise<string> {
  const uploadId = uploadIdsByFile.get(file) ?? crypto.randomUUID();
  uploadIdsByFile.set(file, uploadId);
  const bytes = await file.arrayBuffer().catch(() => {
    throw new ApiError(
      'upload_unavailable',
      'file was moved or modified after it was selected',
    );
  });
  await api.uploadAdminFile({ uploadId }, { ...LONG_REQUEST_OPTIONS, bytes });
  return uploadId;
}
