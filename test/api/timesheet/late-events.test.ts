import { describe, expect } from 'vitest';
import { server } from '../../support/api-test';
import {
  createTeam,
  decideEntry,
  editTimes,
  getWeeklyTotals,
  getWorkPeriod,
  it,
  listEntries,
  sendEvents,
} from './fixtures';
import { buildTimes, setTime, toJanuaryInstant } from './january-times';

describe('several devices', () => {
  it('rejects a second clock-in, also when both arrive together', async ({
    employee,
  }) => {
    const responses = await Promise.all([
      sendEvents(employee, ['in 09:00']),
      sendEvents(employee, ['in 09:00']),
    ]);
    expect(responses.flatMap(({ outcomes }) => outcomes).sort()).toEqual([
      'already_clocked_in',
      'sent',
    ]);
    setTime('09:01');
    expect((await sendEvents(employee, ['in 09:01'])).outcomes).toEqual([
      'already_clocked_in',
    ]);
    expect(await listEntries(employee)).toHaveLength(1);
  });

  const running = { status: 'running' };
  const matchWorked = (workedMin, ...flags) => ({
    status: 'pending',
    workedMin,
    flags: [...flags, 'unscheduled'],
  });

  describe.each([
    ['in one request', (texts) => [texts]],
    ['one per request', (texts) => texts.map((text) => [text])],
  ])('late events %s', (_name, toRequests) => {
    it.each([
      [
        'an earlier work period',
        ['in 13:00'],
        ['in 08:00', 'out 12:00'],
        [matchWorked(240), { ...running, start: toJanuaryInstant('13:00') }],
      ],
      [
        'a period between two others',
        ['in 06:00', 'out 07:00', 'in 13:00'],
        ['in 08:00', 'out 12:00'],
        [matchWorked(60), matchWorked(240), running],
      ],
      [
        'an earlier clock-in without its clock-out',
        ['in 13:00'],
        ['in 08:00'],
        [{ status: 'queried' }, running],
      ],
      [
        'a duplicate clock-in',
        ['in 09:01', 'out 17:00'],
        ['in 09:00'],
        [matchWorked(479, 'late_event')],
      ],
      [
        'a short period just before another',
        ['in 09:10'],
        ['in 09:00', 'out 09:05'],
        [matchWorked(5), { ...running, flags: [] }],
      ],
      [
        'a second break',
        ['in 09:00', 'break_start 12:00', 'break_end 12:30', 'out 17:00'],
        ['break_start 10:00', 'break_end 10:15'],
        [matchWorked(435)],
      ],
      [
        'a break without an end',
        ['in 09:00', 'out 17:00'],
        ['break_start 16:00'],
        [matchWorked(420, 'conflicting_events')],
      ],
      [
        'an earlier clock-out',
        ['in 09:00', 'out 19:00'],
        ['out 17:00'],
        [matchWorked(480, 'conflicting_events')],
      ],
      [
        'a clock-out and clock-in inside a period',
        ['in 08:00', 'out 17:00'],
        ['out 12:00', 'in 13:00'],
        [matchWorked(240), matchWorked(240)],
      ],
    ])('assigns %s', async (_case, onlineTexts, lateTexts, expectedEntries) => {
      const org = await server.createOrg();
      const employee = await org.createEmployee();
      setTime('20:00');
      for (const texts of [onlineTexts, ...toRequests(lateTexts)]) {
        expect((await sendEvents(employee, texts)).outcomes).toEqual(
          texts.map(() => 'sent'),
        );
      }
      const entries = await listEntries(employee);
      expect(entries).toMatchObject(expectedEntries);
      expect((await getWorkPeriod(employee))?.clockInAt).toBe(
        entries.find(({ status }) => status === 'running')?.start,
      );
      expect((await getWeeklyTotals(org, employee))['2027-01-11'] ?? 0).toBe(
        entries.reduce((total, { workedMin }) => total + workedMin, 0),
      );
    });
  });
});

describe('a late event', () => {
  it.each([['08:00'], ['07:30'], ['09:00'], ['14:00']])(
    'flags a manual entry that starts at %s and adds no second one',
    async (startTime) => {
      const { manager, employee } = await createTeam();
      setTime('18:00');
      const { workedMin } = await editTimes(
        manager,
        employee,
        null,
        buildTimes(startTime, '16:00'),
      );
      for (const text of [
        'in 08:00',
        'break_start 12:00',
        'break_end 12:30',
        'out 16:20',
      ]) {
        expect((await sendEvents(employee, [text])).outcomes).toEqual(['sent']);
        expect(await listEntries(employee)).toMatchObject([
          { workedMin, flags: ['late_event', 'unscheduled'] },
        ]);
      }
      expect(await getWorkPeriod(employee)).toBeNull();
    },
  );

  it('forms its own entry when it does not overlap a manual entry of the same day', async ({
    manager,
    employee,
  }) => {
    setTime('21:00');
    await editTimes(manager, employee, null, buildTimes('14:00', '20:00'));
    await sendEvents(employee, [
      'in 06:00',
      'break_start 07:00',
      'break_end 07:15',
      'out 09:00',
    ]);
    expect(await listEntries(employee)).toMatchObject([
      { workedMin: 165 },
      { workedMin: 360, flags: ['unscheduled'] },
    ]);
  });

  it('flags an entry with a manual start that it shortens', async ({
    manager,
    employee,
  }) => {
    setTime('18:00');
    await editTimes(manager, employee, null, buildTimes('09:00', null));
    await sendEvents(employee, ['out 17:00']);
    await sendEvents(employee, ['out 12:00']);
    expect(await listEntries(employee)).toMatchObject([
      { workedMin: 180, flags: ['conflicting_events', 'unscheduled'] },
    ]);
  });

  it('leaves approved figures unchanged and returns the entry to the queue', async ({
    manager,
    employee,
    workedEntry: entry,
  }) => {
    await decideEntry(manager, entry, 'approve');
    await sendEvents(employee, ['break_start 12:00', 'break_end 12:30']);
    const [flagged] = (await manager.api.listTimesheetApprovals()).items;
    expect(flagged).toMatchObject({
      status: 'approved',
      workedMin: 480,
      flags: ['late_event', 'unscheduled'],
      events: { length: 4 },
    });
    expect(await decideEntry(manager, flagged, 'approve')).toMatchObject({
      workedMin: 480,
      needsReview: false,
    });
  });
});
