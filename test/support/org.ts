import { randomUUID } from 'node:crypto';
import { DEFAULT_USER_PROFILE } from '@shiftlark/domain/org';
import { findRecord } from '@shiftlark/functions/db/read';
import { runScheduleTransaction } from '@shiftlark/functions/derived/schedule-transaction';
import pMap from 'p-map';
import { callAuthEmulator } from './test-org';

/** Returns an element of the `users` input of `inviteUsers`. */
export function createInvitee(org, fields = {}) {
  const id = randomUUID();
  return {
    ...DEFAULT_USER_PROFILE,
    id,
    name: 'Amy Lee',
    email: `${id}@staff.example`,
    siteIds: [org.site.id],
    ...fields,
  };
}

export async function inviteOneUser(admin, invitee) {
  const [result] = await admin.api.inviteUsers({ users: [invitee] });
  return result;
}

export function listMailTo(server, email) {
  return server.mailer.sentMessages.filter(({ to }) => to === email);
}

/** Sets a password through the newest invitation to `email`, and signs in with it. */
export async function acceptInvitation(server, email) {
  const [, oobCode] = /oobCode=([^&]+)/.exec(
    listMailTo(server, email).at(-1).text,
  );
  const password = randomUUID();
  await callAuthEmulator('resetPassword', { oobCode, newPassword: password });
  const { idToken } = await callAuthEmulator('signInWithPassword', {
    email,
    password,
  });
  return { password, idToken };
}

export async function createStaffedOrg(server, staffCount) {
  const org = await server.createOrg();
  const manager = await org.createManager({ isAdmin: true });
  const employees = await pMap(
    Array.from({ length: staffCount }),
    () => org.createEmployee(),
    { concurrency: 10 },
  );
  return { org, manager, employees };
}

/** Stores one user per element of `fieldsList`, with the other fields of `templateUser` and no account. */
export async function createUserRecords(org, templateUser, fieldsList) {
  const template = await findRecord(org.db.users.doc(templateUser.id));
  const users = fieldsList.map(({ id = randomUUID(), ...fields }) => ({
    ...template,
    id,
    email: `${id}@${org.id}.example`,
    ...fields,
  }));
  await runScheduleTransaction(org.createContext(), (transaction) => {
    for (const user of users) transaction.set(org.db.users.doc(user.id), user);
    transaction.changes.createdUsers.push(...users);
  });
  return users;
}

export async function createManagedPair(org, employeeFields = {}) {
  const [manager, employee] = await Promise.all([
    org.createManager({ name: 'Helen Marsden' }),
    org.createEmployee({ name: 'Amy Lee', ...employeeFields }),
  ]);
  return { org, manager, employee };
}
