import { COLUMNS } from './columns';

const {
  firstName: _firstName,
  lastName: _lastName,
  ...templateColumns
} = COLUMNS;

/** The byte order mark makes Excel open and save the file as UTF-8. It has no example row, which could be imported by mistake. */
export const STAFF_TEMPLATE_CSV = `\uFEFF${Object.values(templateColumns)
  .map(({ label }) => label)
  .join(',')}\r\n`;
