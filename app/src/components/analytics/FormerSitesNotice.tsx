import { formatHours } from '@shiftlark/domain/analytics';
import { Notice } from '@/components/common';

export function FormerSitesNotice({ workedMin }: { workedMin: number }) {
  return (
    workedMin > 0 && (
      <Notice
        message={`${formatHours(workedMin)} worked at previous sites isn’t shown here. It’s in your exports.`}
      />
    )
  );
}
