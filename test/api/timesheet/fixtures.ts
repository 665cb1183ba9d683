import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { server } from '../../support/api-test';
import { createManagedPair } from '../../support/org';
import { buildClockEvent } from '../../support/timesheet';
import { setTime, toJanuaryInstant } from './january-times';

/** `text` is `type time`, such as `in 09:00`. */
export function buildEvent(user, text, fields) {
  const [type, time] = text.split(' ');
  return buildClockEvent(user, type, toJanuaryInstant(time), fields);
}

/** Sends one request at the server's current time. A string element is passed to `buildEvent`. */
export async function sendEvents(
  user,
  elements,
  deviceTime = server.getCurrentTime(),
) {
  const events = elements.map((element) =>
    typeof element === 'string' ? buildEvent(user, element) : element,
  );
  const response = await user.api.sendClockEvents({ deviceTime, events });
  return {
    ...response,
    outcomes: response.results.map(
      ({ rejectReason, syncState }) => rejectReason ?? syncState,
    ),
  };
}

/** Sends each event at its own time, as a device that is online does, and returns the last entry. */
export async function clockOnline(user, ...texts) {
  for (const text of texts) {
    setTime(text.split(' ')[1]);
    const { outcomes } = await sendEvents(user, [text]);
    if (outcomes[0] !== 'sent')
      throw new Error(`Event "${text}" was rejected: ${outcomes[0]}`);
  }
  return (await listEntries(user)).at(-1);
}

export async function listEntries(user) {
  return (
    await user.api.getTimesheet({
      startDate: '2027-01-01',
      endDate: '2027-01-31',
    })
  ).entries;
}

export async function getWorkPeriod(user) {
  return (await user.api.getClockStatus()).workPeriod;
}

export async function getWeeklyTotals(org, user) {
  const { docs } = await org.db.weeklyTotals
    .where('userId', '==', user.id)
    .get();
  return Object.fromEntries(
    docs.map((snapshot) => [
      snapshot.get('weekStart'),
      snapshot.get('workedMin'),
    ]),
  );
}

export function toTarget(entry) {
  return entry && { entryId: entry.id, version: entry.version };
}

function buildTimesInput(user, entry, times, fields) {
  return {
    id: randomUUID(),
    target: toTarget(entry),
    siteId: user.siteIds[0],
    times,
    note: 'Forgot to clock',
    ...fields,
  };
}

/** A null `entry` proposes a missing one. */
export function proposeTimes(user, entry, times, fields) {
  return user.api.proposeTimesheetEntry(
    buildTimesInput(user, entry, times, fields),
  );
}

/** A null `entry` adds a manual one. */
export function editTimes(manager, user, entry, times, fields) {
  return manager.api.editTimesheetEntry(
    buildTimesInput(user, entry, times, {
      userId: user.id,
      isApproved: false,
      ...fields,
    }),
  );
}

export function decideEntry(manager, entry, decision, fields) {
  return manager.api.decideTimesheetEntry({
    id: randomUUID(),
    ...toTarget(entry),
    decision,
    note: 'Checked',
    ...fields,
  });
}

export function replyToEntry(user, entry) {
  return user.api.replyToTimesheetQuery({
    id: randomUUID(),
    ...toTarget(entry),
    note: 'Handover ran late',
  });
}

export async function createTeam() {
  return createManagedPair(await server.createOrg());
}

/** Creates the fixtures that a test names in its parameter. `workedEntry` is the employee's 09:00-17:00, and sets the time to 20:00. */
export const it = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  team: async ({}, provide) => provide(await createTeam()),
  org: ({ team }, provide) => provide(team.org),
  manager: ({ team }, provide) => provide(team.manager),
  employee: ({ team }, provide) => provide(team.employee),
  workedEntry: async ({ employee }, provide) => {
    const entry = await clockOnline(employee, 'in 09:00', 'out 17:00');
    setTime('20:00');
    await provide(entry);
  },
});
