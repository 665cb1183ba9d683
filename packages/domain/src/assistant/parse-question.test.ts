import fc from 'fast-check';
import { expect, it } from 'vitest';
import { EXAMPLE_QUESTIONS } from '../assistant-chat';
import { addDays, isValidDate } from '../time';
import { MONTHS, splitWords, WEEKDAYS } from './lexicon';
import { canMentionUser, parseAssistantQuestion } from './parse-question';

const toRecords = (names) => names.map((name) => ({ id: name, name }));
const INPUT = {
  today: '2027-01-13',
  users: toRecords([
    'Sarah Collins',
    'Sarah Iqbal',
    'Mark Lee',
    'Tom Baker',
    'Sam Hill',
    'Samantha Reid',
    'ليلى حداد',
  ]),
  sites: toRecords(['Leeds North', 'Leeds South']),
};

function parseQuestion(question, fields = {}) {
  return parseAssistantQuestion({ ...INPUT, question, ...fields });
}

it.each(EXAMPLE_QUESTIONS)(
  'understands the example "$question" without the staff list',
  ({ question, intent }) => {
    expect(parseQuestion(question).intent).toBe(intent);
    expect(canMentionUser(question)).toBe(false);
  },
);

it.each([
  [
    'sarahs hours',
    {
      intent: 'hours_worked',
      candidateUserIds: ['Sarah Collins', 'Sarah Iqbal'],
    },
  ],
  ['sarah c hours', { intent: 'hours_worked', userId: 'Sarah Collins' }],
  ['sams hours', { intent: 'hours_worked', userId: 'Sam Hill' }],
  ['hours for ليلى', { intent: 'hours_worked', userId: 'ليلى حداد' }],
  [
    'are tom and mark late',
    { intent: 'late_users', candidateUserIds: ['Tom Baker', 'Mark Lee'] },
  ],
  [
    'whos in at leeds',
    {
      intent: 'clocked_in_users',
      candidateSiteIds: ['Leeds North', 'Leeds South'],
    },
  ],
  ['is mary off sick', { intent: 'sick_users', unmatchedName: 'mary' }],
  ['is Kate in', { intent: 'clocked_in_users', unmatchedName: 'Kate' }],
  [
    'is Tom Jenkins off sick',
    { intent: 'sick_users', unmatchedName: 'Tom Jenkins' },
  ],
  [
    'is Zelda Baker off sick',
    { intent: 'sick_users', unmatchedName: 'Zelda Baker' },
  ],
  ['sickness for Zelda', { intent: 'sick_users', unmatchedName: 'Zelda' }],
  ["show zelda's sickness", { intent: 'sick_users', unmatchedName: 'zelda' }],
  [
    'whos in at Bradford',
    { intent: 'clocked_in_users', unmatchedName: 'Bradford' },
  ],
  ['whos unavailable', { intent: 'on_leave_users' }],
  [
    'hours for the last 2 cycles',
    { intent: 'hours_worked', hasInvalidDate: true },
  ],
  ['whos off 30 feb', { intent: 'on_leave_users', hasInvalidDate: true }],
  ['whos off at half term', { intent: 'on_leave_users', hasInvalidDate: true }],
])('does not guess at "%s"', (question, expected) => {
  expect(parseQuestion(question)).toEqual(expected);
});

it('distinguishes the user who needs cover from the one who would give it', () => {
  expect(parseQuestion('can tom cover')).toEqual({
    intent: 'cover_candidates',
    userId: 'Tom Baker',
    isAvailabilityCheck: true,
  });
  expect(parseQuestion('can tom cover for mark')).toEqual({
    intent: 'cover_candidates',
    userId: 'Mark Lee',
  });
});

it('reads the first person as the caller only where the caller is the subject', () => {
  const getUserId = (question) =>
    parseQuestion(question, { callerId: 'caller' }).userId;
  expect(
    ['am i on tomorrow', 'my hours', 'how much holiday have I got left'].map(
      getUserId,
    ),
  ).toEqual(['caller', 'caller', 'caller']);
  expect(
    ['who have I got on tomorrow', 'hours for my team'].map(getUserId),
  ).toEqual([undefined, undefined]);
});

it('distinguishes the name Eve from an eve', () => {
  const getUserId = (question) =>
    parseQuestion(question, { users: toRecords(['Eve Sinclair']) }).userId;
  expect(['is eve in', 'whos on xmas eve'].map(getUserId)).toEqual([
    'Eve Sinclair',
    undefined,
  ]);
});

it('keeps the names and dates of a background statement only where the question depends on them', () => {
  const thursday = { startDate: '2027-01-14', endDate: '2027-01-14' };
  expect(
    [
      'Tom rang in sick, who is on Thursday?',
      'Tom is off on Thursday, who can cover?',
      'Tom started last week, has he signed?',
      'I was off yesterday, who is in?',
    ].map((question) => parseQuestion(question)),
  ).toEqual([
    { intent: 'scheduled_users', ...thursday },
    { intent: 'cover_candidates', userId: 'Tom Baker', ...thursday },
    { intent: 'unsigned_documents', userId: 'Tom Baker' },
    { intent: 'clocked_in_users' },
  ]);
});

it.each(['the leeds ', 'at the leeds ', 'is ', 'can i ', 'so , '])(
  'terminates on 300 characters that repeat "%s"',
  (phrase) => {
    expect(
      parseQuestion(`who ${phrase.repeat(296 / phrase.length)}`).intent,
    ).toBeTypeOf('string');
  },
);

it('returns a valid, ordered range or none for any sequence of date words', () => {
  const word = fc.oneof(
    fc.constantFrom(...MONTHS, ...WEEKDAYS),
    fc.constantFrom(
      ...splitWords(
        'last next this the week weekend month year to - since of in ago days 0 3 31 999 1st 31st 29/2 1/1/99 2099 easter today',
      ),
    ),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  fc.assert(
    fc.property(
      fc.array(word, { maxLength: 7 }),
      fc.nat(800),
      (words, dayOffset) => {
        const { startDate, endDate } = parseQuestion(
          `hours ${words.join(' ')}`,
          { today: addDays(INPUT.today, dayOffset) },
        );
        expect(
          startDate
            ? isValidDate(startDate) &&
                isValidDate(endDate) &&
                startDate <= endDate
            : endDate === undefined,
        ).toBe(true);
      },
    ),
    { seed: 8, numRuns: 400 },
  );
});
