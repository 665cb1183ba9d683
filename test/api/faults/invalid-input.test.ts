import { routes } from '@shiftlark/api';
import pMap from 'p-map';
import { beforeAll, describe, expect, test } from 'vitest';
import { server } from '../../support/api-test';
import { createRecordSet } from './support/records';
import { listValidRequests, readState, sendRequest } from './support/requests';
import {
  listDateVariants,
  listFields,
  listInvalidBodyVariants,
  listInvalidFieldVariants,
  listOmissionVariants,
  listReplacementVariants,
  listSuffixVariants,
  listUnknownFieldVariants,
} from './support/variants';

const REQUEST_CONCURRENCY = 16;
const SUITE_OPTIONS = { timeout: 300_000 };
const INTERNAL_DETAIL_PATTERN = /node_modules|\.ts:\d|databases\/|TypeError/;

/** Records that all staff of a site can use. */
const SITE_ID_NAMES = [
  'site',
  'peer',
  'peerShift',
  'openShift',
  'announcement',
];
/** Fields that only filter records within the caller's scope, so a foreign id matches none. */
const FILTER_FIELDS = [
  'checkShifts.shiftId',
  'listAuditRecords.userId',
  'listIssuedDocuments.userId',
];

let orgs, recordSets, validRequests;

/** Saves a request to the Auth emulator for each of several thousand variants. */
function cacheTokenVerification({ auth }) {
  const verifyIdToken = auth.verifyIdToken.bind(auth);
  const resultsByToken = new Map();
  auth.verifyIdToken = (idToken) => {
    if (!resultsByToken.has(idToken))
      resultsByToken.set(idToken, verifyIdToken(idToken));
    return resultsByToken.get(idToken);
  };
}

beforeAll(async () => {
  cacheTokenVerification(server.dependencies);
  orgs = await Promise.all([server.createOrg(), server.createOrg()]);
  const otherOrgPromise = createRecordSet(orgs[1]);
  const own = await createRecordSet(orgs[0]);
  recordSets = {
    own,
    colleague: await createRecordSet(orgs[0], own.site),
    otherSite: await createRecordSet(orgs[0]),
    otherOrg: await otherOrgPromise,
  };
  validRequests = listValidRequests(own);
}, SUITE_OPTIONS.timeout);

async function expectResponses(requests, isExpected, concurrency = 1) {
  const responses = await pMap(
    requests,
    (request) => sendRequest(server, request),
    { concurrency },
  );
  expect(responses.length).toBeGreaterThan(0);
  expect
    .soft(
      responses
        .filter(
          (response, index) =>
            !isExpected(response, requests[index]) ||
            INTERNAL_DETAIL_PATTERN.test(response.text),
        )
        .map(({ summary }) => summary),
    )
    .toEqual([]);
}

async function expectNoEffect(requests, isExpected) {
  const initialState = await readState(server, ...orgs);
  await expectResponses(requests, isExpected, REQUEST_CONCURRENCY);
  expect(await readState(server, ...orgs)).toEqual(initialState);
}

/** Returns whether the response contains text or an id of `foreignSet` that the request did not. */
function hasLeak({ text }, { input }, foreignSet) {
  const isSameSite = foreignSet.site === recordSets.own.site;
  const secrets = [
    foreignSet.privateText,
    ...(isSameSite
      ? []
      : [foreignSet.siteText, ...Object.values(foreignSet.ids)]),
  ];
  const inputText = JSON.stringify(input);
  return secrets.some(
    (secret) => text.includes(secret) && !inputText.includes(secret),
  );
}

function isForeignIdRefused({ status, body }, { routeName, label }) {
  if (
    FILTER_FIELDS.includes(`${routeName}.${label.split('=')[0]}`) &&
    status === 200
  )
    return true;
  const error = routeName === 'inviteUsers' ? body[0].error : body;
  return ['not_found', 'upload_unavailable'].includes(error?.code);
}

