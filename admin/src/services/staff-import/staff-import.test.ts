import { DEFAULT_USER_PROFILE } from '@shiftlark/domain/org';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createImportPreview } from './create-import-preview';
import { readStaffTable } from './read-staff-table';
import { STAFF_TEMPLATE_CSV } from './template';

const sites = [
  { id: 'north', name: 'Rowan House' },
  { id: 'south', name: 'Alder Lodge, Ilkley' },
];

async function previewFile(
  content,
  { fileName = 'staff.csv', ...target } = {},
) {
  const table = await readStaffTable(new File([content], fileName));
  if (table.problem) return table;
  return createImportPreview(table, {
    org: { leaveYearStart: '04-01' },
    sites,
    users: [],
    today: '2027-01-11',
    ...target,
  });
}

async function previewCell(heading, text) {
  const isSiteColumn = heading === 'Sites';
  const { rows } = await previewFile(
    `Name,Email,${heading}\nAmy Lee,amy@care.example,"${text}"`,
    { sites: isSiteColumn ? sites : [sites[0]] },
  );
  return rows[0];
}

const HEADER = STAFF_TEMPLATE_CSV.trim();
const ROW =
  'Łucja O’Neill,lucja@care.example,Manager,Rowan House,0042,Mon-Wed,01/02/2024,,04/03/1990,Scotland,Yes,22.5,2,3.5';
const CSV = `${HEADER}\n${ROW}\n`;
const EXPECTED_PROFILE = {
  ...DEFAULT_USER_PROFILE,
  name: 'Łucja O’Neill',
  email: 'lucja@care.example',
  role: 'manager',
  siteIds: ['north'],
  payrollNumber: '0042',
  workingDays: [1, 2, 3],
  employmentStartDate: '2024-02-01',
  dateOfBirth: '1990-03-04',
  region: 'scotland',
  hasWeeklyHoursOptOut: true,
  entitlementDays: 22.5,
  leaveAdjustments: [{ year: 2026, carryOverDays: 2, takenDays: 3.5 }],
};

