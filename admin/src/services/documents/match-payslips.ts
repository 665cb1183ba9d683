import {
  groupBy,
  normalizeSearchText,
  removeDuplicates,
} from '@shiftlark/domain/common';
import type { User } from '@shiftlark/domain/org';
import { MONTH_NAMES } from '@shiftlark/domain/time';

type Recipient = Pick<User, 'id' | 'name' | 'payrollNumber'>;

type MatchBasis = 'payroll_number' | 'name';

export type PayslipMatch =
  | { userId: string; basis: MatchBasis }
  | { userId: null; candidateIds: string[] };

const MONTH_WORDS = [
  ...MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]),
  'Sept',
].map((word) => word.toLowerCase());
const FILLER_WORDS = [
  ...MONTH_WORDS,
  ...'payslip payslips pay slip payroll wage wages salary advice statement for emp employee no ref month week period mr mrs ms miss dr'.split(
    ' ',
  ),
];

const [DAY, MONTH, YEAR] = [
  '(?:0?[1-9]|[12]\\d|3[01])',
  '(?:0?[1-9]|1[0-2])',
  '20[2-9]\\d',
];
const YEAR_PATTERN = new RegExp(`^${YEAR}$`);
/** Dates, pay periods and copy suffixes, whose digits must not be taken for a payroll number. */
const NON_IDENTIFYING_PATTERN = new RegExp(
  `(?<![a-z\\d])(?:${[
    `${YEAR}[-_. ]?${MONTH}[-_. ]?${DAY}`,
    `${DAY}[-_. ]${MONTH}[-_. ](?:20)?\\d\\d`,
    `(?:${DAY}(?:st|nd|rd|th)?[-_. ]?|${YEAR}[-_. ]?)?(?:${MONTH_WORDS.join('|')})[-_. ]?(?:${YEAR}|\\d\\d)`,
    `(?:${DAY}(?:st|nd|rd|th)?|${YEAR})[-_. ]?(?:${MONTH_WORDS.join('|')})`,
    `${YEAR}(?:${MONTH}|[-_. ]\\d\\d)`,
    `${MONTH}[-_. ]${YEAR}`,
    '(?:month|mth|week|wk|period|page)[-_. ]?\\d+',
    '\\(\\d\\d?\\)$',
  ].join('|')})(?![a-z\\d])`,
  'g',
);

/** Splits at separators and between letters and digits, so `E-0042` and `e42` are both `['e', '42']`. */
function tokenizeText(text: string): string[] {
  return (
    normalizeSearchText(text)
      .replaceAll("'", '')
      .match(/\d+|\p{L}+/gu) ?? []
  ).map((token) => token.replace(/^0+(?=\d)/, ''));
}

function getFileTokens(fileName: string): string[] {
  return tokenizeText(
    normalizeSearchText(fileName)
      .replace(/\.pdf$/, '')
      .replace(NON_IDENTIFYING_PATTERN, ' '),
  );
}

/** Returns every run of consecutive tokens. */
function listTokenRuns(tokens: string[]): string[][] {
  return tokens.flatMap((_, start) =>
    tokens
      .slice(start)
      .map((__, offset) => tokens.slice(start, start + offset + 1)),
  );
}

/** Indexes users by payroll number, and by each rotation of their name (`annlee`, `leeann`). */
function indexRecipients(users: Recipient[]) {
  const nameEntries = users.flatMap((user) =>
    tokenizeText(user.name).map((_, index, tokens) => ({
      user,
      key: [...tokens.slice(index), ...tokens.slice(0, index)].join(''),
    })),
  );
  return {
    usersByNumber: groupBy(users, ({ payrollNumber }) =>
      tokenizeText(payrollNumber ?? '').join(' '),
    ),
    entriesByName: groupBy(nameEntries, ({ key }) => key),
  };
}

/** A run of a file name's tokens that equals the name or the payroll number of `user`. */
interface TokenMatch {
  user: Recipient;
  run: string[];
  basis: MatchBasis;
}

/** Excludes a year, a number that every file has, and a short number, which can be a page or sequence number. */
function isIdentifying(
  { user, run, basis }: TokenMatch,
  fileName: string,
  fillerTokens: Set<string>,
): boolean {
  if (basis === 'name') return true;
  const text = run.join('');
  if (YEAR_PATTERN.test(text) || run.every((token) => fillerTokens.has(token)))
    return false;
  const payrollNumber = user.payrollNumber ?? '';
  return (
    !/^\d\d?$/.test(text) ||
    (payrollNumber.length > 2 && fileName.includes(payrollNumber))
  );
}

/** Returns whether `token` could refer to someone other than `user`. */
function isConflictingToken(
  token: string,
  user: Recipient,
  tokenMatches: TokenMatch[],
): boolean {
  const ownMatches = tokenMatches.filter((match) => match.user === user);
  const containsToken = ({ run }: TokenMatch) => run.includes(token);
  if (ownMatches.some(containsToken) || YEAR_PATTERN.test(token)) return false;
  if (!/^\d/.test(token))
    return !tokenizeText(user.name).some(
      (word) => word === token || word.charAt(0) === token,
    );
  const isOwnNumberMissing =
    user.payrollNumber !== null &&
    ownMatches.every(({ basis }) => basis === 'name');
  return isOwnNumberMissing || tokenMatches.some(containsToken);
}

function matchFile(
  fileName: string,
  index: ReturnType<typeof indexRecipients>,
  fillerTokens: Set<string>,
): PayslipMatch {
  const tokens = getFileTokens(fileName);
  const tokenMatches = listTokenRuns(tokens).flatMap((run): TokenMatch[] => [
    ...(index.usersByNumber.get(run.join(' ')) ?? []).map((user) => ({
      user,
      run,
      basis: 'payroll_number' as const,
    })),
    ...(index.entriesByName.get(run.join('')) ?? []).map(({ user }) => ({
      user,
      run,
      basis: 'name' as const,
    })),
  ]);
  const [match, ...otherMatches] = tokenMatches.filter(
    (candidate) =>
      isIdentifying(candidate, fileName, fillerTokens) &&
      tokens.every(
        (token) =>
          fillerTokens.has(token) ||
          !isConflictingToken(token, candidate.user, tokenMatches),
      ),
  );
  return match && otherMatches.every(({ user }) => user === match.user)
    ? { userId: match.user.id, basis: match.basis }
    : {
        userId: null,
        candidateIds: removeDuplicates(tokenMatches.map(({ user }) => user.id)),
      };
}

/** Matches each file of a pay run to a user. A file that could be anyone else's gets no user, only candidates. */
export function matchPayslips(
  fileNames: string[],
  users: Recipient[],
  orgName: string,
): PayslipMatch[] {
  const index = indexRecipients(users);
  const [firstTokens = [], ...otherTokenLists] = fileNames.map(getFileTokens);
  const sharedTokens =
    fileNames.length < 3
      ? []
      : firstTokens.filter((token) =>
          otherTokenLists.every((list) => list.includes(token)),
        );
  const fillerTokens = new Set([
    ...FILLER_WORDS,
    ...tokenizeText(orgName),
    ...sharedTokens,
  ]);

  const matches = fileNames.map((fileName) =>
    matchFile(fileName, index, fillerTokens),
  );
  const matchesByUserId = groupBy(matches, ({ userId }) => userId);
  return matches.map((match) =>
    match.userId && matchesByUserId.get(match.userId)?.length !== 1
      ? { userId: null, candidateIds: [match.userId] }
      : match,
  );
}
