import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useApi, useApiMutation, usePagedQuery } from '@/hooks/common';
import { useReadReceipt } from './useReadReceipt';

export type RecipientStatus = 'read' | 'unread';

export function useAnnouncements() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['messages', 'announcements'],
    fetchPage: (cursor) => api.listAnnouncements({ cursor }),
  });
}

/** Also marks the announcement read once it is on screen. */
export function useAnnouncement(announcementId: string) {
  const api = useApi();
  const query = useQuery({
    queryKey: ['messages', 'announcement', announcementId],
    queryFn: () => api.getAnnouncement({ announcementId }),
  });
  useReadReceipt([announcementId], query.data?.isUnread ?? false, () =>
    api.markAnnouncementRead({ announcementId }),
  );
  return query;
}

/** Every page also carries the totals of both statuses. */
export function useAnnouncementRecipients(
  announcementId: string,
  status: RecipientStatus,
) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['messages', 'recipients', announcementId, status],
    queryFn: ({ pageParam }) =>
      api.listAnnouncementRecipients({
        announcementId,
        status,
        cursor: pageParam,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}

export function usePostAnnouncement() {
  return useApiMutation({
    mutationFn: useApi().postAnnouncement,
    areas: ['messages'],
    successText: 'Announcement posted',
  });
}

export function useDeleteAnnouncement() {
  return useApiMutation({
    mutationFn: useApi().deleteAnnouncement,
    areas: ['messages'],
    successText: 'Announcement deleted',
  });
}
