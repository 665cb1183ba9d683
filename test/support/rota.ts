import { randomUUID } from 'node:crypto';
import {
  createDraftShift,
  createShiftInterval,
  publishDraftShift,
} from '@shiftlark/domain/rota';
import { runScheduleTransaction } from '@shiftlark/functions/derived/schedule-transaction';
import { writeShifts } from '@shiftlark/functions/rota/write-shifts';

/** `fields` has either `date`, with optional local times, or `start` and `end`. A null `userId` gives an open shift. */
export function buildTestShift(
  org,
  {
    date,
    startTime = '09:00',
    endTime = '17:00',
    start,
    end,
    isDraft = false,
    ...fields
  },
) {
  const { now } = org.createContext();
  const interval = start
    ? { start: new Date(start).toISOString(), end: new Date(end).toISOString() }
    : createShiftInterval({ date, startTime, endTime, timezone: org.timezone });
  const draft = createDraftShift(
    {
      id: randomUUID(),
      siteId: org.site.id,
      breakMin: 30,
      note: '',
      ...interval,
      ...fields,
    },
    now,
  );
  return isDraft ? draft : publishDraftShift(draft, now);
}

/** Stores one shift per element of `fieldsList`, with its reminder task but no notification. */
export function createTestShifts(org, fieldsList) {
  const context = org.createContext();
  return runScheduleTransaction(context, (transaction) =>
    writeShifts(
      context,
      transaction,
      fieldsList.map((fields) => buildTestShift(org, fields)),
      [],
    ),
  );
}

export async function createPublishedShift(org, fields) {
  return (await createTestShifts(org, [fields]))[0];
}

export function offerTestSwap(user, fromShift, toShift) {
  return user.api.offerSwap({
    id: randomUUID(),
    fromShiftId: fromShift.id,
    toShiftId: toShift.id,
  });
}

/** Publishes a shift for each user on their element of `dates`, and returns the accepted swap of the two. */
export async function createAcceptedTestSwap(org, proposer, colleague, dates) {
  const shifts = await createTestShifts(
    org,
    [proposer, colleague].map(({ id }, index) => ({
      userId: id,
      date: dates[index],
    })),
  );
  const { id } = await offerTestSwap(proposer, ...shifts);
  return colleague.api.answerSwap({ swapId: id, status: 'accepted' });
}
