import { deleteUploadTask } from '../files/delete-upload-task';
import type { TaskDefinition } from '../scheduler/tasks';
import { expiryReminderTask } from './expiry-reminder';

export const documentsTasks: TaskDefinition<never>[] = [
  deleteUploadTask,
  expiryReminderTask,
];
