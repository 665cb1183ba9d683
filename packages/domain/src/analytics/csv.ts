import Papa from 'papaparse';
import type { DateRange } from '../time';
import type { CsvTable } from './types';

/** A string is kept as text. `temporal` is an ISO date or time that a spreadsheet should convert. */
export type CsvCell = string | number | null | { temporal: string };

/** Maps each heading to the function that returns its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>;

export interface CsvFile {
  fileName: string;
  content: string;
}

const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern does not match a value that contains a line break. */
const FORMULA_PATTERN = /^([\t\r]|\s*[=+\-@])/;
/** Excel displays longer integers in scientific notation. */
const LOSSLESS_INTEGER_PATTERN = /^(0|[1-9]\d{0,10})$/;
const NUMBER_OR_DATE_PATTERN =
  /^(?=.*\d)([\d .,:/%£$€()e-]|[ap]m|jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|jun|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)+$/i;

/** A trailing tab stops Excel from converting text such as `0042`, `1E5` or `3/2`. */
function protectText(text: string): string {
  const isConverted =
    /^(true|false)$/i.test(text) ||
    (NUMBER_OR_DATE_PATTERN.test(text) && !LOSSLESS_INTEGER_PATTERN.test(text));
  return isConverted && !FORMULA_PATTERN.test(text) ? `${text}\t` : text;
}

function serializeCell(cell: CsvCell): string | number | null {
  if (typeof cell === 'string') return protectText(cell);
  return cell === null || typeof cell === 'number' ? cell : cell.temporal;
}

function formatLines(rows: CsvCell[][]): string {
  if (rows.length === 0) return '';
  const text = Papa.unparse(
    rows.map((cells) => cells.map(serializeCell)),
    {
      escapeFormulae: FORMULA_PATTERN,
      // Some locales split unquoted fields at these characters.
      quotes: (value: unknown) => /[;\t]/.test(String(value)),
    },
  );
  return `${text}\r\n`;
}

export function formatCsvTable<Row>(
  columns: CsvColumns<Row>,
  rows: readonly Row[],
): CsvTable {
  const cellGetters = Object.values(columns);
  return {
    header: formatLines([Object.keys(columns)]),
    body: formatLines(
      rows.map((row) => cellGetters.map((getCell) => getCell(row))),
    ),
  };
}

/** Joins `tables`, which have the same columns. The byte order mark makes Excel decode UTF-8. */
export function createCsvFile(
  title: string,
  { startDate, endDate }: DateRange,
  tables: readonly CsvTable[],
): CsvFile {
  const safeTitle = [...title.replace(/[^\p{L}\p{M}\p{N}’'&-]+/gu, ' ')]
    .slice(0, 50)
    .join('')
    .trim();
  return {
    fileName: `${safeTitle} ${startDate} to ${endDate}.csv`,
    content: [
      BYTE_ORDER_MARK,
      tables[0]?.header,
      ...tables.map(({ body }) => body),
    ].join(''),
  };
}

/** Rounds to two decimal places. */
export function toDecimalHours(minutes: number): number {
  return Math.round((minutes * 100) / 60) / 100;
}
