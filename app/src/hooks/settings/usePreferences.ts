import type { Preferences } from '@shiftlark/domain/settings';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '@/contexts/AdaptersProvider';
import { useSession } from '@/contexts/SessionProvider';
import { showError } from '@/services/common';
import {
  fetchPreferences,
  savePreferences,
} from '@/services/settings/preferences';

const QUERY_KEY = ['settings', 'preferences'];

export function usePreferences() {
  const { firestore } = useDependencies();
  const { user } = useSession();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchPreferences(firestore, user),
  });
}

/** Applies changes optimistically and in order. A failure reverts the change and shows a snackbar. */
export function useUpdatePreferences() {
  const { firestore } = useDependencies();
  const { user } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'preferences' },
    mutationFn: (changes: Partial<Preferences>) =>
      savePreferences(firestore, user, changes),
    onMutate(changes) {
      void queryClient.cancelQueries({ queryKey: QUERY_KEY });
      const previous = queryClient.getQueryData<Preferences>(QUERY_KEY);
      queryClient.setQueryData(
        QUERY_KEY,
        previous && { ...previous, ...changes },
      );
      return Object.fromEntries(
        Object.entries(previous ?? {}).filter(([key]) => key in changes),
      );
    },
    onError(error, _, replacedValues) {
      queryClient.setQueryData<Preferences>(
        QUERY_KEY,
        (current) => current && { ...current, ...replacedValues },
      );
      void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      showError(error);
    },
  });
}

/** Returns a function that copies a device setting to the server. The device's value applies even if the copy fails. */
export function useMirrorPreferences() {
  const { firestore } = useDependencies();
  const { user } = useSession();
  return (changes: Partial<Preferences>) =>
    void savePreferences(firestore, user, changes).catch(() => undefined);
}