function listForeignIdVariants(request, foreignSet) {
  const { own, colleague, otherOrg } = recordSets;
  const replacements = listFields(request).flatMap(({ path, value }) => {
    const name = request.idNames.get(value);
    const isPermitted =
      name === undefined ||
      (foreignSet === colleague && SITE_ID_NAMES.includes(name)) ||
      // Client-generated ids are unique only within an organisation.
      (foreignSet === otherOrg &&
        value !== own.ids[name] &&
        request.routeName !== 'inviteUsers');
    return isPermitted ? [] : [[path, foreignSet.ids[name]]];
  });
  return listReplacementVariants(request, replacements);
}

test('the table has a request for every route, with every field', () => {
  expect(validRequests.map(({ routeName }) => routeName).sort()).toEqual(
    Object.keys(routes).sort(),
  );
  expect(
    validRequests.flatMap((request) =>
      listFields(request)
        .filter(({ value }) => value === undefined)
        .map(({ path }) => `${request.routeName}.${path.join('.')}`),
    ),
  ).toEqual([]);
});

describe('invalid requests change nothing', SUITE_OPTIONS, () => {
  test.each([
    [
      'missing, mistyped, oversized and impossible values',
      listInvalidFieldVariants,
    ],
    ['unknown fields', listUnknownFieldVariants],
    ['malformed bodies', listInvalidBodyVariants],
  ])('%s are refused', (_title, listVariants) =>
    expectNoEffect(
      validRequests.flatMap(listVariants),
      ({ status, body }, { route }) =>
        status === 400 ||
        (route.hasBinaryBody && body.code.startsWith('file_')),
    ),
  );

  test.each([
    ['colleague', ['employee']],
    ['otherSite', ['employee', 'manager']],
    ['otherOrg', ['employee', 'manager', 'admin']],
  ])('ids of %s leak nothing to roles %j', (setName, roles) => {
    const foreignSet = recordSets[setName];
    // Managers and admins can call employee routes too, with a wider scope.
    const requests = roles.flatMap((role) =>
      validRequests
        .filter(({ route }) => [role, 'employee'].includes(route.role))
        .flatMap((request) =>
          listForeignIdVariants(
            { ...request, caller: recordSets.own[role] },
            foreignSet,
          ),
        ),
    );
    return expectNoEffect(
      requests,
      (response, request) =>
        isForeignIdRefused(response, request) &&
        !hasLeak(response, request, foreignSet),
    );
  });
});

// These tests change records, so they run last and each uses a different record set.
describe('well-formed requests', SUITE_OPTIONS, () => {
  test('every request of the table succeeds and leaks nothing', () =>
    expectResponses(
      validRequests,
      (response, request) =>
        response.status === 200 &&
        !hasLeak(response, request, recordSets.otherOrg) &&
        (request.caller.isAdmin ||
          !hasLeak(response, request, recordSets.otherSite)),
    ));

  test.each([
    [
      'the earliest date',
      'otherSite',
      (request) => listDateVariants(request, '1900-01-01'),
    ],
    [
      'the latest date',
      'otherOrg',
      (request) => listDateVariants(request, '2199-12-31'),
    ],
    [
      'a lone surrogate or an omitted optional field',
      'colleague',
      (request) => [
        ...listSuffixVariants(request, '\ud83d'),
        ...listOmissionVariants(request),
      ],
    ],
  ])(
    '%s causes no 5xx, then or in later reads',
    async (_title, setName, listVariants) => {
      const requests = listValidRequests(recordSets[setName]);
      const readRequests = requests.filter(
        ({ route }) => route.method === 'GET',
      );
      const isExpected = ({ status }) => status < 500;
      await expectResponses(
        requests
          .filter((request) => !readRequests.includes(request))
          .flatMap(listVariants),
        isExpected,
      );
      await expectResponses(
        readRequests.flatMap((request) => [request, ...listVariants(request)]),
        isExpected,
        REQUEST_CONCURRENCY,
      );
    },
  );
});
