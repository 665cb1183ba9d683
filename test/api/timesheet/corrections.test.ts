import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectApiError } from '../../support/api-test';
import { listNotificationTitles } from '../../support/notifications';
import {
  clockOnline,
  createTeam,
  decideEntry,
  editTimes,
  getWeeklyTotals,
  getWorkPeriod,
  it,
  listEntries,
  proposeTimes,
  sendEvents,
} from './fixtures';
import { buildTimes, setTime, toJanuaryInstant } from './january-times';

describe("an employee's proposal", () => {
  it('changes no figure until it is approved, and keeps the original times', async ({
    org,
    manager,
    employee,
    workedEntry: entry,
  }) => {
    const proposed = await proposeTimes(
      employee,
      entry,
      buildTimes('08:30', '17:00'),
    );
    expect(proposed).toMatchObject({
      workedMin: 480,
      status: 'pending',
      flags: ['correction_proposed', 'unscheduled'],
    });
    expect(await listNotificationTitles(org, manager)).toEqual([
      'Hours to check',
    ]);

    expect(await decideEntry(manager, proposed, 'approve')).toMatchObject({
      workedMin: 510,
      status: 'approved',
      events: [{ at: entry.start }, { at: entry.end }],
      history: [
        {
          action: 'proposed',
          actor: { name: 'Amy Lee' },
          note: 'Forgot to clock',
          previousTimes: buildTimes('09:00', '17:00'),
        },
        { action: 'approved', actor: { name: 'Helen Marsden' } },
      ],
    });
    expect(await getWeeklyTotals(org, employee)).toEqual({ '2027-01-11': 510 });
  });

  it('leaves approved hours approved while it waits and when it is declined', async ({
    manager,
    employee,
    workedEntry: entry,
  }) => {
    const proposed = await proposeTimes(
      employee,
      await decideEntry(manager, entry, 'approve'),
      buildTimes('06:00', '17:00'),
    );
    expect(proposed).toMatchObject({
      status: 'approved',
      workedMin: 480,
      needsReview: true,
    });
    expect(await decideEntry(manager, proposed, 'reject')).toMatchObject({
      status: 'approved',
      workedMin: 480,
      needsReview: false,
      proposedTimes: null,
    });
  });

  it('clocks the user in when it has no finish time, pending approval', async () => {
    const { manager, employee } = await createTeam({
      features: { locationCheckIn: true },
    });
    await proposeTimes(employee, null, buildTimes('09:00', null));
    expect(await getWorkPeriod(employee)).toMatchObject({
      clockInAt: toJanuaryInstant('09:00'),
    });

    const [entry] = (await manager.api.listTimesheetApprovals()).items;
    expect(entry).toMatchObject({
      status: 'running',
      flags: ['self_reported'],
    });
    await expectApiError(
      decideEntry(manager, entry, 'reject'),
      'entry_running',
    );
    expect(await decideEntry(manager, entry, 'approve')).toMatchObject({
      status: 'running',
      needsReview: false,
    });
    expect(
      await clockOnline(
        employee,
        'break_start 12:00',
        'break_end 12:30',
        'out 17:00',
      ),
    ).toMatchObject({ status: 'pending', workedMin: 450 });
  });

  it('is stored once when it is retried', async ({
    org,
    manager,
    employee,
  }) => {
    const fields = { id: randomUUID() };
    const times = buildTimes('10T09:00', '10T17:00');
    const entry = await proposeTimes(employee, null, times, fields);
    const storedData = await org.readAllData();
    expect(await proposeTimes(employee, null, times, fields)).toEqual(entry);
    await expectApiError(
      proposeTimes(manager, null, times, fields),
      'not_found',
    );
    expect(await org.readAllData()).toEqual(storedData);
  });

  it('is refused, with the cause, for impossible times', async ({
    employee,
    workedEntry: entry,
  }) => {
    await clockOnline(employee, 'in 19:00');
    setTime('20:00');
    for (const [times, code] of [
      [buildTimes('16:59', '18:00'), 'entry_overlap'],
      [buildTimes('07:00', '09:01'), 'entry_overlap'],
      [buildTimes('08:00', '18:00'), 'entry_overlap'],
      [buildTimes('19:30', '19:45'), 'entry_overlap'],
      [buildTimes('08:00', '07:00'), 'entry_ends_before_start'],
      [buildTimes('06:00', '07:00', ['06:30', '07:30']), 'entry_break_invalid'],
      [buildTimes('12T09:00', '12T17:00'), 'entry_in_future'],
      [buildTimes('05T09:00', '07T09:01'), 'entry_too_long'],
      [buildTimes('07:00', null), 'entry_finish_required'],
    ]) {
      await expectApiError(proposeTimes(employee, null, times), code);
    }
    await expectApiError(
      proposeTimes(employee, entry, buildTimes('09:00', null)),
      'entry_finish_required',
    );
    await expectApiError(
      proposeTimes(employee, entry, buildTimes('08:00', '17:00'), {
        note: '  ',
      }),
      'invalid_input',
      { field: 'note' },
    );
    expect(
      await proposeTimes(employee, null, buildTimes('17:00', '19:00')),
    ).toMatchObject({ workedMin: 120, status: 'pending' });
  });

  it('is checked for overlap again on approval', async ({
    manager,
    employee,
    workedEntry: entry,
  }) => {
    const proposed = await proposeTimes(
      employee,
      entry,
      buildTimes('09:00', '19:00'),
    );
    await sendEvents(employee, ['in 18:00', 'out 19:30']);
    await expectApiError(
      decideEntry(manager, proposed, 'approve'),
      'entry_overlap',
    );
  });
});

