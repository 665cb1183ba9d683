import { addDays } from '@shiftlark/domain/time';
import { recordLeave, requestLeave } from '../../support/leave';
import { createTestShifts } from '../../support/rota';
import { createSwapTeam } from '../rota/fixtures';
import { expectCurrentLists } from './expect-current-lists';

export const NIGHT = { startTime: '22:00', endTime: '06:00' };
/** The first is older than the shifts that a `userSchedules` record retains. */
export const SUNDAYS = ['2026-11-15', '2027-01-24'];

/** Creates an accepted swap, overlapping leave requests, and an open night shift on each of `SUNDAYS`. */
export async function createScheduledTeam() {
  const team = await createSwapTeam();
  const { org, manager, amy, ben } = team;
  const admin = await org.createAdmin();
  const swap = await team.createAcceptedSwap();
  const openShifts = await createTestShifts(
    org,
    SUNDAYS.map((date) => ({ userId: null, date, ...NIGHT })),
  );
  // Ben's only 24 hours off in the following week are on its Monday.
  await createTestShifts(
    org,
    SUNDAYS.flatMap((date) => [
      { userId: amy.id, date, ...NIGHT },
      ...[2, 3, 4, 5, 6, 7].map((dayCount) => ({
        userId: ben.id,
        date: addDays(date, dayCount),
        startTime: '05:00',
        endTime: '12:00',
      })),
    ]),
  );
  await recordLeave(manager, amy, '2026-11-16');
  return {
    ...team,
    admin,
    swap,
    openShifts,
    amyRequest: await requestLeave(amy, '2027-01-20', '2027-01-26'),
    benRequest: await requestLeave(ben, '2027-01-26', '2027-02-02'),
    updateUser: (user, fields) =>
      admin.api.updateUser({ userId: user.id, ...fields }),
    expectCurrentLists: () => expectCurrentLists(org, manager, openShifts),
  };
}
