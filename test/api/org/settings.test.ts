import { randomUUID } from 'node:crypto';
import { listRecords } from '@shiftlark/functions/db/read';
import { beforeEach, describe, expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';

let org, admin;

beforeEach(async () => {
  org = await server.createOrg();
  admin = await org.createAdmin();
});

async function listChangedAreas(audienceKey) {
  const changes = await listRecords(
    org.db.changes.where('audienceKeys', 'array-contains', audienceKey),
  );
  return changes.flatMap(({ areas }) => areas);
}

describe('updateOrg', () => {
  test('a changed flag reaches an existing sign-in', async () => {
    const employee = await org.createEmployee();

    await admin.api.updateOrg({ features: { ...org.features, swaps: false } });

    expect((await employee.api.getSession()).org).toMatchObject({
      name: org.name,
      features: { swaps: false },
      updatedAt: server.getCurrentTime(),
      clockSettingsUpdatedAt: org.clockSettingsUpdatedAt,
    });
    expect(await listChangedAreas('org')).toContain('auth');
  });

  test.each(['plateClock', 'locationCheckIn'])(
    'changing %s sets clockSettingsUpdatedAt',
    async (feature) => {
      const { clockSettingsUpdatedAt } = await admin.api.updateOrg({
        features: { ...org.features, [feature]: true },
      });
      expect(clockSettingsUpdatedAt).toBe(server.getCurrentTime());
    },
  );

  test('invalid settings are refused', async () => {
    const inputs = [
      { leaveYearStart: '02-29' },
      { timezone: 'London' },
      { name: ' ' },
      { features: { swaps: true } },
      { defaultEntitlementDays: -1 },
    ];
    for (const input of inputs)
      await expectApiError(admin.api.updateOrg(input), 'invalid_input');
  });
});

describe('saveSite', () => {
  const createSiteInput = (fields = {}) => ({
    id: randomUUID(),
    name: '=1+1',
    lat: 53.48,
    lng: -2.24,
    radiusM: 25,
    plateIds: [],
    ...fields,
  });

  test('normalises plate ids, and sets updatedAt only when a setting changes', async () => {
    const input = createSiteInput({
      plateIds: ['04:a2:3b:1c', '04 A2 3B 1C 5D 6E 7F'],
    });
    const site = await admin.api.saveSite(input);
    expect(site.plateIds).toEqual(['04A23B1C', '04A23B1C5D6E7F']);

    server.advanceMinutes(1);
    expect(await admin.api.saveSite(input)).toEqual(site);
    expect(
      (await admin.api.saveSite({ ...input, radiusM: 300 })).updatedAt,
    ).toBe(server.getCurrentTime());
    expect((await admin.api.listSites()).map(({ name }) => name)).toEqual([
      '=1+1',
      'Harbour House',
    ]);
    expect(await listChangedAreas(`site:${site.id}`)).toContain('auth');
  });

  test('refuses invalid and duplicate settings', async () => {
    await org.createSite({ name: 'Annexe', plateIds: ['04A23B1C'] });
    for (const [fields, code] of [
      [{ radiusM: 24 }, 'invalid_input'],
      [{ radiusM: 301 }, 'invalid_input'],
      [{ lat: 91 }, 'invalid_input'],
      [{ plateIds: ['front door'] }, 'invalid_input'],
      [{ plateIds: ['0a0b0c0d', '0A:0B:0C:0D'] }, 'invalid_input'],
      [{ plateIds: ['04-a2-3b-1c'] }, 'plate_duplicate'],
      [{ name: 'harbour  house' }, 'site_name_duplicate'],
    ]) {
      await expectApiError(admin.api.saveSite(createSiteInput(fields)), code);
    }
  });
});

test('listAuditRecords filters by person and by local date', async () => {
  const employee = await org.createEmployee({ name: 'Amy Lee' });
  server.setCurrentTime('2027-06-06T23:30:00Z');
  await admin.api.updateUser({
    userId: employee.id,
    role: 'manager',
    payrollNumber: 'E1',
  });
  server.advanceMinutes(1);
  await admin.api.updateOrg({ region: 'scotland' });
  const listSummaries = async (date, userId) =>
    (
      await admin.api.listAuditRecords({
        startDate: date,
        endDate: date,
        userId,
      })
    ).items.map(({ summary }) => summary);

  expect(await listSummaries('2027-06-06')).toEqual([]);
  expect(await listSummaries('2027-06-07', employee.id)).toEqual([
    'Changed the role and payroll number of Amy Lee',
  ]);
  expect(await listSummaries('2027-06-07')).toEqual([
    'Changed the bank holiday region of Harbour Care',
    'Changed the role and payroll number of Amy Lee',
  ]);
});
