import { formatCount } from '@shiftlark/domain/common';
import {
  formatDateList,
  formatDays,
  type SicknessReportDetail,
} from '@shiftlark/domain/leave';
import { Button, Notice, QueryView, ScrollScreen } from '@/components/common';
import { AffectedShiftList } from '@/components/leave/AffectedShiftList';
import { FitNoteSection } from '@/components/leave/FitNoteSection';
import { SicknessCard } from '@/components/leave/SicknessCard';
import { useSession } from '@/hooks/common';
import {
  useOpenSicknessShifts,
  useRestoreHoliday,
  useSicknessReport,
} from '@/hooks/leave/useSickness';
import { requestConfirmation, type ScreenProps } from '@/services/common';

function SicknessDetails({
  report,
  shifts,
  holidayOverlap: { days, dates },
  canDecide,
}: SicknessReportDetail) {
  const { id: reportId, userName } = report;
  const isOwnReport = useSession().user.id === report.userId;
  const openShifts = useOpenSicknessShifts();
  const restoreHoliday = useRestoreHoliday();

  async function confirmOpenShifts(shiftIds: string[]) {
    const shiftsText = formatCount(shiftIds.length, 'shift');
    const confirmation = await requestConfirmation({
      title: `Open ${shiftsText}?`,
      message: `${userName} will be taken off ${shiftsText} so that someone else can cover.`,
      confirmLabel: 'Make open',
    });
    if (confirmation) openShifts.mutate({ reportId, shiftIds });
  }

  async function confirmRestoreHoliday() {
    const confirmation = await requestConfirmation({
      title: `Give back ${formatDays(days)}?`,
      message: `These dates will count as sickness, and ${userName} can take the holiday another time.`,
      confirmLabel: 'Give back',
    });
    if (confirmation) restoreHoliday.mutate({ reportId, dates });
  }

  return (
    <>
      <SicknessCard report={report} />
      {days > 0 && (
        <Notice
          title={`Overlaps ${formatDays(days)} of holiday`}
          message={`${formatDateList(dates)}${canDecide ? '' : '. Your manager can give this back.'}`}
        >
          {canDecide && (
            <Button
              size="small"
              label="Give holiday back"
              isLoading={restoreHoliday.isPending}
              onPress={confirmRestoreHoliday}
            />
          )}
        </Notice>
      )}
      {isOwnReport && <FitNoteSection report={report} />}
      <AffectedShiftList shifts={shifts} onOpenShifts={confirmOpenShifts} />
      {!isOwnReport && <FitNoteSection report={report} />}
    </>
  );
}

export function SicknessReportScreen({ route }: ScreenProps<'SicknessReport'>) {
  const { user } = useSession();
  const query = useSicknessReport(route.params.reportId);
  const report = query.data?.report;
  return (
    <ScrollScreen
      title="Sickness"
      subtitle={report?.userId === user.id ? undefined : report?.userName}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(detail) => <SicknessDetails key={detail.report.id} {...detail} />}
      </QueryView>
    </ScrollScreen>
  );
}
