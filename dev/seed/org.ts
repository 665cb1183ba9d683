import {
  DEFAULT_USER_PROFILE,
  type Site,
  type User,
} from '@shiftlark/domain/org';
import { addDays, addMonths, type Instant } from '@shiftlark/domain/time';
import {
  createOrgContext,
  type Dependencies,
  type OrgContext,
  type RequestContext,
} from '@shiftlark/functions/context';
import { createUser } from '@shiftlark/functions/org/accounts';
import { createOrg } from '@shiftlark/functions/org/create-org';
import {
  getStaffEmail,
  type OrgDefinition,
  type ShiftPattern,
} from './organisations';

export interface SeededStaffMember {
  user: User;
  shiftPattern: ShiftPattern;
  isTestLogin: boolean;
}

export interface SeededOrg {
  context: OrgContext;
  sites: Site[];
  /** In definition order; the first is the main employee login. */
  staff: SeededStaffMember[];
  /** The admin, who manages every site. */
  manager: User;
  /** Returns the context of a request by `user` at `now`, for calling route handlers directly. */
  createRequestContext: (user: User, now?: Instant) => RequestContext;
}

export interface SeedOptions {
  password: string;
  /** Appended to each organisation code, so that one database can hold several copies. */
  codeSuffix?: string;
}

export async function seedOrg(
  dependencies: Dependencies,
  definition: OrgDefinition,
  { password, codeSuffix = '' }: SeedOptions,
): Promise<SeededOrg> {
  // Settings predate the seeded history, so that no clock event is flagged for a changed setting.
  const createdAt = `${addMonths(dependencies.getCurrentTime().slice(0, 10), -12)}T09:00:00.000Z`;
  const creationContext = await createOrg(
    { ...dependencies, getCurrentTime: () => createdAt },
    definition.code + codeSuffix,
    definition.settings,
  );
  const context = createOrgContext(dependencies, creationContext.org);
  const { db, org, today } = context;

  const sites = definition.sites.map((site) => ({
    ...site,
    updatedAt: createdAt,
  }));
  await Promise.all(sites.map((site) => db.sites.doc(site.id).set(site)));

  const staff: SeededStaffMember[] = [];
  for (const [
    index,
    { shiftPattern, ageYears, serviceMonths, loginDescription, ...fields },
  ] of definition.staff.entries()) {
    const profile = {
      ...DEFAULT_USER_PROFILE,
      email: getStaffEmail(fields.name, org.id),
      payrollNumber: String(1001 + index),
      dateOfBirth: addDays(addMonths(today, -12 * ageYears), -11 * (index + 1)),
      employmentStartDate: addMonths(today, -serviceMonths),
      ...fields,
    };
    const user = await createUser(creationContext, profile, { password });
    await db.users.doc(user.id).update({ invitedAt: createdAt });
    staff.push({
      user,
      shiftPattern,
      isTestLogin: loginDescription !== undefined,
    });
  }

  const manager = staff.find(({ user }) => user.isAdmin)?.user;
  if (!manager)
    throw new Error(
      `Organisation definition "${definition.code}" has no admin`,
    );
  return {
    context,
    sites,
    staff,
    manager,
    createRequestContext: (user, now = context.now) => ({
      ...createOrgContext({ ...dependencies, getCurrentTime: () => now }, org),
      user,
    }),
  };
}
