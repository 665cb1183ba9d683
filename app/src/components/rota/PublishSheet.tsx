import { formatCount } from '@shiftlark/domain/common';
import {
  COPY_SKIP_TEXTS,
  formatShift,
  type PublicationPreview,
  type SiteWeek,
  type WeekCopyResult,
} from '@shiftlark/domain/rota';
import {
  formatDateRange,
  formatDayMonth,
  formatDuration,
  getWeekRange,
} from '@shiftlark/domain/time';
import {
  BottomSheet,
  Button,
  Card,
  Notice,
  QueryView,
  Row,
  SummaryTiles,
  Text,
} from '@/components/common';
import { useSiteName, useTimezone } from '@/hooks/common';
import {
  usePublicationPreview,
  usePublishWeek,
} from '@/hooks/rota/useRotaEditor';
import { WarningList } from './WarningList';

function CopyReport({ copiedCount, skippedShifts }: WeekCopyResult) {
  const timezone = useTimezone();
  const skipLines = skippedShifts
    .filter(({ reason }) => reason !== 'duplicate')
    .map(
      (shift) =>
        `${shift.userName ?? 'Open shift'}, ${formatShift(shift, timezone)}: ${COPY_SKIP_TEXTS[shift.reason]}`,
    );
  const duplicateCount = skippedShifts.length - skipLines.length;
  if (duplicateCount > 0)
    skipLines.unshift(
      `${formatCount(duplicateCount, 'shift')} ${COPY_SKIP_TEXTS.duplicate}`,
    );
  return (
    <Notice
      title={`${formatCount(copiedCount, 'shift')} copied${skippedShifts.length > 0 ? `, ${skippedShifts.length} skipped` : ''}`}
      message={skipLines.map((line) => `• ${line}`).join('\n')}
    />
  );
}

function PublicationSummary({
  shiftCount,
  openShiftCount,
  userCount,
  scheduledMin,
  unpublishableCount,
  userWarnings,
}: PublicationPreview) {
  return (
    <>
      <SummaryTiles
        tiles={[
          { label: 'New shifts', value: shiftCount, tone: 'primary' },
          { label: 'People', value: userCount },
          { label: 'Hours', value: formatDuration(scheduledMin) },
        ]}
      />
      {openShiftCount > 0 && (
        <Notice
          tone="violet"
          message={`${formatCount(openShiftCount, 'open shift')} will be offered to everyone at this site.`}
        />
      )}
      {unpublishableCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(unpublishableCount, 'shift')} with nobody assigned will stay in draft.`}
        />
      )}
      {userWarnings.map(({ user, warnings }) => (
        <Card key={user.id} tone="warning">
          <Text variant="heading">{user.name}</Text>
          <WarningList warnings={warnings} />
        </Card>
      ))}
      {shiftCount > 0 && (
        <Text variant="small" color="secondary">
          {userWarnings.length > 0
            ? 'We’ll record that you accepted these warnings.'
            : 'No working-time warnings.'}{' '}
          Each person gets one notification.
        </Text>
      )}
    </>
  );
}

interface PublishSheetProps {
  siteWeek: SiteWeek;
  /** The result of the copy that opened the sheet. */
  copyResult?: WeekCopyResult;
  onClose: () => void;
}

export function PublishSheet({
  siteWeek,
  copyResult,
  onClose,
}: PublishSheetProps) {
  const query = usePublicationPreview(siteWeek);
  const publication = usePublishWeek(siteWeek);
  const preview = query.data;
  return (
    <BottomSheet
      title={`Publish ${formatDateRange(getWeekRange(siteWeek.weekStart), formatDayMonth)}`}
      subtitle={useSiteName(siteWeek.siteId)}
      onClose={onClose}
      footer={
        <>
          {publication.isError && (
            <Notice
              tone="danger"
              message="Publishing didn’t finish. Try again: nobody will be told twice."
            />
          )}
          <Row wrap>
            <Button
              fill
              variant="outlined"
              label="Keep editing"
              onPress={onClose}
            />
            <Button
              fill
              label={
                preview?.userWarnings.length ? 'Publish anyway' : 'Publish'
              }
              isDisabled={!preview?.shiftCount}
              isLoading={publication.isPending}
              onPress={() =>
                preview &&
                publication.mutate(preview.reviewedAt, { onSuccess: onClose })
              }
            />
          </Row>
        </>
      }
    >
      {copyResult && <CopyReport {...copyResult} />}
      <QueryView query={query}>
        {(data) => <PublicationSummary {...data} />}
      </QueryView>
    </BottomSheet>
  );
}