describe('file formats', () => {
  test.each([
    ['the template', CSV],
    ['a BOM and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
    ['CR line endings', CSV.replaceAll('\n', '\r')],
    [
      'semicolons and decimal commas',
      `sep=;\n${CSV.replaceAll(',', ';').replaceAll('.5', ',5')}`,
    ],
    ['tabs', CSV.replaceAll(',', '\t')],
    [
      'a title, empty rows and a repeated header',
      `Staff list, January\n\n${HEADER}\n,,,\n${ROW}\n\n${HEADER}`,
    ],
    ['padded cells', CSV.replaceAll(',', '\u00A0, ')],
    ['a formula that keeps leading zeros', CSV.replace('0042', '="0042"')],
    [
      'other headings',
      `FULL NAME,E-mail Address,access,Location,Emp No.,Days worked,Start date (dd/mm/yyyy),End date,D.O.B.,Bank holiday region,WTR opt out,Annual leave (days),Carry over,Taken\n${ROW}`,
    ],
    [
      'separate name columns',
      CSV.replace('Name', 'Surname,Forename').replace(
        'Łucja O’Neill',
        'O’Neill,Łucja',
      ),
    ],
  ])('reads %s', async (_, content) => {
    expect(await previewFile(content)).toMatchObject({
      ignoredHeadings: [],
      rows: [{ status: 'new', profile: EXPECTED_PROFILE }],
    });
  });

  test('reads typed cells from the second sheet of a workbook', async () => {
    const createDateCell = (date) => ({
      value: new Date(date),
      format: 'dd/mm/yyyy',
    });
    const cells = Object.assign(ROW.split(','), {
      6: createDateCell('2024-02-01'),
      8: createDateCell('1990-03-04'),
      10: true,
      11: 22.5,
    });
    const workbook = await writeXlsxFile([
      { sheet: 'Notes', data: [['Ask Helen']] },
      {
        sheet: 'Staff',
        data: [[null], ['Staff list'], HEADER.split(','), cells],
      },
    ]).toBuffer();

    expect(
      (await previewFile(workbook, { fileName: 'Staff.XLSX' })).rows,
    ).toMatchObject([{ rowNumber: 4, profile: EXPECTED_PROFILE }]);
  });

  test.each([
    [
      'Windows-1252',
      Buffer.from('Name,Email\nSiân,sian@care.example', 'latin1'),
      'CSV UTF-8',
    ],
    ['UTF-16', Buffer.from(CSV, 'utf16le'), 'CSV UTF-8'],
    ['an empty file', '', 'headings'],
    ['a header alone', HEADER, 'no staff'],
    ['an unclosed quote', `${CSV}"Amy Lee,amy@care.example\n${ROW}`, 'Row 3'],
    [
      'two email columns',
      'Name,Work email,Home email\nAmy,a@b.example,c@d.example',
      '“Work email” and “Home email”',
    ],
    [
      '5,001 rows',
      `${HEADER}\n${`${ROW}\n`.repeat(5001)}`,
      'The limit is 5,000',
    ],
  ])('refuses %s', async (_, content, expectedText) => {
    expect((await previewFile(content)).problem).toContain(expectedText);
  });

  test('refuses a damaged workbook', async () => {
    expect(
      (await previewFile(CSV, { fileName: 'staff.xlsx' })).problem,
    ).toContain('damaged');
  });
});

describe('cells', () => {
  test.each([
    ...[
      '1/2/24',
      '01.02.2024',
      '2024-02-01',
      '1-Feb-24',
      'Thursday, 1st February 2024',
      'Feb 1, 2024',
      '01/02/2024 00:00',
    ].map((text) => [
      'Start date',
      text,
      { employmentStartDate: '2024-02-01' },
    ]),
    ['DOB', '4/3/61', { dateOfBirth: '1961-03-04' }],
    ['DOB', '4/3/09', { dateOfBirth: '2009-03-04' }],
    ['Leaving date', 'N/A', { employmentEndDate: null }],
    ['Working days', 'Friday to Monday', { workingDays: [1, 5, 6, 7] }],
    ['Working days', 'Tues, Weds & Sat', { workingDays: [2, 3, 6] }],
    [
      'Working days',
      'Variable (3 days)',
      { workingDays: [1, 2, 3], hasVariablePattern: true },
    ],
    [
      'Sites',
      'alder lodge, ilkley; ROWAN HOUSE',
      { siteIds: ['south', 'north'] },
    ],
    ['Entitlement', '0', { entitlementDays: 0 }],
    ['Entitlement (hours)', '210', { entitlementDays: null }],
  ])('reads %s "%s"', async (heading, text, profile) => {
    expect(await previewCell(heading, text)).toMatchObject({
      problems: [],
      profile,
    });
  });

  test.each([
    ['Start date', '31/02/2024', 'isn’t a date'],
    ['Start date', '45323', 'Format the column as Date'],
    ['Payroll no', '#N/A', 'spreadsheet error'],
    ['Start date', '12/31/2024', 'month first'],
    ['DOB', '01/02/2024', '13 or older'],
    ['Working days', 'M T W', 'Mon-Fri'],
    ['Working days', '3', 'Variable 3'],
    ['Role', 'Deputy manager', 'Employee or Manager'],
    ['Sites', 'Rowan', 'no site called “Rowan”'],
    ['Sites', '', 'at least one site'],
    ['Payroll no', '1.23E+11', 'shortened'],
    ['Days taken', '400', '0 to 366'],
  ])('reports %s "%s"', async (heading, text, expectedText) => {
    expect(await previewCell(heading, text)).toMatchObject({
      rowNumber: 2,
      status: 'invalid',
      problems: [{ heading, text: expect.stringContaining(expectedText) }],
    });
  });
});

test('classifies each row against the other rows and the existing users', async () => {
  const createUser = (name, fields) => ({
    id: name,
    name,
    email: `${name}@c.example`,
    payrollNumber: null,
    status: 'active',
    invitedAt: '2027-01-01T09:00:00.000Z',
    ...fields,
  });
  const users = [
    createUser('amy', { payrollNumber: '007' }),
    createUser('bob', { invitedAt: null }),
    createUser('cy', { status: 'deactivated' }),
    createUser('di'),
  ];
  const cases = [
    ['Amy,AMY@c.example,7', 'existing'],
    ['Bob,bob@c.example', 'uninvited'],
    ['Cy,cy@c.example', 'Reactivate them instead'],
    ['Dan,di@c.example', 'di already has that email address'],
    ['Eve,eve@c.example,,2024-01-02', 'new'],
    ['Eve,eve@c.example', 'Row 6 has the same email address'],
    ['Flo,flo@c.example,7', 'amy already has that payroll number'],
    ['Gus,gus@c.example,,12/31/2024', 'has the month first'],
    ['Hal,hal@c.example,,01/02/2024', 'could be read two ways'],
    ['?ucja,lucja@c.example', 'were lost'],
    ['SiÃ¢n,sian@c.example', 'were lost'],
    [
      'Lee, Jo,jo@c.example,9,2024-01-02',
      'more values than there are headings',
    ],
  ];

  const { rows } = await previewFile(
    [
      'Name,Email,Payroll number,Start date',
      ...cases.map(([line]) => line),
    ].join('\n'),
    { users, sites: [sites[0]] },
  );

  expect(
    rows.map(({ status, problems }) => problems[0]?.text ?? status),
  ).toEqual(cases.map(([, text]) => expect.stringContaining(text)));
  expect(rows[1].userId).toBe('bob');
});
