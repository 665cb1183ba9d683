import { isFitNoteDue } from '@shiftlark/domain/leave';
import { findRecord } from '../db/read';
import type { TaskDefinition } from '../scheduler/tasks';
import { notifyOwner, publishAbsenceChange } from './absence-notifications';

export const fitNoteReminderTask: TaskDefinition<{ reportId: string }> = {
  kind: 'fit_note_reminder',
  async runTask(context, transaction, { reportId }) {
    const report = await findRecord(
      context.db.sicknessReports.doc(reportId),
      transaction,
    );
    if (!report || !isFitNoteDue(report, context.today)) return;
    notifyOwner(context, transaction, report, {
      title: 'A document is needed for your absence',
      body: 'Open Shiftlark to add it, or to say you’re back.',
    });
    publishAbsenceChange(context, transaction, report);
  },
};

export const leaveTasks: TaskDefinition<never>[] = [fitNoteReminderTask];
