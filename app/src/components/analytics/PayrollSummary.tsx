import {
  formatHours,
  getUnapprovedMinutes,
  sumAbsenceDays,
  sumHours,
  type Payroll,
} from '@shiftlark/domain/analytics';
import { formatCount } from '@shiftlark/domain/common';
import Users from 'lucide-react-native/icons/users';
import { IconText, Notice, Section, SummaryTiles } from '@/components/common';
import { openScreen } from '@/services/common';
import { OutsideTeamNotice } from './OutsideTeamNotice';

export function PayrollSummary({
  payroll: { rows, issues, outsideTeam },
}: {
  payroll: Payroll;
}) {
  const hours = sumHours(rows);
  const days = sumAbsenceDays(rows);
  const otherSiteUserCount = rows.filter(
    ({ hasOtherSites }) => hasOtherSites,
  ).length;
  if (rows.length === 0) return <OutsideTeamNotice {...outsideTeam} />;
  return (
    <>
      <IconText icon={Users}>
        Totals for {formatCount(rows.length, 'person', 'people')}
      </IconText>
      <SummaryTiles
        tiles={[
          {
            label: 'Approved',
            value: formatHours(hours.approvedMin),
            tone: 'success',
          },
          {
            label: 'Unapproved',
            value: formatHours(getUnapprovedMinutes(hours)),
            tone: 'warning',
          },
        ]}
      />
      <SummaryTiles
        tiles={[
          { label: 'Holiday days', value: days.holidayDays },
          { label: 'Unpaid days', value: days.unpaidDays },
          { label: 'Sick days', value: days.sickDays },
        ]}
      />
      {hours.pendingMin > 0 && (
        <Notice
          tone="warning"
          message={`${formatHours(hours.pendingMin)} is waiting for approval. It goes in its own column.`}
          action={{
            label: 'Review',
            onPress: () => openScreen('Approvals', { tab: 'timesheets' }),
          }}
        />
      )}
      <OutsideTeamNotice {...outsideTeam} />
      {otherSiteUserCount > 0 && (
        <Notice
          message={`${formatCount(otherSiteUserCount, 'person also works', 'people also work')} elsewhere. Hours at other sites are in those sites’ exports, and days off are in their first site’s.`}
        />
      )}
      {issues.length > 0 && (
        <Section
          title="Check before you export"
          detail={String(issues.length)}
        />
      )}
    </>
  );
}
