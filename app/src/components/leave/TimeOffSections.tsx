import { sortBy } from '@shiftlark/domain/common';
import {
  ABSENCE_TYPE_LABELS,
  formatAbsencePeriod,
  formatDays,
  isSicknessWithdrawn,
  toSicknessAbsence,
  type LeaveRequest,
  type UserLeave,
} from '@shiftlark/domain/leave';
import { getUserRegion } from '@shiftlark/domain/org';
import { addDays, formatDate, listBankHolidays } from '@shiftlark/domain/time';
import { Card, ExpandableSection, Section, Text } from '@/components/common';
import { useSession, useToday } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { LEAVE_STATUS_PILLS } from './leave-status';
import { LeaveRequestCard } from './LeaveRequestCard';

export function TimeOffSections({
  leave: { requests, sicknessReports },
}: {
  leave: UserLeave;
}) {
  const { user, org } = useSession();
  const today = useToday();
  const isCurrent = ({ status, endDate }: LeaveRequest) =>
    status === 'pending' || endDate >= today;
  const currentRequests = sortBy(requests.filter(isCurrent), ({ status }) =>
    Number(status === 'cancelled'),
  );
  const bankHolidays = listBankHolidays(getUserRegion(user, org), {
    startDate: today,
    endDate: addDays(today, 364),
  });

  const pastRequestRows = requests
    .filter((request) => !isCurrent(request))
    .map((request) => ({
      period: request,
      description: `${ABSENCE_TYPE_LABELS[request.type]} · ${formatDays(request.days)} · ${LEAVE_STATUS_PILLS[request.status].label}`,
      onPress: () => openScreen('LeaveRequest', { requestId: request.id }),
    }));
  const pastSicknessRows = sicknessReports
    .filter(
      (report) => report.status === 'closed' && !isSicknessWithdrawn(report),
    )
    .map((report) => ({
      period: toSicknessAbsence(report, today),
      description: ABSENCE_TYPE_LABELS.sickness,
      onPress: () => openScreen('SicknessReport', { reportId: report.id }),
    }));
  const pastRows = sortBy(
    [...pastRequestRows, ...pastSicknessRows],
    ({ period }) => period.startDate,
  ).reverse();

  return (
    <>
      <Section title="Your requests">
        {currentRequests.map((request) => (
          <LeaveRequestCard key={request.id} request={request} />
        ))}
        {currentRequests.length === 0 && (
          <Card gap={2}>
            <Text variant="heading">No time off coming up</Text>
            <Text variant="small" color="secondary">
              Request some and you can follow it here.
            </Text>
          </Card>
        )}
      </Section>
      <ExpandableSection
        title="Bank holidays"
        rows={bankHolidays.map(({ name, date }) => ({
          title: name,
          trailing: (
            <Text variant="small" color="secondary">
              {formatDate(date)}
            </Text>
          ),
        }))}
      />
      <ExpandableSection
        title="Past time off"
        rows={pastRows.map(({ period, ...row }) => ({
          ...row,
          title: formatAbsencePeriod(period, today),
        }))}
      />
    </>
  );
}
