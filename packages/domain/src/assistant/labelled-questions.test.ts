import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { canMentionUser, parseAssistantQuestion } from './parse-question';

/**
 * The questions are model-labelled. A file has `today`, `users` and `sites` lines, then
 * `[intent]` sections of `question | label | …`. A label is a user, a site, or
 * `startDate..endDate`, in which the year defaults to that of `today`.
 */
const DIRECTORY = join(import.meta.dirname, 'labelled-questions');

function loadQuestionSet(fileName) {
  const [header, ...sections] = readFileSync(
    join(DIRECTORY, fileName),
    'utf8',
  ).split(/^\[/m);
  const [today, userNames, siteNames] = header
    .split('\n')
    .map((line) => line.split(': ')[1]);
  const [users, sites] = [userNames, siteNames].map((names) =>
    names.split(', ').map((name) => ({ id: name, name })),
  );
  const cases = sections.flatMap((section) => {
    const [heading, ...lines] = section.trim().split('\n');
    return lines.map((line) => {
      const [question, ...labels] = line.split(' | ');
      const findId = (records) =>
        records.find(({ id }) => labels.includes(id))?.id;
      const dates = labels
        .find((label) => /^\d+-/.test(label))
        ?.split('..')
        .map((date) => (date.length === 5 ? today.slice(0, 5) + date : date));
      const expected = {
        intent: heading.slice(0, -1),
        userId: findId(users),
        siteId: findId(sites),
        startDate: dates?.[0],
        endDate: dates?.at(-1),
      };
      return [question, expected];
    });
  });
  return { cases, today, users, sites };
}

describe.each(readdirSync(DIRECTORY))('%s', (fileName) => {
  const { cases, ...input } = loadQuestionSet(fileName);

  it.each(cases)('parses "%s"', (question, expected) => {
    const { timeframe, isAvailabilityCheck, ...labelledFields } =
      parseAssistantQuestion({ ...input, question });
    expect(labelledFields).toEqual(expected);
    if (expected.userId) expect(canMentionUser(question)).toBe(true);
  });
});
