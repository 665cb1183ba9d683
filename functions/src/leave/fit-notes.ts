import { ApiError } from '@shiftlark/api';
import { MAX_FIT_NOTE_COUNT } from '@shiftlark/domain/leave';
import { formatDate } from '@shiftlark/domain/time';
import { createNotFoundError } from '../db/read';
import { attachUpload } from '../files/attachments';
import { createFileUrl } from '../files/file-urls';
import type { Handler } from '../http/handler';
import { getOwnedRecord, runRecordTransaction } from './absence-access';
import { notifyManagers } from './absence-notifications';
import { writeSickness } from './write-sickness';

export const attachFitNote: Handler<'attachFitNote'> = (
  context,
  { reportId, uploadId },
) =>
  runRecordTransaction(
    context,
    context.db.sicknessReports.doc(reportId),
    async (transaction, report) => {
      if (report.fitNotes.some(({ id }) => id === uploadId)) return report;
      if (report.fitNotes.length >= MAX_FIT_NOTE_COUNT) {
        throw new ApiError(
          'fit_note_limit_reached',
          `report.fitNotes has the maximum length of ${MAX_FIT_NOTE_COUNT}`,
        );
      }
      const fitNotes = [
        ...report.fitNotes,
        await attachUpload(context, transaction, uploadId),
      ];
      await notifyManagers(context, transaction, report, {
        title: `Document added for ${report.userName}`,
        body: `It’s for the absence from ${formatDate(report.startDate)}.`,
      });
      return writeSickness(
        context,
        transaction,
        { ...report, fitNotes },
        'updated',
      );
    },
  );

export const getFitNoteUrl: Handler<'getFitNoteUrl'> = async (
  context,
  { reportId, fileId },
) => {
  const [report] = await getOwnedRecord(
    context,
    context.db.sicknessReports.doc(reportId),
  );
  const file = report.fitNotes.find(({ id }) => id === fileId);
  if (!file) throw createNotFoundError();
  return { fileUrl: await createFileUrl(context, file) };
};
