import { describe, expect, it } from 'vitest';
import { server } from '../../support/api-test';
import {
  buildEvent,
  clockOnline,
  createTeam,
  listEntries,
  sendEvents,
} from './fixtures';
import { setTime, toJanuaryInstant } from './january-times';

const PLATE_ID = '04A224B1C35E80';
const METRES_PER_DEGREE = 111_195;

function createPosition(distanceM, accuracyM = 10) {
  return {
    method: 'location',
    lat: 53.8 + distanceM / METRES_PER_DEGREE,
    lng: -1.55,
    accuracyM,
  };
}

async function createCheckedEmployee(features) {
  const org = await server.createOrg({ features });
  await org.db.sites.doc(org.site.id).update({ plateIds: [PLATE_ID] });
  return { org, employee: await org.createEmployee() };
}

async function listEventFlags(org) {
  const { docs } = await org.db.timesheetEntries.orderBy('start').get();
  return docs.flatMap((snapshot) =>
    snapshot.get('events').map(({ flags }) => flags),
  );
}

describe('evidence', () => {
  const location = { locationCheckIn: true };
  const plate = { plateClock: true };

  it.each([
    [location, createPosition(200, 65), 'sent'],
    [location, createPosition(200, 10), 'outside_geofence'],
    [location, createPosition(301, 2000), 'outside_geofence'],
    [location, {}, 'location_required'],
    [location, { method: 'plate', plateId: PLATE_ID }, 'location_required'],
    [plate, { method: 'plate', plateId: '04:a2:24:b1:c3:5e:80' }, 'sent'],
    [plate, { method: 'plate', plateId: 'DEADBEEF' }, 'unknown_plate'],
    [plate, createPosition(0), 'plate_required'],
    [{ ...location, ...plate }, { method: 'plate', plateId: PLATE_ID }, 'sent'],
    [{ ...location, ...plate }, createPosition(0), 'sent'],
    [{ ...location, ...plate }, {}, 'plate_or_location_required'],
    [{}, { siteId: 'unknown-site' }, 'clock_site_unassigned'],
  ])(
    'with %j, a clock-in with %j gives %s',
    async (features, evidence, outcome) => {
      const { org, employee } = await createCheckedEmployee(features);
      const event = buildEvent(employee, 'in 09:00', {
        settingsUpdatedAt: org.site.updatedAt,
        ...evidence,
      });
      expect((await sendEvents(employee, [event])).outcomes).toEqual([outcome]);
    },
  );

  it('gives the distance and the site in a refusal', async () => {
    const { employee } = await createCheckedEmployee(location);
    const { results } = await sendEvents(employee, [
      buildEvent(employee, 'in 09:00', createPosition(1000)),
    ]);
    expect(results[0].rejectDetails).toEqual({
      distanceM: 1000,
      siteName: 'Harbour House',
    });
    expect(await listEntries(employee)).toEqual([]);
  });

  it('needs none for breaks, and flags a mocked position and a clock-out without any', async () => {
    const { org, employee } = await createCheckedEmployee(location);
    await sendEvents(employee, [
      buildEvent(employee, 'in 09:00', {
        ...createPosition(0),
        isMocked: true,
      }),
    ]);
    await clockOnline(
      employee,
      'break_start 12:00',
      'break_end 12:30',
      'out 17:00',
    );
    expect(await listEventFlags(org)).toEqual([
      ['mocked_position'],
      [],
      [],
      ['unverified_clock_out'],
    ]);
  });

  it.each([
    [
      'a feature',
      (org, changedAt) =>
        org.db.org.update({
          'features.plateClock': true,
          'features.locationCheckIn': false,
          clockSettingsUpdatedAt: changedAt,
        }),
    ],
    [
      'the site',
      (org, changedAt) =>
        org.db.sites
          .doc(org.site.id)
          .update({ radiusM: 50, updatedAt: changedAt }),
    ],
    [
      "the user's sites",
      (org, changedAt, user) =>
        org.db.users
          .doc(user.id)
          .update({ siteIds: ['other-site'], updatedAt: changedAt }),
    ],
  ])(
    'accepts and flags a clock-in after a change of %s that the device had not seen',
    async (_name, applyChange) => {
      const { org, employee } = await createCheckedEmployee(location);
      await applyChange(org, toJanuaryInstant('07:30'), employee);
      await sendEvents(employee, [
        buildEvent(employee, 'in 08:00', {
          ...createPosition(140),
          settingsUpdatedAt: org.site.updatedAt,
        }),
      ]);
      expect(await listEventFlags(org)).toEqual([['settings_changed']]);
    },
  );

  it('rejects a site that the user is not assigned to', async () => {
    const { org, employee } = await createCheckedEmployee({});
    const event = buildEvent(employee, 'in 09:00', {
      siteId: (await org.createSite()).id,
    });
    expect((await sendEvents(employee, [event])).outcomes).toEqual([
      'clock_site_unassigned',
    ]);
  });
});

describe('delivery', () => {
  it.each([
    ['in 08:55', '08:55', []],
    ['in 08:54', '08:54', ['clock_skew']],
    ['in 09:06', '09:06', ['clock_skew']],
    ['in 10T09:00', '09:00', []],
    ['in 10T08:59', '09:00', ['late_delivery']],
  ])(
    'flags "%s" sent at 09:00 by a device that shows %s with %j',
    async (text, deviceTime, flags) => {
      const { org, employee } = await createCheckedEmployee({});
      await sendEvents(employee, [text], toJanuaryInstant(deviceTime));
      expect(await listEventFlags(org)).toEqual([flags]);
    },
  );
});

describe('users who have left', () => {
  async function createDeactivatedTeam() {
    const team = await createTeam();
    await team.org.db.users.doc(team.employee.id).update({
      status: 'deactivated',
      deactivatedAt: toJanuaryInstant('01T18:00'),
    });
    return team;
  }

  it('accepts and flags only the events dated before a deactivation', async () => {
    const { manager, employee } = await createDeactivatedTeam();
    setTime('31T18:00');
    expect(
      (
        await sendEvents(employee, [
          'in 01T09:00',
          'out 01T17:00',
          'in 01T18:00',
        ])
      ).outcomes,
    ).toEqual(['sent', 'sent', 'clock_user_inactive']);
    expect((await manager.api.listTimesheetApprovals()).items).toMatchObject([
      { workedMin: 480, flags: expect.arrayContaining(['user_inactive']) },
    ]);
  });

  it('rejects them after 30 days', async () => {
    const { employee } = await createDeactivatedTeam();
    setTime('31T18:01');
    expect((await sendEvents(employee, ['in 01T09:00'])).outcomes).toEqual([
      'clock_user_inactive',
    ]);
  });

  it('lets a leaver finish their last night shift but start no other', async () => {
    const org = await server.createOrg();
    const leaver = await org.createEmployee({
      employmentEndDate: '2027-01-11',
    });
    await clockOnline(leaver, 'in 22:00');
    setTime('12T09:00');
    expect(
      (await sendEvents(leaver, ['out 12T06:00', 'in 12T09:00'])).outcomes,
    ).toEqual(['sent', 'clock_user_inactive']);
    expect(await listEventFlags(org)).toEqual([[], ['user_inactive']]);
  });
});
