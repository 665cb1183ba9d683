import { getErrorText } from '@shiftlark/api';
import {
  DEFAULT_USER_PROFILE,
  findProfileViolations,
  userProfileSchema,
  type UserProfile,
} from '@shiftlark/domain/org';
import { ValidationError } from 'yup';
import { CELL_PARSERS, type CellContext, type RowValues } from './cell-parsers';
import type { ColumnName } from './columns';

export interface RowProblem {
  /** `undefined` if the problem concerns the whole row. */
  columnName?: ColumnName;
  text: string;
}

export interface RowContext extends CellContext {
  /** The column at each cell index; `undefined` for an ignored one. */
  columnNames: (ColumnName | undefined)[];
  leaveYear: number;
}

const EMPTY_VALUE = /^([-–—]*|n\/a|na|none|null)$/i;
const FORMULA_ERROR = /^#(N\/A|[A-Z/\d]+[!?]|#+)$/;
const NAME_COLUMN_NAMES: ColumnName[] = ['firstName', 'lastName'];

function listSchemaProblems(profile: UserProfile): RowProblem[] {
  try {
    userProfileSchema.validateSync(profile, { abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // The last path segment is the column: `leaveAdjustments[0].takenDays`.
    return error.inner.map(({ path = '', message }) => ({
      columnName: path.split('.').at(-1) as ColumnName,
      text: message,
    }));
  }
}

/** Returns at most one problem per column. `profile` is valid if there is none. */
export function parseStaffRow(
  cells: string[],
  context: RowContext,
): { profile: UserProfile; problems: RowProblem[] } {
  const { columnNames, sitesByName, leaveYear, today } = context;
  const values: RowValues = {};
  const problems: RowProblem[] = [];
  if (cells.slice(columnNames.length).some(Boolean)) {
    problems.push({
      text: 'This row has more values than there are headings. Put quotes around any value that contains a comma',
    });
  }
  for (const [index, columnName] of columnNames.entries()) {
    const text = cells[index];
    // `Na` and `Null` are real names.
    if (
      !columnName ||
      !text ||
      (EMPTY_VALUE.test(text) && !NAME_COLUMN_NAMES.includes(columnName))
    )
      continue;
    const result = FORMULA_ERROR.test(text)
      ? `“${text}” is a spreadsheet error. Type the value instead`
      : CELL_PARSERS[columnName](text, context);
    if (typeof result === 'string') problems.push({ columnName, text: result });
    else Object.assign(values, result);
  }

  const {
    name = '',
    firstName,
    lastName = '',
    carryOverDays = 0,
    takenDays = 0,
    ...fields
  } = values;
  // Beside a Surname column, a Name column holds either the full name or the first name.
  const isFullName = name && (!lastName || name.endsWith(` ${lastName}`));
  const profile: UserProfile = {
    ...DEFAULT_USER_PROFILE,
    name: isFullName ? name : `${firstName ?? name} ${lastName}`.trim(),
    email: '',
    siteIds:
      sitesByName.size === 1
        ? [...sitesByName.values()].map(({ id }) => id)
        : [],
    leaveAdjustments:
      carryOverDays || takenDays
        ? [{ year: leaveYear, carryOverDays, takenDays }]
        : [],
    ...fields,
  };
  problems.push(
    ...listSchemaProblems(profile),
    ...findProfileViolations(profile, today).map((violation) => ({
      columnName: violation.field,
      text: getErrorText(violation),
    })),
  );
  return {
    profile,
    problems: problems.filter(
      (problem) =>
        problem ===
        problems.find(({ columnName }) => columnName === problem.columnName),
    ),
  };
}
