import { formatHours } from '@shiftlark/domain/analytics';
import { formatCount } from '@shiftlark/domain/common';
import { Notice } from '@/components/common';

interface OutsideTeamNoticeProps {
  workedMin: number;
  issueCount?: number;
}

export function OutsideTeamNotice({
  workedMin,
  issueCount = 0,
}: OutsideTeamNoticeProps) {
  if (workedMin === 0 && issueCount === 0) return null;
  const issueText =
    issueCount > 0 ? `, with ${formatCount(issueCount, 'thing')} to check` : '';
  return (
    <Notice
      tone="warning"
      title="People who’ve moved team aren’t included"
      message={`They worked ${formatHours(workedMin)} here${issueText}. That’s in their new site’s export, and in your admin’s.`}
    />
  );
}
