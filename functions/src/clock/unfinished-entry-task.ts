import { isDeepStrictEqual } from 'node:util';
import { addMinutes, formatDate, toLocalTime } from '@shiftlark/domain/time';
import { findRecord } from '../db/read';
import { notifyAboutEntry } from '../timesheet/notify-entry';
import {
  CLOCK_OUT_REMINDER_DELAY_MIN,
  saveTimeline,
  UNFINISHED_ENTRY_TASK_KIND,
  type UnfinishedEntryTask,
} from '../timesheet/save-timeline';
import { loadTimeline } from '../timesheet/timeline';

/**
 * Runs shortly after a clock-in to read the rota, after the shift's end to send the
 * reminder, and at the expiry to ask for the finish time. A clock-out makes it a no-op.
 */
export const unfinishedEntryTask: UnfinishedEntryTask = {
  kind: UNFINISHED_ENTRY_TASK_KIND,
  async runTask(context, transaction, { userId, entryId }) {
    const { db, org, now } = context;
    const user = await findRecord(db.users.doc(userId));
    if (!user) return;
    const timeline = await loadTimeline(context, transaction, user);
    let [entry] = await timeline.listEntries([entryId]);
    if (entry?.end !== null) return;
    if (entry.status === 'running') {
      entry = await timeline.refreshExpiry(entry, now);
      if (!isDeepStrictEqual(entry, timeline.storedEntries.get(entryId)))
        await saveTimeline(timeline);
    }

    if (entry.status === 'queried') {
      notifyAboutEntry(timeline, entry, {
        title: 'What time did you finish?',
        body: `You didn’t clock out on ${formatDate(entry.date)}. Add your finish time so that your hours count.`,
      });
    }
    if (entry.status !== 'running') return;

    if (entry.schedule) {
      const reminderAt = addMinutes(
        entry.schedule.end,
        CLOCK_OUT_REMINDER_DELAY_MIN,
      );
      if (now < reminderAt) return { dueAt: reminderAt };
      notifyAboutEntry(timeline, entry, {
        category: 'reminders',
        title: 'You’re still clocked in',
        body: `Your shift ended at ${toLocalTime(entry.schedule.end, org.timezone)}. Clock out if you’ve finished.`,
        link: { screen: 'Clock' },
      });
    }
    return { dueAt: entry.expiresAt };
  },
};
