import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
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
