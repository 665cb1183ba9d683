import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { createTestShifts } from '../../support/rota';
import {
  buildEvent,
  clockOnline,
  getWeeklyTotals,
  getWorkPeriod,
  it,
  listEntries,
  sendEvents,
} from './fixtures';
import { setTime, toJanuaryInstant } from './january-times';

describe('one device', () => {
  it('follows the state machine and deducts the break', async ({
    employee,
  }) => {
    await clockOnline(employee, 'in 09:00', 'break_start 12:00');
    expect(await getWorkPeriod(employee)).toMatchObject({
      clockInAt: toJanuaryInstant('09:00'),
      breakStartedAt: toJanuaryInstant('12:00'),
    });
    expect(
      (await sendEvents(employee, ['out 12:00', 'break_start 12:00'])).outcomes,
    ).toEqual(['break_in_progress', 'already_on_break']);

    expect(
      await clockOnline(employee, 'break_end 12:30', 'out 17:00'),
    ).toMatchObject({
      date: '2027-01-11',
      workedMin: 450,
      breakMin: 30,
      status: 'pending',
    });
    expect(await employee.api.getClockStatus()).toMatchObject({
      revision: 5,
      workPeriod: null,
      recentEvents: { length: 6 },
    });
  });

  it('counts a Sunday night in the week of its clock-in', async ({
    org,
    employee,
  }) => {
    await clockOnline(employee, 'in 17T22:00', 'out 18T06:00');
    expect(await getWeeklyTotals(org, employee)).toEqual({ '2027-01-11': 480 });
    expect(
      (
        await employee.api.getTimesheet({
          startDate: '2027-01-18',
          endDate: '2027-01-24',
        })
      ).entries,
    ).toEqual([]);
  });

  it('stores a resent uuid once and repeats its first result', async ({
    org,
    employee,
  }) => {
    const events = [
      buildEvent(employee, 'out 08:00'),
      buildEvent(employee, 'in 09:00'),
    ];
    const first = await sendEvents(employee, [...events, events[1]]);
    const storedData = await org.readAllData();
    setTime('09:10');

    expect(first.outcomes).toEqual(['not_clocked_in', 'sent', 'sent']);
    expect((await sendEvents(employee, events)).results).toEqual(
      first.results.slice(0, 2),
    );
    expect(await org.readAllData()).toEqual(storedData);
  });

  it('keeps the queue order of events with equal times', async ({
    org,
    employee,
  }) => {
    const texts = [
      'in 09:00',
      'break_start 09:00',
      'break_end 09:00',
      'out 09:00',
      'in 09:00',
    ];
    expect((await sendEvents(employee, texts)).outcomes).toEqual(
      texts.map(() => 'sent'),
    );
    await clockOnline(employee, 'out 10:00');

    const { docs } = await org.db.clockEvents.orderBy('sequenceNumber').get();
    expect(docs.map((snapshot) => snapshot.get('type'))).toEqual([
      'in',
      'break_start',
      'break_end',
      'out',
      'in',
      'out',
    ]);
    expect(
      (await listEntries(employee)).map(({ workedMin }) => workedMin).sort(),
    ).toEqual([0, 60]);
  });

  it('rejects a clock-out that precedes the clock-in', async ({ employee }) => {
    expect(
      (await sendEvents(employee, ['in 09:00', 'out 08:55'])).outcomes,
    ).toEqual(['sent', 'clock_event_out_of_order']);
    expect(await listEntries(employee)).toMatchObject([
      { status: 'running', workedMin: 0 },
    ]);
  });

  it('uses the time of arrival when the device clock is fast', async ({
    employee,
  }) => {
    await sendEvents(employee, ['in 20T09:00'], toJanuaryInstant('20T09:00'));
    const entry = await clockOnline(employee, 'out 17:00');
    expect(entry).toMatchObject({
      date: '2027-01-11',
      workedMin: 480,
      flags: ['unscheduled', 'clock_skew'],
    });
    expect(entry.events[0]).toMatchObject({
      deviceAt: toJanuaryInstant('20T09:00'),
      receivedAt: toJanuaryInstant('09:00'),
    });
  });

  it('reads at most 12 documents per event, late ones included', async ({
    org,
    employee,
  }) => {
    await createTestShifts(
      org,
      [8, 9, 10, 11, 12, 13].map((day) => ({
        userId: employee.id,
        date: `2027-01-${String(day).padStart(2, '0')}`,
      })),
    );
    await sendEvents(employee, ['in 08T09:00', 'out 08T17:00', 'in 10T09:00']);
    setTime('18:00');
    for (const text of [
      'in 09:00',
      'break_start 12:00',
      'break_end 12:30',
      'out 17:00',
      'in 09T09:00',
      'out 09T17:00',
      'out 10T17:00',
    ]) {
      const { result, readCount } = await server.countOperations(() =>
        sendEvents(employee, [text]),
      );
      expect(result.outcomes).toEqual(['sent']);
      expect(readCount, text).toBeLessThanOrEqual(12);
    }
  });
});

describe('malformed events', () => {
  it('block no other event, and managers see them', async ({
    org,
    manager,
    employee,
  }) => {
    const otherManager = await org.createManager({
      siteIds: [(await org.createSite()).id],
    });
    const { outcomes } = await sendEvents(employee, [
      null,
      { id: '../users' },
      { id: randomUUID(), type: ['in'] },
      buildEvent(employee, 'in 08:00', { at: '2027-02-30T08:00:00Z' }),
      buildEvent(employee, 'in 08:00', { userId: manager.id }),
      buildEvent(employee, 'out 08:30', { lat: 53.8, lng: -1.55 }),
      buildEvent(employee, 'in 09:00', {
        syncState: 'rejected',
        fieldOfNewerApp: 1,
      }),
    ]);
    expect(outcomes).toEqual([
      ...Array(4).fill('clock_event_malformed'),
      'not_clocked_in',
      'sent',
    ]);

    const { items } = await manager.api.listRejectedClockEvents();
    expect(items.map(({ userName }) => userName)).toEqual(
      Array(4).fill('Amy Lee'),
    );
    expect(JSON.stringify(items)).not.toContain('"lat"');
    expect((await otherManager.api.listRejectedClockEvents()).items).toEqual(
      [],
    );
  });

  it("rejects the uuid of another user's event and changes nothing", async ({
    org,
    manager,
    employee,
  }) => {
    const { results } = await sendEvents(manager, ['in 08:00']);
    const storedData = await org.readAllData();
    expect(
      (
        await sendEvents(employee, [
          buildEvent(employee, 'in 09:00', { id: results[0].id }),
        ])
      ).outcomes,
    ).toEqual(['clock_event_malformed']);
    expect(await org.readAllData()).toEqual(storedData);
  });

  it('accepts 100 events and refuses 101, naming the limit', async ({
    org,
    employee,
  }) => {
    setTime('26T09:00');
    const texts = Array.from({ length: 25 }, (_, index) =>
      String(index + 1).padStart(2, '0'),
    ).flatMap((day) => [
      `in ${day}T09:00`,
      `break_start ${day}T12:00`,
      `break_end ${day}T12:30`,
      `out ${day}T17:00`,
    ]);
    await expectApiError(
      sendEvents(employee, [...texts, 'in 26T09:00']),
      'invalid_input',
      { reason: expect.stringContaining('100') },
    );
    expect((await sendEvents(employee, texts)).outcomes).toEqual(
      texts.map(() => 'sent'),
    );
    expect(await getWeeklyTotals(org, employee)).toMatchObject({
      '2026-12-28': 3 * 450,
      '2027-01-04': 7 * 450,
    });
  });
});
