import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { createSmtpMailer } from '@shiftlark/functions/adapters/smtp-mailer';
import { SMTPServer } from 'smtp-server';
import {
  afterEach,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { createImportPreview } from '../../../admin/src/services/staff-import/create-import-preview';
import { readStaffTable } from '../../../admin/src/services/staff-import/read-staff-table';
import { runImport } from '../../../admin/src/services/staff-import/run-import';
import { LOOPBACK_HOST } from '../../../dev/runner/profile';
import { expectApiError, server } from '../../support/api-test';
import {
  acceptInvitation,
  createInvitee,
  inviteOneUser,
  listMailTo,
} from '../../support/org';

const { auth } = server.dependencies;
let org, admin;

beforeEach(async () => {
  org = await server.createOrg();
  admin = await org.createAdmin();
});

afterEach(() => {
  server.mailer.isAvailable = true;
  vi.restoreAllMocks();
});

test.each(['createUser', 'setCustomUserClaims', 'generatePasswordResetLink'])(
  'an invitation interrupted at %s keeps its address, and repeats send one email',
  async (method) => {
    const otherOrg = await server.createOrg();
    const otherAdmin = await otherOrg.createAdmin();
    const invitee = createInvitee(org);
    vi.spyOn(auth, method).mockRejectedValueOnce('Simulated outage');

    expect((await inviteOneUser(admin, invitee)).error.code).toBe('internal');
    expect(
      (
        await inviteOneUser(
          otherAdmin,
          createInvitee(otherOrg, { email: invitee.email }),
        )
      ).error.code,
    ).toBe('email_in_use');
    await inviteOneUser(admin, invitee);
    await inviteOneUser(admin, invitee);

    expect(listMailTo(server, invitee.email)).toHaveLength(1);
    const { idToken } = await acceptInvitation(server, invitee.email);
    expect((await org.createClient(idToken).getSession()).user.id).toBe(
      invitee.id,
    );
    expect((await admin.api.listUsers()).items).toHaveLength(2);
  },
);

test('a user created during an SMTP outage can be invited later', async () => {
  server.mailer.isAvailable = false;
  const { user } = await inviteOneUser(admin, createInvitee(org));
  expect(user.invitedAt).toBeNull();
  await expectApiError(
    admin.api.reinviteUser({ userId: user.id }),
    'mail_unavailable',
  );

  server.mailer.isAvailable = true;
  expect((await admin.api.reinviteUser({ userId: user.id })).invitedAt).toBe(
    server.getCurrentTime(),
  );
  expect(listMailTo(server, user.email)).toHaveLength(1);
});

test.each([
  { name: 'Amy Shaw' },
  { email: 'corrected@staff.example' },
  { isAdmin: true },
])('a retry edited with %o is refused, and emails nobody', async (fields) => {
  const invitee = createInvitee(org);
  server.mailer.isAvailable = false;
  await inviteOneUser(admin, invitee);
  server.mailer.isAvailable = true;
  const sendMail = vi.spyOn(server.mailer, 'sendMail');

  expect(await inviteOneUser(admin, { ...invitee, ...fields })).toMatchObject({
    user: null,
    error: { code: 'already_sent' },
  });
  expect(sendMail).not.toHaveBeenCalled();
});

test('an import invites a user whose details have changed since the first attempt, and keeps those', async () => {
  server.mailer.isAvailable = false;
  const { user } = await inviteOneUser(
    admin,
    createInvitee(org, { payrollNumber: '7' }),
  );
  server.mailer.isAvailable = true;
  const table = await readStaffTable(
    new File([`Name,Email\n${user.name},${user.email}`], 'staff.csv'),
  );
  const { rows } = createImportPreview(table, {
    org,
    sites: [org.site],
    users: (await admin.api.listUsers()).items,
    today: '2027-01-11',
  });

  await runImport(admin.api, rows, {
    signal: new AbortController().signal,
    onProgress: vi.fn(),
  });

  expect(listMailTo(server, user.email)).toHaveLength(1);
  expect((await org.db.users.doc(user.id).get()).get('payrollNumber')).toBe(
    '7',
  );
});

test('an email repeated after a crash has the same Message-ID, and a requested one has a new one', async () => {
  const messageIds = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acceptMessage) {
      messageIds.push(/^Message-ID:\s+(\S+)/im.exec(await readText(stream))[1]);
      acceptMessage();
    },
  });
  onTestFinished(() => smtpServer.close());
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');
  const { sendMail } = createSmtpMailer({
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpServer.server.address().port}`,
    fromAddress: 'staff@shiftlark.example',
  });
  vi.spyOn(server.mailer, 'sendMail')
    .mockImplementation(sendMail)
    .mockImplementationOnce(async (message) => {
      await sendMail(message);
      throw new Error('Simulated crash');
    });

  const invitee = createInvitee(org);
  await inviteOneUser(admin, invitee);
  server.advanceMinutes(5);
  await inviteOneUser(admin, invitee);
  await admin.api.reinviteUser({ userId: invitee.id });

  expect(messageIds.map((id) => messageIds.indexOf(id))).toEqual([0, 0, 2]);
});
