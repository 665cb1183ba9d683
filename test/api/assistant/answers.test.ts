import { expect, it } from 'vitest';
import { server } from '../../support/api-test';
import { addTestDocument, issueTestDocument } from '../../support/documents';
import {
  getCurrentBalance,
  recordLeave,
  reportSickness,
  requestLeave,
} from '../../support/leave';
import {
  submitTestIncident,
  submitTestRefusedSale,
} from '../../support/reports';
import { createTestShifts } from '../../support/rota';
import { createWorkedEntry, recordClockEvents } from '../../support/timesheet';
import { askQuestion, createTeam, getAnswerLines } from './fixtures';

it('lists who is clocked in now, and who clocked in on a date', async () => {
  const { org, manager, amara, tom } = await createTeam();
  await createWorkedEntry(org, { userId: tom.id, date: '2027-01-08' });
  await recordClockEvents(org, amara.id, [
    ['in', '2027-01-11T07:00Z'],
    ['break_start', '2027-01-11T08:55Z'],
  ]);

  expect(await getAnswerLines(manager, 'whos in')).toEqual([
    '1 person is clocked in.',
    'Amara Okafor | Since 07:00 | On break',
  ]);
  expect(await getAnswerLines(manager, 'is tom in yet')).toEqual([
    'Tom Baker isn’t clocked in.',
  ]);
  expect(await getAnswerLines(manager, 'who clocked in on friday')).toEqual([
    '1 person clocked in.',
    'Tom Baker | Fri 8 Jan, 09:00–17:00',
  ]);
});

it('lists published and open shifts by the date of their start, without drafts', async () => {
  const { org, manager, amara, tom } = await createTeam();
  await createTestShifts(org, [
    {
      userId: tom.id,
      date: '2027-01-11',
      startTime: '22:00',
      endTime: '06:00',
    },
    { userId: amara.id, date: '2027-01-12' },
    { userId: amara.id, date: '2027-01-13' },
    { userId: manager.id, date: '2027-01-12', isDraft: true },
    { userId: null, date: '2027-01-12' },
  ]);

  expect(await askQuestion(manager, 'whos on tmrw')).toMatchObject({
    answer: '1 person on the rota: 1 shift, 7h 30m in all.',
    interpretation: {
      people: 'Everyone',
      sites: 'Harbour House',
      dates: 'Tue 12 Jan',
    },
    rows: [{ title: 'Amara Okafor', value: '09:00–17:00' }],
    source: { link: { screen: 'RotaEditor', params: { date: '2027-01-12' } } },
  });
  expect(await getAnswerLines(manager, 'rota this week')).toEqual([
    '2 people on the rota: 3 shifts, 22h 30m in all.',
    'Amara Okafor | 12 Jan – 13 Jan | 15h',
    'Tom Baker | 11 Jan | 7h 30m',
  ]);
  expect(await getAnswerLines(manager, 'when is tom next in')).toEqual([
    'Tom Baker has 1 shift, 7h 30m in all.',
    'Mon 11 Jan | 22:00–06:00',
  ]);
  expect(await getAnswerLines(manager, 'any open shifts')).toEqual([
    '1 open shift.',
    'Tue 12 Jan | 09:00–17:00',
  ]);
});

it('separates late starts, missed shifts and people who are due, and excuses sickness', async () => {
  const { org, manager, amara, tom } = await createTeam();
  await createTestShifts(org, [
    ...['06', '07', '08', '11'].map((day) => ({
      userId: amara.id,
      date: `2027-01-${day}`,
    })),
    {
      userId: amara.id,
      date: '2027-01-06',
      startTime: '17:00',
      endTime: '20:00',
    },
    { userId: tom.id, date: '2027-01-08' },
  ]);
  await createWorkedEntry(org, {
    userId: amara.id,
    date: '2027-01-06',
    endTime: '20:00',
  });
  await createWorkedEntry(org, {
    userId: amara.id,
    date: '2027-01-07',
    startTime: '09:20',
  });
  await reportSickness(tom, '2027-01-08');
  server.advanceMinutes(10);

  expect(await getAnswerLines(manager, 'who was late last week')).toEqual([
    '1 late start and 1 shift with no clock-in.',
    'Amara Okafor | Fri 8 Jan, 09:00–17:00 | No clock-in',
    'Amara Okafor | Thu 7 Jan, 09:00–17:00 | 20m late',
  ]);
  expect(await getAnswerLines(manager, 'anyone late')).toEqual([
    '1 person due but not in.',
    'Amara Okafor | Mon 11 Jan, 09:00–17:00 | Not in',
  ]);
  expect(await getAnswerLines(manager, 'how often has tom been late')).toEqual([
    'No late starts or missed shifts.',
  ]);
});

