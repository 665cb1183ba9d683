import { expect, test } from 'vitest';
import { listDocumentFindings } from './document-findings';
import { describeFinding, sortFindings } from './findings';

/** `documents` are oldest first. */
function describeFindings(documents, requiredKinds = ['dbs']) {
  const findings = listDocumentFindings({
    documents: documents.map((fields, index) => ({
      id: `document-${index}`,
      kind: 'dbs',
      title: 'DBS',
      expiresAt: null,
      requiresSignature: false,
      signedAt: null,
      source: 'employer',
      checkedAt: null,
      createdAt: `2026-01-0${index + 1}T09:00:00.000Z`,
      ...fields,
    })),
    requiredKinds,
    today: '2027-01-11',
  });
  return sortFindings(findings).map(describeFinding);
}

const expired = { expiresAt: '2027-01-10' };

test.each([
  ['a required kind has no document', [], ['DBS is missing']],
  ['a document has no expiry', [{}], []],
  [
    'a document is valid through expiresAt',
    [{ expiresAt: '2027-01-11' }],
    ['DBS expires on 11 Jan 2027'],
  ],
  [
    'an expired document is not also missing',
    [expired],
    ['DBS expired on 10 Jan 2027'],
  ],
  [
    'a newer valid document clears the finding',
    [expired, { expiresAt: '2030-01-01' }],
    [],
  ],
  [
    'an older valid document does not',
    [{}, expired],
    ['DBS expired on 10 Jan 2027'],
  ],
  [
    'only the newest expired document is reported',
    [{ expiresAt: '2024-01-01' }, expired],
    ['DBS expired on 10 Jan 2027'],
  ],
  [
    'an unchecked replacement awaits a check',
    [expired, { source: 'employee' }],
    ['DBS needs checking'],
  ],
])('%s', (_name, documents, expected) => {
  expect(describeFindings(documents)).toEqual(expected);
});

test('a document of kind other is replaced only by one with the same title', () => {
  const firstAid = { kind: 'other', title: 'First aid', ...expired };
  expect(
    describeFindings([firstAid, { kind: 'other', title: 'Food hygiene' }], []),
  ).toEqual(['First aid expired on 10 Jan 2027']);
  expect(
    describeFindings([firstAid, { kind: 'other', title: 'first AID' }], []),
  ).toEqual([]);
});

test('findings are sorted by severity', () => {
  const policy = {
    kind: 'policy',
    title: 'Fire policy',
    requiresSignature: true,
  };
  expect(describeFindings([policy, expired], ['right_to_work'])).toEqual([
    'DBS expired on 10 Jan 2027',
    'Right to work is missing',
    'Fire policy isn’t signed',
  ]);
});
