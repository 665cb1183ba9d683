import Papa from 'papaparse';

/** Returns one object per row, keyed by heading. */
export function parseCsv(text) {
  return Papa.parse(text, {
    header: true,
    skipEmptyLines: true,
    delimiter: ',',
  }).data;
}
