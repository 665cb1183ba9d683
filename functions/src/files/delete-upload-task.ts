import { findRecord } from '../db/read';
import type { TaskDefinition } from '../scheduler/tasks';
import { getFilePath } from './file-urls';

/** Deletes an upload that no record uses. */
export const deleteUploadTask: TaskDefinition<{ uploadId: string }> = {
  kind: 'delete_upload',
  async runTask(context, transaction, { uploadId }) {
    const reference = context.db.uploads.doc(uploadId);
    const upload = await findRecord(reference, transaction);
    if (!upload || upload.status === 'attached') return;
    await context.services.fileStore.deleteFile(getFilePath(context, uploadId));
    transaction.delete(reference);
  },
};
