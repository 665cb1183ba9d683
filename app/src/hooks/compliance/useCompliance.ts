import { useQuery } from '@tanstack/react-query';
import { useApi, useApiMutation } from '@/hooks/common';
import { DOCUMENT_AREAS, useCacheDocument } from '../documents/useDocuments';

export function useCompliance(siteId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['compliance', 'team', siteId],
    queryFn: () => api.listCompliance({ siteId }),
  });
}

export function useUserCompliance(userId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['compliance', 'user', userId],
    queryFn: () => api.getUserCompliance({ userId }),
  });
}

export function useSendComplianceReminder() {
  return useApiMutation({
    mutationFn: useApi().sendComplianceReminder,
    areas: ['compliance'],
    successText: 'Reminder sent',
  });
}

export function useRecordCheck() {
  return useApiMutation({
    mutationFn: useApi().recordCheck,
    areas: DOCUMENT_AREAS,
    successText: 'Check recorded',
  });
}

export function useMarkDocumentChecked() {
  return useApiMutation({
    mutationFn: useApi().markDocumentChecked,
    areas: DOCUMENT_AREAS,
    successText: 'Marked as checked',
    onSuccess: useCacheDocument(),
  });
}
