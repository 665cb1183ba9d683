import { randomUUID } from 'node:crypto';
import { server } from '../../support/api-test';
import { recordLeave } from '../../support/leave';
import { listNotificationTitles } from '../../support/notifications';
import { createTestShifts, offerTestSwap } from '../../support/rota';

export const WEEK_START = '2027-01-18';

export async function createRotaTeam(settings = {}) {
  const org = await server.createOrg(settings);
  const [manager, amy, ben] = await Promise.all([
    org.createManager({ name: 'Helen Marsden' }),
    org.createEmployee({ name: 'Amy Lee' }),
    org.createEmployee({ name: 'Ben Cole' }),
  ]);
  const siteWeek = { siteId: org.site.id, weekStart: WEEK_START };
  return {
    org,
    manager,
    amy,
    ben,
    siteWeek,
    createDrafts: (fields = {}) =>
      manager.api.createShifts({
        id: randomUUID(),
        siteId: org.site.id,
        userId: amy.id,
        dates: [WEEK_START],
        startTime: '09:00',
        endTime: '17:00',
        breakMin: 30,
        note: '',
        ...fields,
      }),
    updateShift: (shift, fields = {}, caller = manager) =>
      caller.api.updateShift({
        shiftId: shift.id,
        version: shift.version,
        userId: shift.userId,
        date: shift.start.slice(0, 10),
        startTime: shift.start.slice(11, 16),
        endTime: shift.end.slice(11, 16),
        breakMin: shift.breakMin,
        note: shift.note,
        ...fields,
      }),
    publishWeek: (fields = {}) =>
      manager.api.publishRotaWeek({
        ...siteWeek,
        reviewedAt: server.getCurrentTime(),
        ...fields,
      }),
    recordLeave: (user, date, fields = {}) =>
      recordLeave(manager, user, date, date, fields),
    readShift: async ({ id }) => (await org.db.shifts.doc(id).get()).data(),
    listTitles: (user) => listNotificationTitles(org, user),
    listAuditRecords: async (action) =>
      (await org.db.auditRecords.where('action', '==', action).get()).docs.map(
        (snapshot) => snapshot.data(),
      ),
  };
}

export async function createSwapTeam() {
  const team = await createRotaTeam();
  const { org, amy, ben, manager } = team;
  const [amyShift, benShift] = await createTestShifts(org, [
    { userId: amy.id, date: WEEK_START },
    { userId: ben.id, date: '2027-01-20' },
  ]);
  return {
    ...team,
    amyShift,
    benShift,
    createContext: org.createContext,
    async createAcceptedSwap(colleague = ben, colleagueShift = benShift) {
      const { id } = await offerTestSwap(amy, amyShift, colleagueShift);
      return colleague.api.answerSwap({ swapId: id, status: 'accepted' });
    },
    approveSwap: ({ id }, caller = manager) =>
      caller.api.decideSwap({ swapId: id, status: 'approved' }),
  };
}

export function listRules({ warnings }) {
  return warnings.map(({ rule }) => rule);
}

/** Returns the sorted outcomes of concurrent requests: `fulfilled`, or the error code. */
export async function listOutcomes(promises) {
  return (await Promise.allSettled(promises))
    .map(({ status, reason }) => reason?.code ?? status)
    .sort();
}
