import { getErrorText, routes } from '@shiftlark/api';
import { MAX_INVITATIONS_PER_REQUEST } from '@shiftlark/domain/org';
import { countRecords } from '@shiftlark/functions/db/read';
import { getRateLimitWindow } from '@shiftlark/functions/http/rate-limit';
import { beforeAll, expect, test } from 'vitest';
import { MAX_IMPORT_ROW_COUNT } from '../../../admin/src/services/staff-import/read-staff-table';
import { expectApiError, server } from '../../support/api-test';
import { uploadTestFile } from '../../support/documents';
import { createRecordSet } from './support/records';
import { listValidRequests, readState, sendRequest } from './support/requests';

let org, requests, limitedRequests;

beforeAll(async () => {
  org = await server.createOrg();
  requests = listValidRequests(await createRecordSet(org));
  limitedRequests = requests.filter(({ route }) => route.hourlyRateLimit);
});

function setRemainingRequestCount(remainingCount) {
  return Promise.all(
    limitedRequests.map(({ caller, routeName, route }) =>
      getRateLimitWindow(org.createContext(caller), routeName).reference.set({
        requestCount: route.hourlyRateLimit - remainingCount,
      }),
    ),
  );
}

async function countDeliveries() {
  const recordCounts = await Promise.all(
    [org.db.messages, org.db.announcements, org.db.notifications].map(
      countRecords,
    ),
  );
  return [
    ...recordCounts,
    server.mailer.sentMessages.length,
    server.fileStore.files.size,
  ];
}

test('a request above the limit is refused with the delay and has no effect', async () => {
  await setRemainingRequestCount(0);
  const initialState = await readState(server, org);
  server.advanceMinutes(45);
  for (const request of limitedRequests) {
    const { status, body, summary } = await sendRequest(server, request);
    expect(`${status} ${getErrorText(body)}`, summary).toBe(
      '429 Too many tries. Try again in 15 minutes.',
    );
  }
  expect(await readState(server, org)).toEqual(initialState);
});

test('every route that sends an email, message or notification, or stores a file, has a limit and serves its last request', async () => {
  await setRemainingRequestCount(1);
  const deliveringRouteNames = [];
  let previousCounts = await countDeliveries();
  for (const request of requests) {
    const { status, summary } = await sendRequest(server, request);
    expect.soft(status, summary).toBe(200);
    const counts = await countDeliveries();
    if (counts.some((count, index) => count > previousCounts[index]))
      deliveringRouteNames.push(request.routeName);
    previousCounts = counts;
  }
  expect(deliveringRouteNames).toEqual(
    expect.arrayContaining([
      'inviteUsers',
      'uploadFile',
      'sendMessage',
      'publishRotaWeek',
    ]),
  );
  expect(
    deliveringRouteNames.filter((name) => !routes[name].hourlyRateLimit),
  ).toEqual([]);
});

test('a limit applies to one user, one route and one hour', async () => {
  const [user, colleague] = await Promise.all([
    org.createEmployee(),
    org.createEmployee(),
  ]);
  const registerDevice = ({ api, id }) =>
    api.registerPushDevice({ platform: 'ios', deviceToken: id });
  for (
    let index = 0;
    index < routes.registerPushDevice.hourlyRateLimit;
    index += 1
  )
    await registerDevice(user);
  await expectApiError(registerDevice(user), 'rate_limited');
  await registerDevice(colleague);
  await uploadTestFile(user.api);
  server.advanceMinutes(60);
  await registerDevice(user);
});

test('the limits allow the largest import and a pay run of that size in one hour', () => {
  expect(
    routes.inviteUsers.hourlyRateLimit * MAX_INVITATIONS_PER_REQUEST,
  ).toBeGreaterThan(MAX_IMPORT_ROW_COUNT);
  for (const route of [routes.uploadAdminFile, routes.issueDocument])
    expect(route.hourlyRateLimit).toBeGreaterThan(MAX_IMPORT_ROW_COUNT);
});