it('lists leave, requests and sickness without the reason, and gives the balance of the Time Off screen', async () => {
  const { manager, amara, tom } = await createTeam();
  await recordLeave(manager, amara, '2027-01-18', '2027-01-19');
  await requestLeave(amara, '2027-01-22');
  await reportSickness(tom, '2027-01-11', { expectedReturn: '2027-01-13' });

  expect(await getAnswerLines(manager, 'anyone off next wk?')).toEqual([
    '1 person on leave and 1 request waiting for approval.',
    'Amara Okafor | Mon 18 Jan – Tue 19 Jan | Holiday',
    'Amara Okafor | Fri 22 Jan | Requested',
  ]);
  expect(await getAnswerLines(manager, 'whos sick')).toEqual([
    '1 person off sick.',
    'Tom Baker | Mon 11 Jan – Tue 12 Jan | Off sick',
  ]);
  const { remainingDays, entitlementDays } = await getCurrentBalance(amara);
  expect(await getAnswerLines(manager, 'amaras holiday balance')).toEqual([
    `Amara Okafor has ${remainingDays} days of holiday left.`,
    `Entitlement | ${entitlementDays} days`,
    'Taken | 0 days',
    'Booked | 2 days',
    'Waiting for approval | 1 day',
  ]);
  expect((await getAnswerLines(manager, 'holiday balances')).at(-1)).toBe(
    `Amara Okafor | ${remainingDays} days`,
  );
});

it('links each balance to the screen that shows it', async () => {
  const { manager, amara } = await createTeam();
  const link = {
    screen: 'LeaveBalance',
    params: { userId: amara.id, date: '2027-01-11' },
  };

  expect(
    (await askQuestion(manager, 'amaras holiday balance')).source.link,
  ).toEqual(link);
  expect((await askQuestion(manager, 'holiday balances')).rows).toContainEqual(
    expect.objectContaining({ title: amara.name, link }),
  );
});

it('totals hours and counts approvals, for the team or for one person', async () => {
  const { org, manager, amara, tom } = await createTeam();
  await createTestShifts(org, [{ userId: amara.id, date: '2027-01-07' }]);
  await createWorkedEntry(org, {
    userId: amara.id,
    date: '2027-01-07',
    endTime: '17:07',
  });
  await createWorkedEntry(org, { userId: tom.id, date: '2027-01-08' });
  await requestLeave(tom, '2027-02-01');

  expect(await getAnswerLines(manager, 'hrs last week harbour')).toEqual([
    'Your team worked 15h 7m, against 7h 30m on the rota.',
    'Amara Okafor | 7h 37m',
    'Tom Baker | 7h 30m',
  ]);
  expect(await getAnswerLines(manager, 'toms hours 8/1')).toEqual([
    'Tom Baker worked 7h 30m, against 0h on the rota.',
    'Pending | 7h 30m',
  ]);
  expect(await getAnswerLines(manager, 'anything to approve today')).toEqual([
    '2 timesheets and 1 leave request to approve.',
    'Timesheets | 2',
    'Leave | 1',
  ]);
  expect(await getAnswerLines(manager, 'anything pending from amara')).toEqual([
    '1 timesheet to approve.',
    'Timesheets | 1',
  ]);
});

it('offers as cover only people who are free', async () => {
  const { org, manager, amara, tom } = await createTeam();
  const [shift] = await createTestShifts(org, [
    { userId: amara.id, date: '2027-01-15' },
  ]);
  await recordLeave(manager, tom, '2027-01-15');

  expect(
    await askQuestion(manager, 'who can cover amara on fri'),
  ).toMatchObject({
    answer:
      '1 person could cover Amara Okafor’s shift on Fri 15 Jan, 09:00–17:00.',
    rows: [{ title: 'Helen Marsden' }],
    source: { link: { screen: 'FindCover', params: { shiftId: shift.id } } },
  });
  expect(await getAnswerLines(manager, 'whos free friday')).toEqual([
    '1 person has a day with no shift or time off.',
    'Helen Marsden | Free 15 Jan',
  ]);
  expect(await getAnswerLines(manager, 'is amara free fri or sat')).toEqual([
    'Amara Okafor is free on 16 Jan.',
    'Fri 15 Jan | Working 09:00–17:00',
    'Sat 16 Jan | Free',
  ]);
});

it('lists expiring and unsigned documents', async () => {
  const { manager, amara, tom, admin } = await createTeam({
    requiredDocumentKinds: [],
  });
  await addTestDocument(amara, { title: 'Visa', expiresAt: '2027-01-30' });
  await addTestDocument(tom, { title: 'Passport', expiresAt: '2027-06-10' });
  await issueTestDocument(admin, tom, {
    title: 'Contract',
    requiresSignature: true,
  });

  expect(await getAnswerLines(manager, 'whats expiring')).toEqual([
    '1 document due to expire.',
    'Amara Okafor | Visa expires on 30 Jan 2027',
  ]);
  expect(await getAnswerLines(manager, 'docs expiring in june')).toEqual([
    '1 document due to expire.',
    'Tom Baker | Passport expires on 10 Jun 2027',
  ]);
  expect(await getAnswerLines(manager, 'who hasnt signed')).toEqual([
    '1 signature still needed from 1 person.',
    'Tom Baker | Contract isn’t signed',
  ]);
});

it('counts the reports of each kind that is switched on', async () => {
  const { org, manager, amara, admin } = await createTeam();
  await Promise.all([
    submitTestIncident(amara),
    submitTestRefusedSale(amara),
    submitTestRefusedSale(manager),
  ]);
  expect((await askQuestion(manager, 'how many reports')).answer).toBe(
    '1 incident and 2 refused sales.',
  );

  await admin.api.updateOrg({
    features: { ...org.features, refusedSales: false },
  });
  expect(await getAnswerLines(manager, 'how many reports')).toEqual([
    '1 incident.',
    'Incidents | 1 to review | 1',
  ]);
});
