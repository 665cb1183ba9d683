import { buildRequest, routes } from '@shiftlark/api';
import { createFeatures } from '@shiftlark/domain/org';
import { beforeAll, expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { callAuthEmulator } from '../../support/test-org';

let org, featurelessOrg, tokens;

async function getPasswordToken({ email, password }) {
  return (await callAuthEmulator('signInWithPassword', { email, password }))
    .idToken;
}

beforeAll(async () => {
  org = await server.createOrg();
  featurelessOrg = await server.createOrg({ features: createFeatures(false) });
  const manager = await org.createManager();
  const admin = await org.createAdmin();
  const deactivatedUser = await org.createManager({ isAdmin: true });
  await org.db.users
    .doc(deactivatedUser.id)
    .update({ status: 'deactivated', deactivatedAt: server.getCurrentTime() });
  tokens = {
    malformed: 'not-a-token',
    unclaimed: (
      await callAuthEmulator('signUp', {
        email: `stranger@${org.id}.example`,
        password: manager.password,
      })
    ).idToken,
    employee: (await org.createEmployee()).idToken,
    manager: manager.idToken,
    admin: admin.idToken,
    managerBeforeTwoStep: await getPasswordToken(manager),
    adminBeforeTwoStep: await getPasswordToken(admin),
    deactivated: deactivatedUser.idToken,
    leaver: (
      await org.createManager({
        isAdmin: true,
        employmentEndDate: '2027-01-10',
      })
    ).idToken,
    otherOrg: (await featurelessOrg.createManager({ isAdmin: true })).idToken,
  };
});

test.each(Object.entries(routes))(
  '%s refuses every caller without access',
  async (_name, route) => {
    async function expectRefusal(tokenName, expected, orgId = org.id) {
      const { method, url } = buildRequest(route, orgId);
      const headers = tokens[tokenName]
        ? { Authorization: `Bearer ${tokens[tokenName]}` }
        : {};
      const response = await fetch(server.functionsUrl + url, {
        method,
        headers,
      });
      expect(
        `${response.status} ${(await response.json())?.code}`,
        `token ${tokenName}`,
      ).toBe(expected);
    }

    await expectRefusal('none', '401 unauthenticated');
    await expectRefusal('malformed', '401 unauthenticated');
    await expectRefusal('unclaimed', '403 org_access_denied');
    await expectRefusal('otherOrg', '403 org_access_denied');
    await expectRefusal('managerBeforeTwoStep', '403 two_step_required');
    await expectRefusal('adminBeforeTwoStep', '403 two_step_required');
    if (route.allows !== 'deactivated')
      await expectRefusal('deactivated', '403 org_access_denied');
    if (!route.allows) await expectRefusal('leaver', '403 employment_ended');
    if (route.role !== 'employee') {
      await expectRefusal('employee', '403 role_required');
      await expectRefusal(
        route.role === 'admin' ? 'manager' : 'admin',
        '403 role_required',
      );
    }
    if (route.feature)
      await expectRefusal(
        'otherOrg',
        '403 feature_disabled',
        featurelessOrg.id,
      );
  },
);

test('only the clock event route serves deactivated users', () => {
  expect(
    Object.keys(routes).filter((name) => routes[name].allows === 'deactivated'),
  ).toEqual(['sendClockEvents']);
});

test('no route is shadowed by an earlier one', () => {
  const entries = Object.entries(routes);
  for (const [name, { method, path }] of entries) {
    const [firstMatchName] = entries.find(
      ([, route]) =>
        route.method === method &&
        new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(path),
    );
    expect(firstMatchName).toBe(name);
  }
});

test("the user's record outranks the role claim from the next request", async () => {
  const employee = await org.createEmployee();
  await org.db.users.doc(employee.id).update({ role: 'manager' });
  await expectApiError(employee.api.getSession(), 'two_step_required');

  const manager = await org.createManager();
  await org.db.users.doc(manager.id).update({ role: 'employee' });
  const managerRouteName = Object.keys(routes).find(
    (name) => routes[name].role === 'manager',
  );
  await expectApiError(manager.api[managerRouteName](), 'role_required');
});

test('a revoked token is refused', async () => {
  const employee = await org.createEmployee();
  // Revocation has a resolution of one second, so it is repeated until it postdates the token.
  await expect
    .poll(
      async () => {
        await server.dependencies.auth.revokeRefreshTokens(employee.id);
        return employee.api.getSession().catch((error) => error.code);
      },
      { timeout: 20_000, interval: 400 },
    )
    .toBe('unauthenticated');
});
