import {
  COLUMNS,
  findColumnName,
  isHeaderRow,
  type ColumnName,
} from './columns';
import { readSpreadsheet } from './read-spreadsheet';

export const MAX_IMPORT_ROW_COUNT = 5000;
const MAX_HEADER_INDEX = 50;

export interface StaffTable {
  headings: string[];
  columnNames: (ColumnName | undefined)[];
  /** `rowNumber` is the 1-based number that a spreadsheet displays. */
  rows: { rowNumber: number; cells: string[] }[];
}

/** Removes invisible characters, surplus spaces, and the quoting that exports use to keep leading zeros. */
function cleanCell(text: string): string {
  return text
    .normalize()
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=\d)/, '');
}

/** Finds the header row and returns the non-empty rows below it. `problem` is in the user's words. */
export async function readStaffTable(
  file: File,
): Promise<StaffTable | { problem: string }> {
  const spreadsheet = await readSpreadsheet(file);
  if ('problem' in spreadsheet) return spreadsheet;

  const [table, otherTable] = spreadsheet.tables
    .map((candidate) => ({
      ...candidate,
      headerIndex: candidate.rows
        .slice(0, MAX_HEADER_INDEX)
        .findIndex(isHeaderRow),
    }))
    .filter(({ headerIndex }) => headerIndex >= 0);
  if (!table)
    return {
      problem:
        'We couldn’t find the headings. The file needs a row with at least “Name” and “Email”, as in the template.',
    };
  if (otherTable?.sheetName) {
    return {
      problem: `The sheets “${table.sheetName}” and “${otherTable.sheetName}” both list staff. Save the one to import as its own file.`,
    };
  }
  if (table.malformedRowIndex !== undefined) {
    return {
      problem: `Row ${table.malformedRowIndex + 1} has a quotation mark (") that is out of place. Remove it and try again.`,
    };
  }

  const headings = (table.rows[table.headerIndex] ?? []).map(cleanCell);
  const columnNames = headings.map(findColumnName);
  const repeatedName = columnNames.find(
    (name, index) => name && columnNames.indexOf(name) < index,
  );
  if (repeatedName) {
    const [first, second] = headings.filter(
      (_, index) => columnNames[index] === repeatedName,
    );
    return {
      problem: `The columns “${first}” and “${second}” could both be ${COLUMNS[repeatedName].label}. Delete one of them.`,
    };
  }

  const rows = table.rows
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cleanCell),
    }))
    .slice(table.headerIndex + 1)
    .filter(
      ({ cells }) =>
        cells.some((cell) => /[\p{L}\d]/u.test(cell)) && !isHeaderRow(cells),
    );
  if (rows.length === 0)
    return { problem: 'There are no staff under the headings.' };
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    const [rowCount, limit] = [rows.length, MAX_IMPORT_ROW_COUNT].map((count) =>
      count.toLocaleString('en-GB'),
    );
    return {
      problem: `This file has ${rowCount} rows. The limit is ${limit}, so split it into smaller files.`,
    };
  }
  return { headings, columnNames, rows };
}
