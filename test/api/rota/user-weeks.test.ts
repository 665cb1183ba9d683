import { addDays, getWeekRange } from '@shiftlark/domain/time';
import {
  loadSchedules,
  loadTeamSchedules,
} from '@shiftlark/functions/rota/schedules';
import { syncRotaUser } from '@shiftlark/functions/rota/sync-user';
import { expect, test } from 'vitest';
import { server } from '../../support/api-test';
import { createTestShifts } from '../../support/rota';
import { createRotaTeam, createSwapTeam, WEEK_START } from './fixtures';

test('userWeeks equals shifts after every kind of change, in any time zone', async () => {
  const team = await createSwapTeam();
  const { org, manager, amy, ben, siteWeek } = team;
  async function expectEqualSchedules() {
    for (const timezone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
      const context = { ...org.createContext(), org: { ...org, timezone } };
      await Promise.all(
        [-7, 0, 7, 14].map(async (dayCount) => {
          const week = getWeekRange(addDays(WEEK_START, dayCount));
          expect(await loadTeamSchedules(context, [amy, ben], week)).toEqual(
            await loadSchedules(context, [amy, ben], week),
          );
        }),
      );
    }
  }

  await team.approveSwap(await team.createAcceptedSwap());
  const [overlapped, deleted, moved, reassigned] = await team.createDrafts({
    dates: [3, 4, 5, 6].map((dayCount) => addDays(WEEK_START, dayCount)),
    startTime: '22:00',
    endTime: '06:00',
  });
  await expectEqualSchedules();

  const { start, end } = overlapped;
  const [openShift] = await createTestShifts(org, [
    { userId: null, start, end },
  ]);
  await amy.api.pickUpShift({
    shiftId: openShift.id,
    version: openShift.version,
  });
  await manager.api.deleteShift({
    shiftId: deleted.id,
    version: deleted.version,
  });
  await team.updateShift(moved, { date: addDays(WEEK_START, 17) });
  await team.updateShift(reassigned, { userId: ben.id });
  await team.publishWeek();
  await expectEqualSchedules();

  await manager.api.copyRotaWeek({
    ...siteWeek,
    weekStart: addDays(WEEK_START, 7),
    sourceWeekStart: WEEK_START,
  });
  const { version } = await team.readShift(reassigned);
  await manager.api.deleteShift({ shiftId: reassigned.id, version });
  await syncRotaUser(org.createContext(), { ...amy, siteIds: [] });
  await expectEqualSchedules();
});

test('a page of the grid reads at most twice its rows plus 10', async () => {
  const { org, manager, amy, ben, siteWeek } = await createRotaTeam();
  await createTestShifts(
    org,
    [manager, amy, ben].flatMap(({ id }) =>
      [0, 1, 2, 3, 4, 5, 6].map((dayCount) => ({
        userId: id,
        date: addDays(WEEK_START, dayCount),
      })),
    ),
  );
  const { result, readCount } = await server.countOperations(() =>
    manager.api.listRotaRows(siteWeek),
  );
  expect(result.items.map(({ shifts }) => shifts.length)).toEqual([7, 7, 7]);
  expect(readCount).toBeLessThanOrEqual(2 * 3 + 10);
});
