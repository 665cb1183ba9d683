import type { SiteWeek, WeekCopyResult } from '@shiftlark/domain/rota';
import { addDays, formatDateRange, getWeekRange } from '@shiftlark/domain/time';
import { useState } from 'react';
import { Button, Row, SelectSheet } from '@/components/common';
import { useCopyWeek } from '@/hooks/rota/useRotaEditor';
import { showSnackbar } from '@/services/common';
import { PublishSheet } from './PublishSheet';

/** Rotating rotas repeat every two to four weeks. */
const SOURCE_WEEK_OFFSETS = [1, 2, 3, 4];

export function WeekActions({
  siteWeek,
  draftCount,
}: {
  siteWeek: SiteWeek;
  draftCount: number | undefined;
}) {
  const [sheet, setSheet] = useState<{
    name: 'copy' | 'publish';
    copyResult?: WeekCopyResult;
  } | null>(null);
  const copy = useCopyWeek(siteWeek);
  const closeSheet = () => setSheet(null);
  const sourceOptions = SOURCE_WEEK_OFFSETS.map((weekCount) => {
    const value = addDays(siteWeek.weekStart, -7 * weekCount);
    return {
      value,
      label: weekCount === 1 ? 'The week before' : `${weekCount} weeks before`,
      description: formatDateRange(getWeekRange(value)),
    };
  });

  function showCopyResult(copyResult: WeekCopyResult) {
    if (copyResult.copiedCount + copyResult.skippedShifts.length === 0)
      showSnackbar('That week has no shifts to copy');
    else setSheet({ name: 'publish', copyResult });
  }

  return (
    <Row wrap>
      <Button
        fill
        variant="outlined"
        label="Copy a week"
        isLoading={copy.isPending}
        onPress={() => setSheet({ name: 'copy' })}
      />
      <Button
        fill
        label={draftCount ? `Publish (${draftCount})` : 'Publish'}
        isDisabled={draftCount === 0}
        onPress={() => setSheet({ name: 'publish' })}
      />
      {sheet?.name === 'copy' && (
        <SelectSheet
          title="Copy shifts from"
          options={sourceOptions}
          onClose={closeSheet}
          onSelect={(sourceWeekStart) =>
            copy.mutate(sourceWeekStart, { onSuccess: showCopyResult })
          }
        />
      )}
      {sheet?.name === 'publish' && (
        <PublishSheet
          siteWeek={siteWeek}
          copyResult={sheet.copyResult}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
