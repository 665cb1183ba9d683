import {
  formatIssueTime,
  getIssueKey,
  PAYROLL_ISSUE_TEXTS,
  type PayrollIssue,
} from '@shiftlark/domain/analytics';
import { indexById } from '@shiftlark/domain/common';
import { useSession } from '../../contexts/session-context';
import { useSites } from '../../hooks/org/useOrg';
import { DataTable } from '../common/DataTable';

export function PayrollIssueTable({ issues }: { issues: PayrollIssue[] }) {
  const { timezone } = useSession().org;
  const sitesById = indexById(useSites().data ?? []);
  return (
    <DataTable
      pageSize={10}
      rows={issues.map((issue) => ({ ...issue, id: getIssueKey(issue) }))}
      columns={[
        {
          heading: 'To check',
          renderCell: ({ kind }) => PAYROLL_ISSUE_TEXTS[kind].label,
        },
        { heading: 'Person', renderCell: ({ userName }) => userName },
        {
          heading: 'When',
          renderCell: (issue) => formatIssueTime(issue, timezone),
        },
        {
          heading: 'Site',
          renderCell: ({ period }) =>
            period ? sitesById.get(period.siteId)?.name : '–',
        },
      ]}
    />
  );
}
