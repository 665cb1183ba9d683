import { formatDateWithYear } from '@shiftlark/domain/time';
import type { ErrorTextTable } from './types';

export const documentsErrorTexts = {
  file_empty: 'That file is empty. Choose another one.',
  file_too_large: ({ maxMegabytes }: { maxMegabytes: number }) =>
    `That file is too large. The limit is ${maxMegabytes} MB.`,
  file_type_unsupported:
    'That file isn’t a PDF, JPEG or PNG. Choose another one.',
  too_many_files: ({ maxCount }: { maxCount: number }) =>
    `You can attach up to ${maxCount}, so the rest weren’t added.`,
  file_unreadable: 'That file couldn’t be read. Choose another one.',
  photo_required: 'Choose a photo, not a PDF.',
  pdf_required: 'That file isn’t a PDF. Save it as a PDF and try again.',
  upload_unavailable:
    'An attached file is no longer available. Remove it and add it again.',
  duplicate_payslip: ({
    userName,
    issuedAt,
  }: {
    userName: string;
    issuedAt: string;
  }) =>
    `This file has already been issued to ${userName}, for ${formatDateWithYear(issuedAt)}.`,
  document_limit_reached: ({ maxCount }: { maxCount: number }) =>
    `One person can have up to ${maxCount} documents, and that limit has been reached.`,
  document_signed: 'This document has been signed, so it can’t be changed.',
  document_unsigned: 'This document hasn’t been signed yet.',
  signature_not_required: 'This document doesn’t need a signature.',
  document_locked:
    'This document is part of your employer’s records, so it can’t be deleted.',
  reminder_not_needed: 'There’s nothing to remind them about.',
  reminder_already_sent: 'They’ve already had a reminder today.',
} satisfies ErrorTextTable;
