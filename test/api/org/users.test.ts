import { randomUUID } from 'node:crypto';
import { findRecord } from '@shiftlark/functions/db/read';
import { beforeEach, describe, expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { issueTestDocument, issueTestPolicy } from '../../support/documents';
import {
  acceptInvitation,
  createInvitee,
  inviteOneUser,
  listMailTo,
} from '../../support/org';
import { createTestShifts } from '../../support/rota';
import { callAuthEmulator } from '../../support/test-org';

let org, admin, employee, userId;

beforeEach(async () => {
  org = await server.createOrg();
  admin = await org.createAdmin();
  employee = await org.createEmployee({ payrollNumber: 'E1' });
  userId = employee.id;
});

describe('updateUser', () => {
  test('a promotion sets the claim and requires two-step from the next request', async () => {
    expect(
      await admin.api.updateUser({ userId, role: 'manager' }),
    ).toMatchObject({ name: employee.name, payrollNumber: 'E1' });

    expect(
      (await server.dependencies.auth.getUser(userId)).customClaims,
    ).toEqual({ orgId: org.id, role: 'manager' });
    await expectApiError(employee.api.getSession(), 'two_step_required');
    expect(listMailTo(server, employee.email)).toEqual([]);
  });

  test('a new email address ends the old password and gets an invitation', async () => {
    const { email } = createInvitee(org);

    await admin.api.updateUser({ userId, email });

    for (const address of [email, employee.email]) {
      expect(
        (
          await callAuthEmulator('signInWithPassword', {
            email: address,
            password: employee.password,
          })
        ).idToken,
      ).toBeUndefined();
    }
    const { idToken } = await acceptInvitation(server, email);
    expect((await org.createClient(idToken).getSession()).user).toMatchObject({
      id: userId,
      email,
    });
  });

  test('a replaced email address and payroll number can be reused', async () => {
    await admin.api.updateUser({
      userId,
      email: createInvitee(org).email,
      payrollNumber: null,
    });

    expect(
      (
        await inviteOneUser(
          admin,
          createInvitee(org, { email: employee.email, payrollNumber: 'E1' }),
        )
      ).error,
    ).toBeNull();
  });

  test('a refused change writes nothing', async () => {
    const otherOrg = await server.createOrg();
    const otherUser = await otherOrg.createEmployee();
    const readBothOrgs = () =>
      Promise.all([org.readAllData(), otherOrg.readAllData()]);
    const dataBefore = await readBothOrgs();

    for (const [input, code] of [
      [{ userId, email: otherUser.email }, 'email_in_use'],
      [{ userId, email: admin.email }, 'email_duplicate'],
      [{ userId, siteIds: [] }, 'site_required'],
      [{ userId, status: 'deactivated' }, 'invalid_input'],
      [{ userId: admin.id, payrollNumber: 'e1' }, 'payroll_number_duplicate'],
      [
        { userId: admin.id, email: 'typo@staff.example' },
        'own_email_change_denied',
      ],
    ]) {
      await expectApiError(admin.api.updateUser(input), code);
    }
    for (const routeName of [
      'updateUser',
      'reinviteUser',
      'deactivateUser',
      'reactivateUser',
    ]) {
      await expectApiError(
        admin.api[routeName]({ userId: otherUser.id }),
        'not_found',
      );
    }

    expect(await readBothOrgs()).toEqual(dataBefore);
  });

  test('after the leaving date a user reads only their documents', async () => {
    await admin.api.updateUser({ userId, employmentEndDate: '2027-01-10' });
    const payslip = await issueTestDocument(admin, employee, {
      kind: 'payslip',
    });

    await expectApiError(employee.api.getClockStatus(), 'employment_ended');
    expect(
      (await employee.api.listDocuments({ category: 'payslips' })).items,
    ).toMatchObject([{ id: payslip.id }]);
  });
});

describe('deactivation', () => {
  test('refuses the next request and opens future shifts; reactivation restores access', async () => {
    const shifts = await createTestShifts(org, [
      { userId, date: '2027-01-08' },
      { userId, date: '2027-01-12' },
    ]);

    await admin.api.deactivateUser({ userId });

    await expectApiError(employee.api.getSession(), 'org_access_denied');
    await expectApiError(
      admin.api.reinviteUser({ userId }),
      'user_deactivated',
    );
    expect(
      await Promise.all(
        shifts.map(({ id }) => findRecord(org.db.shifts.doc(id))),
      ),
    ).toMatchObject([
      { userId, status: 'published' },
      { userId: null, status: 'open' },
    ]);

    await admin.api.reactivateUser({ userId });
    expect((await employee.api.getSession()).user).toMatchObject({
      status: 'active',
      deactivatedAt: null,
    });
  });

  test('a repeat keeps deactivatedAt, and earlier clock events still arrive', async () => {
    const { deactivatedAt } = await admin.api.deactivateUser({ userId });
    server.advanceMinutes(60);
    expect(await admin.api.deactivateUser({ userId })).toMatchObject({
      deactivatedAt,
    });

    const event = {
      id: randomUUID(),
      userId,
      siteId: org.site.id,
      type: 'in',
      method: 'tap',
      at: '2027-01-11T08:00:00Z',
    };
    const { results } = await employee.api.sendClockEvents({
      deviceTime: server.getCurrentTime(),
      events: [event],
    });

    expect(results).toMatchObject([{ syncState: 'sent' }]);
  });
});

describe('the last admin', () => {
  test('cannot be deactivated, demoted or given a leaving date', async () => {
    await org.createAdmin({ employmentEndDate: '2027-03-31' });
    const input = { userId: admin.id };

    await expectApiError(
      admin.api.deactivateUser(input),
      'last_admin_required',
    );
    await expectApiError(
      admin.api.updateUser({
        ...input,
        isAdmin: false,
        siteIds: [org.site.id],
      }),
      'last_admin_required',
    );
    await expectApiError(
      admin.api.updateUser({ ...input, employmentEndDate: '2027-06-30' }),
      'last_admin_required',
    );
  });

  test('remains when two admins deactivate themselves concurrently', async () => {
    const admins = [admin, await org.createAdmin()];

    const results = await Promise.allSettled(
      admins.map(({ api, id }) => api.deactivateUser({ userId: id })),
    );

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
      'last_admin_required',
    ]);
  });
});

test('a starter, and a user who moves site, receive its policies', async () => {
  const site = await org.createSite({ name: 'Annexe' });
  await issueTestPolicy(admin, { siteId: site.id });

  await inviteOneUser(admin, createInvitee(org, { siteIds: [site.id] }));
  await admin.api.updateUser({ userId, siteIds: [site.id] });

  expect((await admin.api.listPolicies()).items).toMatchObject([
    { recipientCount: 2 },
  ]);
});
