import { ANSWERABLE_INTENTS } from '@shiftlark/domain/assistant';
import { expect, it } from 'vitest';
import { expectApiError } from '../../support/api-test';
import { addTestDocument, issueTestDocument } from '../../support/documents';
import { reportSickness, requestLeave } from '../../support/leave';
import { submitTestIncident } from '../../support/reports';
import { createTestShifts } from '../../support/rota';
import { createWorkedEntry, recordClockEvents } from '../../support/timesheet';
import { askQuestion, createTeam } from './fixtures';

/** Each answer names the user of `createActiveUser` to that user's own manager. */
const USER_LIST_QUESTIONS = [
  'whos in',
  'who clocked in last week',
  'whos on tmrw',
  'who was on last week',
  'whos off next week',
  'who was sick last week',
  'who was late last week',
  'hours last week',
  'holiday balances',
  'who can cover thursday',
  'whos free friday',
  'whats expiring',
  'who hasnt signed',
];
const COUNT_QUESTIONS = [
  'anything to approve',
  'open shifts',
  'how many incidents',
];

/** Creates a user at `siteId` who has a record of every kind. */
async function createActiveUser({ org, admin }, siteId) {
  const user = await org.createEmployee({
    name: 'Zelda Quill',
    siteIds: [siteId],
  });
  const fields = { userId: user.id, siteId };
  await createTestShifts(org, [
    { ...fields, date: '2027-01-05' },
    { ...fields, date: '2027-01-12' },
    { userId: null, siteId, date: '2027-01-14' },
  ]);
  await createWorkedEntry(org, {
    ...fields,
    date: '2027-01-05',
    startTime: '09:30',
  });
  await recordClockEvents(org, user.id, [['in', '2027-01-11T08:00Z']]);
  await reportSickness(user, '2027-01-08', { expectedReturn: '2027-01-12' });
  await requestLeave(user, '2027-01-18');
  await addTestDocument(user, { expiresAt: '2027-01-20' });
  await issueTestDocument(admin, user, { requiresSignature: true });
  await submitTestIncident(user);
  return user;
}

async function askQuestions(manager, questions) {
  const queries = [];
  for (const question of questions)
    queries.push(await askQuestion(manager, question));
  return queries;
}

function listQuestionsExposing(user, queries) {
  return queries
    .filter((query) =>
      [user.name, user.id].some((text) => JSON.stringify(query).includes(text)),
    )
    .map(({ question }) => question);
}

it('answers no intent with a user or a record of another site or organisation', async () => {
  const [team, otherOrgTeam] = await Promise.all([createTeam(), createTeam()]);
  const site = await team.org.createSite({ name: 'Kestrel Wharf' });
  const user = await createActiveUser(team, site.id);
  const questions = [...USER_LIST_QUESTIONS, ...COUNT_QUESTIONS];
  const countRows = (queries) =>
    queries.slice(-COUNT_QUESTIONS.length).map(({ rows }) => rows.length);

  const ownQueries = await askQuestions(
    await team.org.createManager({ siteIds: [site.id] }),
    questions,
  );
  expect(new Set(ownQueries.map(({ filters }) => filters.intent))).toEqual(
    new Set(ANSWERABLE_INTENTS),
  );
  expect(listQuestionsExposing(user, ownQueries)).toEqual(USER_LIST_QUESTIONS);
  expect(countRows(ownQueries)).toEqual([2, 1, 1]);

  for (const { manager } of [team, otherOrgTeam]) {
    const queries = await askQuestions(manager, questions);
    expect(listQuestionsExposing(user, queries)).toEqual([]);
    expect(countRows(queries)).toEqual([0, 0, 0]);
    for (const query of await askQuestions(manager, [
      'is Zelda off sick',
      'Zelda Quill hours',
      'whos in at Kestrel Wharf',
    ]))
      expect(query).toMatchObject({
        answer: expect.stringContaining('I can’t find'),
        rows: [],
      });
    await expectApiError(
      askQuestion(manager, 'hours', { userId: user.id }),
      'not_found',
    );
    await expectApiError(
      askQuestion(manager, 'hours', { siteId: site.id }),
      'not_found',
    );
  }
});

it('omits a user who has moved to another site from the records left behind', async () => {
  const team = await createTeam();
  const user = await createActiveUser(team, team.org.site.id);
  const site = await team.org.createSite({ name: 'Kestrel Wharf' });
  await team.admin.api.updateUser({ userId: user.id, siteIds: [site.id] });

  expect(
    listQuestionsExposing(
      user,
      await askQuestions(team.manager, USER_LIST_QUESTIONS),
    ),
  ).toEqual([]);
});

it('keeps history private, and withdraws it when the manager loses a site', async () => {
  const { org, manager, admin } = await createTeam();
  const colleague = await org.createManager();
  const { id } = await askQuestion(manager, 'holiday balances');
  const site = await org.createSite({ name: 'Kestrel Wharf' });
  await admin.api.updateUser({ userId: manager.id, siteIds: [site.id] });

  for (const user of [colleague, manager]) {
    expect((await user.api.listAssistantQueries({})).items).toEqual([]);
    await expectApiError(askQuestion(user, 'whos in', { id }), 'not_found');
  }
});

it('requires the manager role and the feature flag', async () => {
  const [{ amara }, { manager }] = await Promise.all([
    createTeam(),
    createTeam({ features: { assistant: false } }),
  ]);
  await expectApiError(askQuestion(amara, 'whos in'), 'role_required');
  await expectApiError(askQuestion(manager, 'whos in'), 'feature_disabled');
  await expectApiError(
    manager.api.listAssistantQueries({}),
    'feature_disabled',
  );
});
