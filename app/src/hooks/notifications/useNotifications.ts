import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { NotificationData } from '@/adapters/notifications/types';
import { useApi, useApiMutation, usePagedQuery } from '@/hooks/common';
import { invalidateAreas, openLink } from '@/services/common';
import { refetchStaleAreas } from '@/services/notifications/poll-changes';

export function useNotifications() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: (cursor) => api.listNotifications({ cursor }),
  });
}

export function useMarkAllNotificationsRead() {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.markAllNotificationsRead(),
    areas: ['notifications'],
  });
}

/** Returns a function that opens a notification's screen, refetches its data and marks it read. */
export function useOpenNotification() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCallback(
    ({ link, areas = [], notificationId }: NotificationData) => {
      if (link) openLink(link);
      void refetchStaleAreas(queryClient, areas);
      if (!notificationId) return;
      api
        .markNotificationRead({ notificationId })
        .then(() => invalidateAreas(queryClient, ['notifications']))
        // The notification stays unread, and the opened screen reports its own errors.
        .catch(() => undefined);
    },
    [api, queryClient],
  );
}
