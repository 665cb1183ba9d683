import type { Session } from '@shiftlark/domain/auth';
import {
  createLocationEvidence,
  createPlateEvidence,
  NO_EVIDENCE,
  type ClockEventType,
} from '@shiftlark/domain/clock';
import { describe, expect, it } from 'vitest';
import { EMPTY_CLOCK_DATA } from './clock-data';
import { createClockQueueRegistry } from './clock-queue';
import { selectDefaultSite, selectWorkPeriods } from './clock-selectors';
import { buildLiveActivityContent } from './live-activity-content';
import { recordClockEvent } from './record-clock-event';

const UPDATED_AT = '2027-01-01T00:00:00.000Z';
const sites = [
  {
    id: 'elm',
    name: 'Elm House',
    lat: 53.8,
    lng: -1.55,
    radiusM: 150,
    plateIds: ['04AAAAAA'],
    updatedAt: UPDATED_AT,
  },
  {
    id: 'oak',
    name: 'Oak House',
    lat: 53.9,
    lng: -1.55,
    radiusM: 150,
    plateIds: ['04BBBBBB'],
    updatedAt: UPDATED_AT,
  },
];
const shifts = [
  {
    id: 'shift',
    siteId: 'oak',
    start: '2027-01-11T09:00:00.000Z',
    end: '2027-01-11T17:00:00.000Z',
    breakMin: 30,
  },
];

function createDevice(requiresEvidence = false) {
  const queue = createClockQueueRegistry({
    getItem: async () => null,
    setItem: async () => {},
  })('user');
  const features = {
    locationCheckIn: requiresEvidence,
    plateClock: requiresEvidence,
  };
  const session = {
    user: { id: 'user', updatedAt: UPDATED_AT },
    org: { features, clockSettingsUpdatedAt: UPDATED_AT },
    sites,
  } as Session;
  const toJanuaryInstant = (dayAndTime: string) =>
    new Date(`2027-01-${dayAndTime}Z`).toISOString();
  return {
    recordEvent: (
      type: ClockEventType,
      dayAndTime: string,
      evidence = NO_EVIDENCE,
    ) =>
      recordClockEvent(
        { queue, session, shifts },
        {
          id: crypto.randomUUID(),
          at: toJanuaryInstant(dayAndTime),
          type,
          siteId: 'elm',
          evidence,
        },
      ),
    getQueuedEvents: async () => (await queue.loadData()).queuedEvents,
    getWorkPeriods: async (dayAndTime: string) =>
      selectWorkPeriods(
        await queue.loadData(),
        shifts,
        toJanuaryInstant(dayAndTime),
      ),
  };
}

describe('recordClockEvent', () => {
  it('queues one event for a double tap', async () => {
    const device = createDevice();
    await Promise.allSettled([
      device.recordEvent('in', '11T09:00'),
      device.recordEvent('in', '11T09:00'),
    ]);
    expect(await device.getQueuedEvents()).toMatchObject([
      { type: 'in', settingsUpdatedAt: UPDATED_AT },
    ]);
  });

  it.each([
    ['unknown_plate', createPlateEvidence('04CCCCCC')],
    [
      'outside_geofence',
      createLocationEvidence({ lat: 53.81, lng: -1.55, accuracyM: 10 }),
    ],
    ['plate_or_location_required', NO_EVIDENCE],
  ])(
    'queues nothing for a clock-in that fails with %s',
    async (code, evidence) => {
      const device = createDevice(true);
      await expect(
        device.recordEvent('in', '11T09:00', evidence),
      ).rejects.toMatchObject({ code });
      expect(await device.getQueuedEvents()).toEqual([]);
    },
  );

  it("selects the plate's site, and ignores a second read within 3 s", async () => {
    const device = createDevice(true);
    const evidence = createPlateEvidence('04bbbbbb');
    await device.recordEvent('in', '11T09:00:00', evidence);
    await expect(
      device.recordEvent('out', '11T09:00:03', evidence),
    ).rejects.toMatchObject({ code: 'plate_read_repeated' });
    expect(await device.getQueuedEvents()).toMatchObject([
      { type: 'in', siteId: 'oak', plateId: '04BBBBBB' },
    ]);
  });

  it('requires no evidence for breaks or a clock-out', async () => {
    const device = createDevice(true);
    await device.recordEvent('in', '11T09:00', createPlateEvidence('04AAAAAA'));
    await device.recordEvent('break_start', '11T12:00');
    await device.recordEvent('break_end', '11T12:30');
    await device.recordEvent('out', '11T17:00');
    expect(await device.getQueuedEvents()).toHaveLength(4);
  });

  it('allows a clock-in offline after a forgotten clock-out expires', async () => {
    const device = createDevice();
    await device.recordEvent('in', '11T09:00');
    expect(await device.getWorkPeriods('12T08:58')).toMatchObject({
      workPeriod: null,
      expiredWorkPeriod: { clockInAt: '2027-01-11T09:00:00.000Z' },
    });
    await device.recordEvent('in', '12T08:58');
    expect(
      (await device.getWorkPeriods('12T09:00')).workPeriod?.clockInAt,
    ).toBe('2027-01-12T08:58:00.000Z');
  });
});

it.each([
  ['2027-01-11T08:45:00.000Z', 'oak'],
  ['2027-01-11T18:00:00.000Z', 'elm'],
])('selectDefaultSite at %s is %s', (now, expectedSiteId) => {
  expect(selectDefaultSite(sites, shifts, now)?.id).toBe(expectedSiteId);
});

it('buildLiveActivityContent stops the timer for a break and resumes it without the break', async () => {
  const device = createDevice();
  async function getContentAfter(type: ClockEventType, dayAndTime: string) {
    await device.recordEvent(type, dayAndTime);
    const { workPeriod } = await device.getWorkPeriods(dayAndTime);
    return (
      workPeriod &&
      buildLiveActivityContent(workPeriod, shifts, 'Europe/London')
    );
  }
  const subtitle = 'Started 09:00 · Finish 17:00';
  expect(await getContentAfter('in', '11T09:00')).toEqual({
    title: 'Clocked in',
    subtitle,
    timerStartAt: '2027-01-11T09:00:00.000Z',
  });
  expect(await getContentAfter('break_start', '11T12:00')).toEqual({
    title: 'On break · 3h worked',
    subtitle,
    timerStartAt: null,
  });
  expect(await getContentAfter('break_end', '11T12:30')).toEqual({
    title: 'Clocked in',
    subtitle,
    timerStartAt: '2027-01-11T09:30:00.000Z',
  });
});

it("keeps a 24 h shift open beyond the server's default expiry", () => {
  const clockInAt = '2027-01-11T09:00:00.000Z';
  const longShift = {
    id: 'long',
    siteId: 'oak',
    start: clockInAt,
    end: '2027-01-12T09:00:00.000Z',
    breakMin: 0,
  };
  const serverWorkPeriod = {
    siteId: 'oak',
    clockInAt,
    breakStartedAt: null,
    breakMin: 0,
    expiresAt: '2027-01-12T01:00:00.000Z',
  };
  const { workPeriod } = selectWorkPeriods(
    { ...EMPTY_CLOCK_DATA, serverWorkPeriod },
    [longShift],
    longShift.end,
  );
  expect(workPeriod?.expiresAt).toBe('2027-01-12T13:00:00.000Z');
});
