import { expect, it } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { requestLeave } from '../../support/leave';
import { createPublishedShift } from '../../support/rota';
import { askQuestion, createTeam } from './fixtures';

it('offers a choice for a name that fits two people, then answers for the chosen one', async () => {
  const { org, manager, tom, amara } = await createTeam();
  const otherTom = await org.createEmployee({ name: 'Tom Reid' });
  const question = 'toms hours last week';

  expect(await askQuestion(manager, question)).toMatchObject({
    answer: 'Who do you mean?',
    rows: [],
    choices: [
      { label: 'Tom Baker', userId: tom.id },
      { label: 'Tom Reid', userId: otherTom.id },
    ],
  });
  expect(
    (await askQuestion(manager, question, { userId: otherTom.id }))
      .interpretation.people,
  ).toBe('Tom Reid');
  await expectApiError(
    askQuestion(manager, question, { userId: amara.id }),
    'not_found',
  );
});

it('completes a follow-up from the previous question for 30 minutes', async () => {
  const { manager, amara } = await createTeam();
  await askQuestion(manager, 'toms hours last week');
  await askQuestion(manager, 'what about amara?');
  expect((await askQuestion(manager, 'and last month')).filters).toEqual({
    intent: 'hours_worked',
    userId: amara.id,
    startDate: '2026-12-01',
    endDate: '2026-12-31',
  });
  server.advanceMinutes(30);
  expect((await askQuestion(manager, 'and this month')).filters).toEqual({
    intent: 'unknown',
  });
});

it('runs no query for a change request, an invalid date or a range above the limit', async () => {
  const { manager, amara } = await createTeam();
  await requestLeave(amara, '2027-02-01');
  for (const [question, expectedText] of [
    ['approve amaras leave', 'can’t change anything'],
    ['whos on 31/2', 'couldn’t work out those dates'],
    ['who was late last year', 'up to 31 days'],
    ['hours 1/1/2025 to 2/1/2026', 'up to 366 days'],
  ]) {
    expect(await askQuestion(manager, question)).toMatchObject({
      answer: expect.stringContaining(expectedText),
      interpretation: null,
    });
  }
  expect((await amara.api.getLeave()).requests).toMatchObject([
    { status: 'pending' },
  ]);
  await expectApiError(askQuestion(manager, 'x'.repeat(301)), 'invalid_input');
  await expectApiError(askQuestion(manager, '  '), 'invalid_input');
});

it('stores each question once and pages the history newest first', async () => {
  const { manager } = await createTeam();
  const queries = [];
  for (let index = 0; index < 16; index += 1)
    queries.unshift(await askQuestion(manager, `hello ${index}`));
  expect(await askQuestion(manager, 'whos in', { id: queries[3].id })).toEqual(
    queries[3],
  );

  const firstPage = await manager.api.listAssistantQueries({});
  const lastPage = await manager.api.listAssistantQueries({
    cursor: firstPage.nextCursor,
  });
  expect([...firstPage.items, ...lastPage.items]).toEqual(queries);
  expect(lastPage.nextCursor).toBeNull();
});

it('reads no more for a larger team if the question names nobody', async () => {
  const { org, manager, amara } = await createTeam();
  await createPublishedShift(org, { userId: amara.id, date: '2027-01-12' });
  const countReads = async () =>
    (
      await server.countOperations(() =>
        askQuestion(manager, 'Who’s on Tuesday?'),
      )
    ).readCount;
  const initialReadCount = await countReads();
  await Promise.all(Array.from({ length: 5 }, () => org.createEmployee()));

  expect(await countReads()).toBe(initialReadCount);
  expect(initialReadCount).toBeLessThanOrEqual(12);
});
