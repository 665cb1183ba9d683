import { once } from 'node:events';
import { createServer } from 'node:net';
import { ApiError, getErrorText } from '@shiftlark/api';
import { createSmtpMailer } from '@shiftlark/functions/adapters/smtp-mailer';
import { deliverPush } from '@shiftlark/functions/notifications/deliver-push';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { LOOPBACK_HOST } from '../../../dev/runner/profile';
import { expectApiError, server } from '../../support/api-test';
import { addTestDocument } from '../../support/documents';
import { createMessagingPair, sendTestMessage } from '../../support/messages';
import { listMailTo } from '../../support/org';
import { createPublishedShift } from '../../support/rota';
import { createRecordSet } from './support/records';
import { listValidRequests, sendRequest } from './support/requests';

const MAIL_TEXT =
  '503 We couldn’t send the email just now. Please try again in a few minutes.';
const STORAGE_TEXT =
  '503 Files aren’t available just now. Please try again in a few minutes.';

afterEach(() => vi.restoreAllMocks());

/** Sends email through the production adapter to a loopback server that passes each socket to `onConnection`. */
async function startSmtpOutage(onConnection) {
  const stub = createServer(onConnection).listen(0, LOOPBACK_HOST);
  await once(stub, 'listening');
  onTestFinished(() => void stub.close());
  const { sendMail } = createSmtpMailer({
    smtpUrl: `smtp://${LOOPBACK_HOST}:${stub.address().port}`,
    fromAddress: 'sender@shiftlark.example',
  });
  vi.spyOn(server.mailer, 'sendMail').mockImplementation(sendMail);
}

function startStorageOutage() {
  for (const method of ['writeFile', 'deleteFile', 'createReadUrl'])
    vi.spyOn(server.fileStore, method).mockRejectedValue(
      new ApiError('storage_unavailable', `fileStore.${method} failed`),
    );
}

function startPushOutage() {
  return vi
    .spyOn(server.pushSender, 'sendPush')
    .mockRejectedValue(new Error('pushSender.sendPush failed'));
}

test(
  'with SMTP, push and storage down, only their routes fail, and a retry succeeds after recovery',
  { timeout: 180_000 },
  async () => {
    const requests = listValidRequests(
      await createRecordSet(await server.createOrg()),
    );
    await startSmtpOutage((socket) => socket.resetAndDestroy());
    startStorageOutage();
    startPushOutage();

    const errorTexts = {};
    const bodies = {};
    for (const request of requests) {
      const { status, body } = await sendRequest(server, request);
      bodies[request.routeName] = body;
      if (status !== 200)
        errorTexts[request.routeName] = `${status} ${getErrorText(body)}`;
    }
    expect(errorTexts).toEqual({
      getDocumentFileUrl: STORAGE_TEXT,
      getFitNoteUrl: STORAGE_TEXT,
      getPolicyFileUrl: STORAGE_TEXT,
      getReportPhotoUrl: STORAGE_TEXT,
      getSigningCertificateUrl: STORAGE_TEXT,
      uploadAdminFile: STORAGE_TEXT,
      uploadFile: STORAGE_TEXT,
      reinviteUser: MAIL_TEXT,
    });
    // The console reports a null `invitedAt` as saved but not emailed.
    const invitee = bodies.inviteUsers[0].user;
    expect(
      [invitee, bodies.updateUser, bodies.reactivateUser].map(
        ({ invitedAt }) => invitedAt,
      ),
    ).toEqual([null, null, null]);

    vi.restoreAllMocks();
    for (const request of requests.filter(
      ({ routeName }) => errorTexts[routeName] || routeName === 'inviteUsers',
    )) {
      const { status, summary } = await sendRequest(server, request);
      expect(status, summary).toBe(200);
    }
    expect(listMailTo(server, invitee.email)).toHaveLength(1);
  },
);

test('an SMTP server that never answers is reported before the client times out', async () => {
  const admin = await (await server.createOrg()).createAdmin();
  await startSmtpOutage((socket) => socket.resume());
  await expectApiError(
    admin.api.reinviteUser({ userId: admin.id }),
    'mail_unavailable',
  );
});

test('with push down, the trigger succeeds and the notification is in the app', async () => {
  const { org, manager, employee } = await createMessagingPair(
    await server.createOrg(),
  );
  await employee.api.registerPushDevice({
    platform: 'ios',
    deviceToken: employee.id,
  });
  const sendPush = startPushOutage();
  await sendTestMessage(manager, employee);
  const [{ id }] = await org.listNotifications(employee);
  await deliverPush(server.dependencies, { orgId: org.id, notificationId: id });
  expect(sendPush).toHaveBeenCalledOnce();
  expect((await employee.api.listNotifications()).items).toMatchObject([
    { id, readAt: null },
  ]);
});

test('with storage down, reminders are sent and file deletion is postponed', async () => {
  const org = await server.createOrg();
  const employee = await org.createEmployee();
  const { id, file } = await addTestDocument(employee);
  const isFileStored = () =>
    server.fileStore.files.has(`orgs/${org.id}/files/${file.id}`);
  await createPublishedShift(org, {
    userId: employee.id,
    date: '2027-01-11',
    startTime: '13:00',
  });
  startStorageOutage();
  await employee.api.deleteDocument({ documentId: id });

  server.setCurrentTime('2027-01-11T12:45Z');
  await server.runDueTasks();
  expect(await org.listNotifications(employee)).toHaveLength(1);
  expect(isFileStored()).toBe(true);

  vi.restoreAllMocks();
  server.advanceMinutes(5);
  await server.runDueTasks();
  expect(isFileStored()).toBe(false);
});
