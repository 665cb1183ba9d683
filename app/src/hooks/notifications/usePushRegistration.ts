import { useQuery } from '@tanstack/react-query';
import { use } from 'react';
import { IsLockedContext } from '@/contexts/lock';
import { useAdapters, useApi, useSession } from '@/hooks/common';
import { registerPush } from '@/services/notifications/push-registration';

/** `data` is whether push is permitted. Each return to the foreground picks up a changed permission or token. */
export function usePushRegistration() {
  const context = {
    session: useSession(),
    api: useApi(),
    adapters: useAdapters(),
  };
  return useQuery({
    queryKey: ['push-registration'],
    queryFn: () => registerPush(context),
    // The permission prompt must not interrupt the biometric prompt.
    enabled: !use(IsLockedContext),
    refetchOnWindowFocus: 'always',
  });
}
