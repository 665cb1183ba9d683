import { useState } from 'react';
import { useSessionService } from '@/contexts/SessionProvider';
import { requestConfirmation } from '@/services/common';

/** Warnings about unsent work appear in the confirmation or, without one, on the sign-in screen. */
export function useSignOut({
  asksConfirmation,
}: {
  asksConfirmation: boolean;
}) {
  const sessionService = useSessionService();
  const [isPending, setIsPending] = useState(false);

  async function signOut(): Promise<void> {
    if (isPending) return;
    setIsPending(true);
    const warnings = await sessionService.prepareSignOut();
    setIsPending(false);
    if (!asksConfirmation) return sessionService.signOut(warnings);
    const confirmation = await requestConfirmation({
      title: 'Sign out?',
      message:
        warnings.join('\n\n') ||
        'You’ll need your password and a connection to sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (confirmation) await sessionService.signOut();
  }

  return { signOut, isPending };
}
