import type {
  Report,
  ReportKind,
  ReportStatus,
} from '@shiftlark/domain/reports';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useApiMutation, usePagedQuery } from '@/hooks/common';

const getReportKey = (reportId: string) => ['reports', 'detail', reportId];

export function useMyReports() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['reports', 'mine'],
    fetchPage: (cursor) => api.listMyReports({ cursor }),
  });
}

export function useTeamReports(
  status: ReportStatus,
  kind: ReportKind | undefined,
) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['reports', 'team', status, kind],
    fetchPage: (cursor) => api.listTeamReports({ status, kind, cursor }),
  });
}

export function useReport(reportId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getReportKey(reportId),
    queryFn: () => api.getReport({ reportId }),
  });
}

export function useGetReportPhotoUrl(reportId: string) {
  const api = useApi();
  return (photo: { id: string }) =>
    api.getReportPhotoUrl({ reportId, fileId: photo.id });
}

export function useSubmitIncident() {
  return useApiMutation({
    mutationFn: useApi().submitIncident,
    areas: ['reports'],
    successText: 'Report sent to your manager',
  });
}

export function useSubmitRefusedSale() {
  return useApiMutation({
    mutationFn: useApi().submitRefusedSale,
    areas: ['reports'],
    successText: 'Refused sale recorded',
  });
}

export function useReviewReport() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: useApi().reviewReport,
    areas: ['reports'],
    successText: ({ status }: Report) => `Report ${status}`,
    onSuccess: (report) =>
      queryClient.setQueryData(getReportKey(report.id), report),
  });
}
