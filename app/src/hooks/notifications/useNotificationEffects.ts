import type { ScreenLink } from '@shiftlark/domain/common';
import { POLL_INTERVAL_MS } from '@shiftlark/domain/notifications';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters, useSession } from '@/hooks/common';
import { navigationRef } from '@/services/common';
import { refetchStaleAreas } from '@/services/notifications/poll-changes';
import { useChangePoll } from './useChangePoll';
import { useOpenNotification } from './useNotifications';
import { usePushRegistration } from './usePushRegistration';

function isOpenThread(link: ScreenLink | undefined): boolean {
  if (link?.screen !== 'Thread') return false;
  const params: { threadId?: string } | undefined =
    navigationRef.getCurrentRoute()?.params;
  return params?.threadId === link.params.threadId;
}

export function useNotificationEffects(): void {
  const { pushGateway } = useAdapters();
  const userId = useSession().user.id;
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();
  useChangePoll(POLL_INTERVAL_MS);
  usePushRegistration();

  useEffect(
    () =>
      pushGateway.onReceive(({ areas = [], ...data }) => {
        void refetchStaleAreas(queryClient, [...areas, 'notifications']);
        return {
          shouldAlert: data.userId === userId && !isOpenThread(data.link),
        };
      }),
    [pushGateway, queryClient, userId],
  );

  useEffect(
    () =>
      pushGateway.onOpen((data) => {
        // A push to the device's previous user can outlive their sign-out.
        if ((data.userId ?? userId) === userId) openNotification(data);
      }),
    [pushGateway, openNotification, userId],
  );
}