describe("a manager's edit", () => {
  it('moves minutes between weeks, and is audited and notified', async ({
    org,
    manager,
    employee,
    workedEntry: entry,
  }) => {
    const edited = await editTimes(
      manager,
      employee,
      entry,
      buildTimes('10T22:00', '06:00', ['02:00', '02:30']),
      { isApproved: true },
    );
    expect(edited).toMatchObject({
      date: '2027-01-10',
      workedMin: 450,
      status: 'approved',
      history: [{ action: 'edited' }, { action: 'approved' }],
    });
    expect(await getWeeklyTotals(org, employee)).toEqual({
      '2027-01-04': 450,
      '2027-01-11': 0,
    });
    expect(await listNotificationTitles(org, employee)).toEqual([
      'Hours changed',
    ]);
    const { docs } = await org.db.auditRecords
      .where('recordId', '==', entry.id)
      .get();
    expect(docs.map((snapshot) => snapshot.get('action')).sort()).toEqual([
      'timesheet_approved',
      'timesheet_edited',
    ]);
  });

  it("sets the user's clock state", async ({ manager, employee }) => {
    let entry = await clockOnline(employee, 'in 09:00', 'break_start 12:00');
    setTime('14:00');
    entry = await editTimes(
      manager,
      employee,
      entry,
      buildTimes('08:30', null, ['12:00', '12:30']),
    );
    expect(await getWorkPeriod(employee)).toMatchObject({
      clockInAt: toJanuaryInstant('08:30'),
      breakStartedAt: null,
      breakMin: 30,
    });
    entry = await editTimes(
      manager,
      employee,
      entry,
      buildTimes('08:30', '13:00'),
    );
    expect(await getWorkPeriod(employee)).toBeNull();
    await editTimes(manager, employee, entry, buildTimes('08:30', null));
    expect(await clockOnline(employee, 'out 17:00')).toMatchObject({
      workedMin: 510,
      status: 'pending',
    });
  });

  it('keeps late events working after the latest entry is moved before another', async ({
    manager,
    employee,
    workedEntry,
  }) => {
    const latestEntry = await clockOnline(employee, 'in 18:00', 'out 19:00');
    await editTimes(
      manager,
      employee,
      latestEntry,
      buildTimes('05:00', '06:00'),
    );
    expect((await sendEvents(employee, ['in 10:00'])).outcomes).toEqual([
      'already_clocked_in',
    ]);
    expect((await listEntries(employee)).map(({ id }) => id)).toEqual([
      latestEntry.id,
      workedEntry.id,
    ]);
  });

  it('can mark an entry as not worked, which frees its time', async ({
    org,
    manager,
    employee,
    workedEntry: entry,
  }) => {
    const voided = await decideEntry(manager, entry, 'void');
    expect(voided).toMatchObject({
      isVoid: true,
      workedMin: 0,
      needsReview: false,
      end: entry.end,
    });
    expect(await getWeeklyTotals(org, employee)).toEqual({ '2027-01-11': 0 });
    await expectApiError(
      proposeTimes(employee, voided, buildTimes('09:00', '17:00')),
      'already_decided',
    );

    await decideEntry(
      manager,
      await editTimes(manager, employee, null, buildTimes('10:00', null)),
      'void',
    );
    expect(await getWorkPeriod(employee)).toBeNull();
    expect(await clockOnline(employee, 'in 20:00')).toMatchObject({
      status: 'running',
    });
  });
});
