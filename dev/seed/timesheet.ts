import { randomUUID } from 'node:crypto';
import {
  createLocationEvidence,
  createPlateEvidence,
  NO_EVIDENCE,
  type ClockEvidence,
} from '@shiftlark/domain/clock';
import { hasAbsenceOverlap } from '@shiftlark/domain/leave';
import { sharesSite, type Site, type User } from '@shiftlark/domain/org';
import type { Shift } from '@shiftlark/domain/rota';
import {
  addDays,
  addMinutes,
  getWeekStart,
  toInterval,
} from '@shiftlark/domain/time';
import {
  approveEntry,
  pickWorkTimes,
  toTransitions,
  type TimesheetEntry,
} from '@shiftlark/domain/timesheet';
import { recordClockEvent } from '@shiftlark/functions/clock/record-clock-event';
import type { ClockEventRecord } from '@shiftlark/functions/db/collections/clock';
import { listSiteAbsences } from '@shiftlark/functions/leave/absence-queries';
import { listSiteShifts } from '@shiftlark/functions/rota/shift-queries';
import { timesheetHandlers } from '@shiftlark/functions/timesheet/handlers';
import { saveTimeline } from '@shiftlark/functions/timesheet/save-timeline';
import { loadTimeline } from '@shiftlark/functions/timesheet/timeline';
import type { SeededOrg } from './org';
import {
  assignScenarios,
  buildClockedTimes,
  type Scenario,
} from './timesheet-scenarios';

const HISTORY_DAY_COUNT = 21;
/** Entries that finished longer ago have been approved. */
const APPROVAL_DELAY_MIN = 20 * 60;

/** This user stays on after every shift, so that Compliance shows an average over 48 hours. */
const LONG_HOURS = { userName: 'Sarah Iqbal', overtimeMin: 180 };

function createEvidence(site: Site, variation: number): ClockEvidence {
  const [plateId] = site.plateIds;
  if (!plateId) return NO_EVIDENCE;
  return variation % 2 === 0
    ? createPlateEvidence(plateId)
    : createLocationEvidence({ ...site, accuracyM: 12 });
}

/** Stores a user's whole history in one transaction and returns their entries. */
function seedUserHistory(
  { context, sites, staff }: SeededOrg,
  user: User,
  shifts: Shift[],
  scenarios: Map<Shift | undefined, Scenario>,
): Promise<TimesheetEntry[]> {
  const { db, org, now } = context;
  const managers = staff
    .map((member) => member.user)
    .filter(
      (candidate) =>
        candidate.role === 'manager' && sharesSite(candidate, user),
    );
  const { id: managerId, name: managerName } =
    managers.findLast(({ id }) => id !== user.id) ?? user;

  return db.runTransaction(async (transaction) => {
    const timeline = await loadTimeline(context, transaction, user);
    const records: ClockEventRecord[] = [];
    for (const [index, shift] of shifts.entries()) {
      const scenario = scenarios.get(shift);
      const site = sites.find(({ id }) => id === shift.siteId);
      if (shift.userId !== user.id || scenario === 'not_in' || !site) continue;

      const variation = index * 11;
      const end = addMinutes(
        shift.end,
        user.name === LONG_HOURS.userName && !scenario
          ? LONG_HOURS.overtimeMin
          : 0,
      );
      const times = buildClockedTimes(
        { ...shift, end },
        scenario,
        variation,
        now,
      );
      const events = toTransitions(times).map((event) => ({
        ...event,
        ...(event.type.startsWith('break')
          ? NO_EVIDENCE
          : createEvidence(site, variation)),
      }));
      if (scenario === 'rejected_clock_in' && events[0])
        events.splice(1, 0, { ...events[0], at: addMinutes(times.start, 1) });
      for (const event of events.filter(({ at }) => at <= now)) {
        const receivedAt =
          scenario === 'offline' ? addMinutes(shift.end, 40) : event.at;
        const payload = {
          ...event,
          formatVersion: 1,
          id: randomUUID(),
          userId: user.id,
          siteId: site.id,
          settingsUpdatedAt: null,
        } as const;
        const delivery = {
          org,
          user,
          site,
          deviceTime: receivedAt,
          receivedAt,
        };
        records.push(
          await recordClockEvent(
            timeline,
            { id: payload.id, payload },
            delivery,
            records.length,
          ),
        );
      }

      const entry = timeline.listKnownEntries().at(-1);
      const approvedAt = addMinutes(shift.end, APPROVAL_DELAY_MIN);
      if (entry && !scenario && approvedAt < now) {
        timeline.setEntry(
          approveEntry(
            entry,
            {
              id: randomUUID(),
              at: approvedAt,
              actor: { id: managerId, name: managerName },
              note: '',
            },
            org.timezone,
          ),
        );
      }
    }
    await saveTimeline(timeline, records);
    return timeline.listKnownEntries();
  });
}

export async function seedTimesheet(seededOrg: SeededOrg): Promise<void> {
  const { context, sites, staff, manager, createRequestContext } = seededOrg;
  const { org, now, today } = context;
  const siteIds = sites.map(({ id }) => id);
  const range = {
    startDate: addDays(getWeekStart(today), -HISTORY_DAY_COUNT),
    endDate: today,
  };
  const absences = await listSiteAbsences(context, siteIds, range);
  const shifts = (
    await listSiteShifts(context, siteIds, {
      ...toInterval(range, org.timezone),
      end: now,
    })
  ).filter(
    (shift) =>
      !absences.some(
        (absence) =>
          absence.userId === shift.userId &&
          hasAbsenceOverlap(absence, shift, org.timezone),
      ),
  );
  const scenarios = assignScenarios(seededOrg, shifts);
  const entries = (
    await Promise.all(
      staff.map(({ user }) =>
        seedUserHistory(seededOrg, user, shifts, scenarios),
      ),
    )
  ).flat();

  for (const [shift, scenario] of scenarios) {
    const entry =
      shift &&
      entries.find(
        ({ userId, schedule }) =>
          userId === shift.userId && schedule?.start === shift.start,
      );
    const user = staff.find((member) => member.user.id === entry?.userId)?.user;
    if (!entry?.end || !user) continue;
    const target = { entryId: entry.id, version: entry.version };
    const changedAt = addMinutes(entry.end, 35);
    if (scenario === 'queried') {
      await timesheetHandlers.decideTimesheetEntry(
        createRequestContext(manager, changedAt),
        {
          ...target,
          id: randomUUID(),
          decision: 'reject',
          note: 'This is nearly an hour over your shift. Were you asked to stay on?',
        },
      );
    } else if (scenario === 'correction') {
      await timesheetHandlers.proposeTimesheetEntry(
        createRequestContext(user, changedAt),
        {
          id: randomUUID(),
          target,
          siteId: entry.siteId,
          times: {
            ...pickWorkTimes(entry),
            start: addMinutes(entry.start, -25),
          },
          note: 'I came in early to help and forgot to clock in straight away.',
        },
      );
    }
  }
}
