import { useWindowEvent } from '@mantine/hooks';
import { useBlocker } from 'react-router';
import { ConfirmDialog } from './ConfirmDialog';

/** While mounted, asks for confirmation before a navigation, a reload or closing the tab. */
export function NavigationGuard({
  message = 'Your changes haven’t been saved.',
}: {
  message?: string;
}) {
  const blocker = useBlocker(true);
  useWindowEvent('beforeunload', (event) => event.preventDefault());
  if (blocker.state !== 'blocked') return null;
  return (
    <ConfirmDialog
      title="Leave this page?"
      confirmLabel="Leave"
      onConfirm={() => blocker.proceed()}
      onClose={() => blocker.reset()}
    >
      {message}
    </ConfirmDialog>
  );
}
