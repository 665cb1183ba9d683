import type { RouteInput } from '@shiftlark/api';
import { formatCount } from '@shiftlark/domain/common';
import type { SiteWeek } from '@shiftlark/domain/rota';
import type { LocalDate } from '@shiftlark/domain/time';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useApi, useApiMutation, usePagedQuery } from '@/hooks/common';

/** For the routes whose duration grows with the site's staff count. */
const WHOLE_WEEK_CALL_OPTIONS = { timeout: 60_000 };

export function useRotaRows(siteWeek: SiteWeek, enabled: boolean) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['rota', 'rows', siteWeek],
    fetchPage: (cursor) => api.listRotaRows({ ...siteWeek, cursor }),
    enabled,
  });
}

export function useRotaDayRows(siteId: string, date: LocalDate) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['rota', 'day', siteId, date],
    fetchPage: (cursor) => api.listRotaDayRows({ siteId, date, cursor }),
  });
}

export function useRotaWeek(siteWeek: SiteWeek, enabled = true) {
  const api = useApi();
  return useQuery({
    queryKey: ['rota', 'week', siteWeek],
    queryFn: () => api.getRotaWeek(siteWeek),
    enabled,
  });
}

/** `input` is `null` while the form is incomplete. */
export function useShiftCheck(input: RouteInput<'checkShifts'> | null) {
  const api = useApi();
  return useQuery({
    queryKey: ['rota', 'check', input],
    queryFn: input ? () => api.checkShifts(input) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useCoverCandidates(shiftId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['rota', 'cover', shiftId],
    queryFn: () => api.listCoverCandidates({ shiftId }),
  });
}

export function usePublicationPreview(siteWeek: SiteWeek) {
  const api = useApi();
  return useQuery({
    queryKey: ['rota', 'publication', siteWeek],
    queryFn: () => api.previewPublication(siteWeek, WHOLE_WEEK_CALL_OPTIONS),
    gcTime: 0,
  });
}

export function useCreateShifts() {
  return useApiMutation({
    mutationFn: useApi().createShifts,
    areas: ['rota'],
    successText: (shifts) =>
      `${formatCount(shifts.length, 'draft shift')} added`,
  });
}

export function useUpdateShift() {
  return useApiMutation({
    mutationFn: useApi().updateShift,
    areas: ['rota'],
    successText: 'Shift saved',
  });
}

export function useAssignShift() {
  return useApiMutation({
    mutationFn: useApi().assignShift,
    areas: ['rota'],
    successText: ({ userId }) =>
      userId ? 'Shift assigned' : 'Shift left open',
  });
}

export function useDeleteShift() {
  return useApiMutation({
    mutationFn: useApi().deleteShift,
    areas: ['rota'],
    successText: 'Shift removed from the rota',
  });
}

export function useCopyWeek(siteWeek: SiteWeek) {
  const api = useApi();
  return useApiMutation({
    mutationFn: (sourceWeekStart: LocalDate) =>
      api.copyRotaWeek(
        { ...siteWeek, sourceWeekStart },
        WHOLE_WEEK_CALL_OPTIONS,
      ),
    areas: ['rota'],
  });
}

export function usePublishWeek(siteWeek: SiteWeek) {
  const api = useApi();
  return useApiMutation({
    mutationFn: (reviewedAt: string) =>
      api.publishRotaWeek({ ...siteWeek, reviewedAt }, WHOLE_WEEK_CALL_OPTIONS),
    areas: ['rota'],
    successText: ({ publishedCount, remainingDraftCount }) =>
      `${formatCount(publishedCount, 'shift')} published${remainingDraftCount > 0 ? `. ${formatCount(remainingDraftCount, 'draft')} still to review.` : ''}`,
  });
}
