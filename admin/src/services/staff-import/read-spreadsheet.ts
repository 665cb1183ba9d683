import Papa from 'papaparse';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

/** One interpretation of a file: a worksheet, or CSV text split at one delimiter. */
export interface Table {
  rows: string[][];
  sheetName?: string;
  /** Index of the first row with malformed quoting; it and later rows are unreliable. */
  malformedRowIndex?: number;
}

const MAX_FILE_MEGABYTES = 5;
const CSV_DELIMITERS = [',', ';', '\t', '|'];
export const SAVE_AGAIN_ADVICE =
  'In Excel, choose File › Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”.';

function formatCell(value: CellValue | null): string {
  // read-excel-file returns a date cell as midnight UTC.
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Excel displays 15 significant digits, which hides the rounding error of a formula.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return String(value ?? '');
}

async function readWorkbook(
  file: File,
): Promise<{ tables: Table[] } | { problem: string }> {
  try {
    const sheets = await readXlsxFile(file);
    return {
      tables: sheets.map(({ sheet, data }) => ({
        sheetName: sheet,
        rows: data.map((row) => row.map(formatCell)),
      })),
    };
  } catch {
    return {
      problem: `This workbook is damaged or has a password. ${SAVE_AGAIN_ADVICE}`,
    };
  }
}

/** `problem` is in the user's words. */
export async function readSpreadsheet(
  file: File,
): Promise<{ tables: Table[] } | { problem: string }> {
  if (file.size > MAX_FILE_MEGABYTES * 2 ** 20)
    return {
      problem: `This file is too large. The limit is ${MAX_FILE_MEGABYTES} MB.`,
    };
  if (/\.xls[xm]$/i.test(file.name)) return readWorkbook(file);

  const text = await file.text();
  if (text.includes('\uFFFD') || text.includes('\0')) {
    return {
      problem: `Some of the text in this file can’t be read. ${SAVE_AGAIN_ADVICE}`,
    };
  }
  const normalizedText = text.replace(/\r+\n?/g, (lineBreak) =>
    lineBreak.endsWith('\n') ? '\n' : '\n'.repeat(lineBreak.length),
  );
  // Papa Parse's own delimiter detection fails when a title precedes the header.
  return {
    tables: CSV_DELIMITERS.map((delimiter) => {
      const { data, errors } = Papa.parse<string[]>(normalizedText, {
        delimiter,
        newline: '\n',
      });
      return { rows: data, malformedRowIndex: errors[0]?.row };
    }),
  };
}
