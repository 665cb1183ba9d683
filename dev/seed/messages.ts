import { randomUUID } from 'node:crypto';
import { createThreadId } from '@shiftlark/domain/messages';
import type { User } from '@shiftlark/domain/org';
import {
  markAnnouncementRead,
  postAnnouncement,
} from '@shiftlark/functions/messages/announcement-commands';
import {
  markThreadRead,
  sendMessage,
} from '@shiftlark/functions/messages/thread-commands';
import type { SeededOrg } from './org';
import { createPastContext } from './past-context';

type MessageRow = [
  daysAgo: number,
  time: string,
  sender: 'employee' | 'manager',
  body: string,
];

/** One per employee, in staff order. Only the last message of each is unread. */
// prettier-ignore
const CONVERSATIONS: MessageRow[][] = [
  [
    [3, '08:21', 'employee', 'Morning! The bus is stuck at the roadworks, so I might be ten minutes late.'],
    [3, '08:24', 'manager', 'Thanks for letting me know. I’ll cover until you’re in.'],
    [1, '16:40', 'employee', 'Is there still a place on the first aid refresher?'],
    [1, '17:05', 'manager', 'There is, and I’ve put your name down. It’s 10:00 to 13:00 and counts as paid time.'],
  ],
  [
    [2, '19:12', 'manager', 'Would you be up for an extra shift next week? There’s one in Open shifts.'],
    [1, '18:30', 'employee', 'Possibly. I need to check childcare first. Can I tell you tomorrow?'],
  ],
  [
    [4, '14:10', 'employee', 'My locker key has snapped. Is there a spare?'],
    [4, '14:32', 'manager', 'Yes, in the office. Pop in before you leave.'],
  ],
];

const ANNOUNCEMENTS = [
  {
    daysAgo: 12,
    readShare: 1,
    title: 'Holiday requests for the next three months',
    body: 'Please send your holiday requests through Time Off by the end of the month. Where requests clash, we’ll go by who asked first.',
  },
  {
    daysAgo: 5,
    readShare: 0.8,
    title: 'Car park resurfacing',
    body: 'The staff car park is being resurfaced over the next fortnight. Please park on the street, and keep the delivery bay clear.',
  },
  {
    daysAgo: 1,
    readShare: 0.4,
    title: 'Fire drill next week',
    body: 'We’ll run a fire drill on one day shift and one evening shift next week.\n\nWhen you hear the alarm, leave by the nearest exit and meet at the assembly point. Stay clocked in: we use Who’s In for the roll call.',
  },
];

async function seedConversation(
  seededOrg: SeededOrg,
  employee: User,
  rows: MessageRow[],
): Promise<void> {
  const { manager } = seededOrg;
  const threadId = createThreadId(manager.id, employee.id);
  for (const [index, [daysAgo, time, sender, body]] of rows.entries()) {
    const context = createPastContext(
      seededOrg,
      { manager, employee }[sender],
      daysAgo,
      time,
    );
    if (index > 0)
      await markThreadRead(context, { threadId, sequenceNumber: index });
    await sendMessage(context, { id: randomUUID(), threadId, body });
  }
}

export async function seedMessages(seededOrg: SeededOrg): Promise<void> {
  const { manager, staff } = seededOrg;
  const team = staff
    .map(({ user }) => user)
    .filter(({ id }) => id !== manager.id);

  for (const [index, employee] of team.entries())
    await seedConversation(seededOrg, employee, CONVERSATIONS[index] ?? []);

  for (const { daysAgo, readShare, ...content } of ANNOUNCEMENTS) {
    const id = randomUUID();
    await postAnnouncement(
      createPastContext(seededOrg, manager, daysAgo, '10:15'),
      { ...content, id, siteIds: manager.siteIds },
    );
    const readers = team.slice(-Math.round(team.length * readShare));
    await Promise.all(
      readers.map((reader, index) =>
        markAnnouncementRead(
          createPastContext(
            seededOrg,
            reader,
            daysAgo,
            `${11 + (index % 9)}:${10 + ((index * 17) % 50)}`,
          ),
          { announcementId: id },
        ),
      ),
    );
  }
}
