import { Card, SimpleGrid, Text, Title } from '@mantine/core';
import { COLUMNS, type ColumnName } from '../../services/staff-import/columns';
import { CaptionedText } from '../common/CaptionedText';

const COLUMN_HINTS: [ColumnName, string][] = [
  ['name', 'Or two columns: First name and Surname'],
  ['email', 'Their own address. The invitation goes here'],
  ['role', 'Employee or Manager. Blank means Employee'],
  ['siteIds', 'Separate several with semicolons'],
  ['payrollNumber', 'Used to match payslips'],
  ['workingDays', '“Mon-Fri” if blank. Or “Tue, Sat”, or “Variable 3”'],
  ['employmentStartDate', 'Day first, such as 31/12/2026'],
  ['employmentEndDate', 'Only if it’s agreed'],
  ['dateOfBirth', 'Used for the under-18 working time rules'],
  ['region', 'Only if their bank holidays differ from yours'],
  ['hasWeeklyHoursOptOut', 'Yes or No'],
  ['entitlementDays', 'Days for a full year. Blank uses your default'],
  ['carryOverDays', 'Into this leave year'],
  ['takenDays', 'This leave year, before Shiftlark'],
];

export function ImportColumnGuide() {
  return (
    <Card>
      <Title order={2}>Columns</Title>
      <Text c="dimmed" size="sm" mt={4} mb="md">
        You only need Name and Email, and Sites if you have more than one. The
        order doesn’t matter.
      </Text>
      <SimpleGrid cols={{ base: 1, sm: 2, lg: 3 }}>
        {COLUMN_HINTS.map(([name, hint]) => (
          <CaptionedText key={name} caption={hint}>
            {COLUMNS[name].label}
          </CaptionedText>
        ))}
      </SimpleGrid>
    </Card>
  );
}
