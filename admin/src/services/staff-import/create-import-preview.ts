import { getErrorText } from '@shiftlark/api';
import { normalizeSearchText, pickFields } from '@shiftlark/domain/common';
import { getLeaveYear } from '@shiftlark/domain/leave';
import {
  normalizePayrollNumber,
  type Org,
  type Site,
  type User,
  type UserProfile,
} from '@shiftlark/domain/org';
import type { LocalDate } from '@shiftlark/domain/time';
import { DATE_COLUMN_NAMES } from './cell-parsers';
import { COLUMNS } from './columns';
import { classifyDateOrder } from './parse-date';
import {
  parseStaffRow,
  type RowContext,
  type RowProblem,
} from './parse-staff-row';
import type { StaffTable } from './read-staff-table';

export interface ImportRow {
  id: string;
  rowNumber: number;
  /** The id of the user who has the row's email address, or a new one. */
  userId: string;
  profile: UserProfile;
  /** `uninvited` is an existing user whose invitation was never sent, as after an interrupted import. */
  status: 'new' | 'uninvited' | 'invited' | 'existing' | 'invalid';
  problems: { heading: string | undefined; text: string }[];
}

export interface ImportPreview {
  rows: ImportRow[];
  ignoredHeadings: string[];
}

export interface ImportTarget {
  org: Pick<Org, 'leaveYearStart'>;
  sites: Pick<Site, 'id' | 'name'>[];
  users: User[];
  today: LocalDate;
}

type UniqueFields = Pick<UserProfile, 'name' | 'email' | 'payrollNumber'>;

function createRowContext(
  { columnNames, rows }: StaffTable,
  { org, sites, today }: ImportTarget,
): RowContext {
  const dateIndexes = DATE_COLUMN_NAMES.map((name) =>
    columnNames.indexOf(name),
  );
  return {
    columnNames,
    today,
    leaveYear: getLeaveYear(today, org),
    sitesByName: new Map(
      sites.map((site) => [normalizeSearchText(site.name), site]),
    ),
    hasMonthFirstDates: rows.some(({ cells }) =>
      dateIndexes.some(
        (index) => classifyDateOrder(cells[index] ?? '') === 'month-first',
      ),
    ),
  };
}

/** Returns a function that reports the values that a user or an earlier row already has. */
function createDuplicateChecker(users: User[]) {
  const rowNumbersByEmail = new Map<string, number>();
  const ownersByPayrollNumber = new Map<string, UniqueFields>(
    users.map((user) => [
      normalizePayrollNumber(user.payrollNumber ?? ''),
      user,
    ]),
  );

  return (profile: UniqueFields, rowNumber: number): RowProblem[] => {
    const earlierRowNumber = rowNumbersByEmail.get(profile.email);
    if (profile.email && earlierRowNumber)
      return [
        {
          columnName: 'email',
          text: `Row ${earlierRowNumber} has the same email address`,
        },
      ];
    rowNumbersByEmail.set(profile.email, rowNumber);

    const payrollNumber = normalizePayrollNumber(profile.payrollNumber ?? '');
    const owner = ownersByPayrollNumber.get(payrollNumber) ?? profile;
    ownersByPayrollNumber.set(payrollNumber, owner);
    if (!payrollNumber || owner.email === profile.email) return [];
    return [
      {
        columnName: 'payrollNumber',
        text: getErrorText({
          code: 'payroll_number_duplicate',
          details: owner,
        }),
      },
    ];
  };
}

function getRowStatus(user: User | undefined): ImportRow['status'] {
  if (!user) return 'new';
  return user.invitedAt === null ? 'uninvited' : 'existing';
}

/** Returns what importing `table` would do. Users are identified by email address, and existing ones are never changed. */
export function createImportPreview(
  table: StaffTable,
  target: ImportTarget,
): ImportPreview {
  const { headings, columnNames } = table;
  const rowContext = createRowContext(table, target);
  const listDuplicateProblems = createDuplicateChecker(target.users);
  const usersByEmail = new Map(target.users.map((user) => [user.email, user]));

  const rows = table.rows.map(({ rowNumber, cells }): ImportRow => {
    const { profile, problems } = parseStaffRow(cells, rowContext);
    const user = usersByEmail.get(profile.email);
    problems.push(...listDuplicateProblems(profile, rowNumber));
    const isDeactivated = user?.status === 'deactivated';
    if (
      user &&
      (isDeactivated ||
        normalizeSearchText(user.name) !== normalizeSearchText(profile.name))
    ) {
      problems.push({
        columnName: 'email',
        text: getErrorText({
          code: 'email_duplicate',
          details: { name: user.name, isDeactivated },
        }),
      });
    }
    const status = problems.length > 0 ? 'invalid' : getRowStatus(user);
    return {
      id: String(rowNumber),
      rowNumber,
      userId: user?.id ?? crypto.randomUUID(),
      // The server refuses to repeat an invitation with values that differ from the stored ones.
      profile:
        user && status === 'uninvited'
          ? pickFields(user, Object.keys(profile) as (keyof UserProfile)[])
          : profile,
      status,
      problems: problems.map(({ columnName, text }) => ({
        heading:
          columnName &&
          (headings[columnNames.indexOf(columnName)] ??
            COLUMNS[columnName].label),
        text,
      })),
    };
  });
  return {
    rows,
    ignoredHeadings: headings.filter(
      (heading, index) => heading && !columnNames[index],
    ),
  };
}
