import type { StoredFile } from '@shiftlark/domain/files';
import { formatCount } from '@shiftlark/domain/common';
import { ABSENCE_AREAS, formatDays } from '@shiftlark/domain/leave';
import { useQuery } from '@tanstack/react-query';
import { useApi, useApiMutation } from '@/hooks/common';
import type { Attachments } from '@/hooks/files/useAttachments';

/** Keyed under `rota`, so that a shift leaves the detail when it is covered. */
export function useSicknessReport(reportId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['rota', 'sicknessReport', reportId],
    queryFn: () => api.getSicknessReport({ reportId }),
  });
}

export function useReportSickness() {
  return useApiMutation({
    mutationFn: useApi().reportSickness,
    areas: ABSENCE_AREAS,
    successText: 'Sickness recorded',
  });
}

export function useUpdateExpectedReturn() {
  return useApiMutation({
    mutationFn: useApi().updateExpectedReturn,
    areas: ABSENCE_AREAS,
    successText: 'Expected return updated',
  });
}

export function useCloseSickness() {
  return useApiMutation({
    mutationFn: useApi().closeSicknessReport,
    areas: ABSENCE_AREAS,
    successText: 'Return to work recorded',
  });
}

export function useOpenSicknessShifts() {
  return useApiMutation({
    mutationFn: useApi().openSicknessShifts,
    areas: ABSENCE_AREAS,
    successText: ({ openedShiftCount }) =>
      `${formatCount(openedShiftCount, 'shift')} opened`,
  });
}

export function useRestoreHoliday() {
  return useApiMutation({
    mutationFn: useApi().restoreHolidayDays,
    areas: ABSENCE_AREAS,
    successText: ({ restoredDays }) =>
      `${formatDays(restoredDays)} of holiday given back`,
  });
}

export function useAttachFitNotes(reportId: string, attachments: Attachments) {
  const api = useApi();
  return useApiMutation({
    async mutationFn() {
      for (const uploadId of await attachments.completeUploads()) {
        await api.attachFitNote({ reportId, uploadId });
        attachments.removeItem(uploadId);
      }
    },
    areas: ABSENCE_AREAS,
    successText: 'Fit note added',
  });
}

export function useFitNoteUrlGetter(reportId: string) {
  const api = useApi();
  return (file: StoredFile) => api.getFitNoteUrl({ reportId, fileId: file.id });
}
