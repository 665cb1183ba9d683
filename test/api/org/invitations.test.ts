import { randomUUID } from 'node:crypto';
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
import { callAuthEmulator } from '../../support/test-org';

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

test('the invitation gives the organisation code and a link that sets the password', async () => {
  const invitee = createInvitee(org);
  await inviteOneUser(admin, {
    ...invitee,
    email: ` ${invitee.email.toUpperCase()} `,
  });
  const findListedUser = async () =>
    (await admin.api.listUsers()).items.find(({ id }) => id === invitee.id);

  const [{ text }] = listMailTo(server, invitee.email);
  expect(text).toContain(`Organisation code: ${org.id}`);
  expect(text).toContain('https://console.example/#/set-password?oobCode=');
  expect(await findListedUser()).toMatchObject({
    hasJoined: false,
    invitedAt: server.getCurrentTime(),
  });

  const { idToken } = await acceptInvitation(server, invitee.email);
  expect((await org.createClient(idToken).getSession()).user).toMatchObject(
    invitee,
  );
  expect(await findListedUser()).toMatchObject({ hasJoined: true });
});

test('an account registered beforehand gets no claims and loses its password and token', async () => {
  const invitee = createInvitee(org);
  const credentials = { email: invitee.email, password: randomUUID() };
  const { idToken } = await callAuthEmulator('signUp', credentials);

  expect((await inviteOneUser(admin, invitee)).error).toBeNull();

  expect(
    (await callAuthEmulator('signInWithPassword', credentials)).idToken,
  ).toBeUndefined();
  await expectApiError(
    org.createClient(idToken).getSession(),
    'unauthenticated',
  );
});

test('an account registered during the invitation is replaced', async () => {
  const invitee = createInvitee(org);
  const credentials = { email: invitee.email, password: randomUUID() };
  vi.spyOn(auth, 'createUser').mockImplementationOnce(async (properties) => {
    await callAuthEmulator('signUp', credentials);
    return auth.createUser(properties);
  });

  expect((await inviteOneUser(admin, invitee)).error).toBeNull();

  expect((await auth.getUserByEmail(invitee.email)).uid).toBe(invitee.id);
  expect(
    (await callAuthEmulator('signInWithPassword', credentials)).idToken,
  ).toBeUndefined();
});

test.each([
  ['email', 'email_in_use'],
  ['id', 'not_found'],
])(
  "the %s of another organisation's user is refused and nothing changes",
  async (field, code) => {
    const otherUser = await (await server.createOrg()).createEmployee();
    const dataBefore = await org.readAllData();

    const result = await inviteOneUser(
      admin,
      createInvitee(org, { [field]: otherUser[field] }),
    );

    expect(result).toEqual({ user: null, error: { code, details: {} } });
    expect(await org.readAllData()).toEqual(dataBefore);
    expect((await otherUser.api.getSession()).user.id).toBe(otherUser.id);
  },
);

test("a deactivated user's address joins another organisation under a new uid, and can return later", async () => {
  const employee = await org.createEmployee();
  const otherOrg = await server.createOrg();
  const otherAdmin = await otherOrg.createAdmin();
  await admin.api.deactivateUser({ userId: employee.id });

  const { user } = await inviteOneUser(
    otherAdmin,
    createInvitee(otherOrg, { email: employee.email }),
  );
  const { idToken } = await acceptInvitation(server, employee.email);
  await expectApiError(
    admin.api.reactivateUser({ userId: employee.id }),
    'email_in_use',
  );
  expect(user.id).not.toBe(employee.id);
  expect((await otherOrg.createClient(idToken).getSession()).user.id).toBe(
    user.id,
  );

  await otherAdmin.api.deactivateUser({ userId: user.id });
  await admin.api.reactivateUser({ userId: employee.id });
  const session = await org
    .createClient((await acceptInvitation(server, employee.email)).idToken)
    .getSession();
  expect(session.user.id).toBe(employee.id);
});

test('of two organisations that invite one address concurrently, one succeeds', async () => {
  const otherOrg = await server.createOrg();
  const otherAdmin = await otherOrg.createAdmin();
  const { email } = createInvitee(org);

  const results = await Promise.all([
    inviteOneUser(admin, createInvitee(org, { email })),
    inviteOneUser(otherAdmin, createInvitee(otherOrg, { email })),
  ]);

  expect(results.flatMap(({ error }) => error?.code ?? [])).toEqual([
    'email_in_use',
  ]);
  const { user } = results.find((result) => result.user);
  expect(await auth.getUserByEmail(email)).toMatchObject({
    uid: user.id,
    customClaims: { orgId: user.orgId },
  });
  expect(listMailTo(server, email)).toHaveLength(1);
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

test('a refused user blocks no other in the batch', async () => {
  const employee = await org.createEmployee({ payrollNumber: '0042' });
  const otherOrg = await server.createOrg();
  const cases = [
    [{ email: employee.email }, 'email_duplicate'],
    [{ payrollNumber: '42' }, 'payroll_number_duplicate'],
    [{ siteIds: [] }, 'site_required'],
    [{ siteIds: [otherOrg.site.id] }, 'not_found'],
    [
      { employmentStartDate: '2027-02-01', employmentEndDate: '2027-01-31' },
      'employment_dates_reversed',
    ],
    [{ dateOfBirth: '2026-05-01' }, 'date_of_birth_invalid'],
    [{ name: 'Łucja Ŵyn-عمر' }, undefined],
  ];

  const results = await admin.api.inviteUsers({
    users: cases.map(([fields]) => createInvitee(org, fields)),
  });

  expect(results.map(({ error }) => error?.code)).toEqual(
    cases.map(([, code]) => code),
  );
  expect((await admin.api.listUsers()).items.map(({ name }) => name)).toEqual([
    admin.name,
    employee.name,
    'Łucja Ŵyn-عمر',
  ]);
});
