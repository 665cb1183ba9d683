import { Alert, Button, Group } from '@mantine/core';
import { getErrorText } from '@shiftlark/api';
import { CircleAlert } from 'lucide-react';

interface ErrorAlertProps {
  /** A thrown value, or a string in the user's words. Nothing renders if it is empty. */
  error: unknown;
  onRetry?: () => unknown;
}

export function ErrorAlert({ error, onRetry }: ErrorAlertProps) {
  if (!error) return null;
  return (
    <Alert color="red" icon={<CircleAlert />}>
      <Group justify="space-between">
        {typeof error === 'string' ? error : getErrorText(error)}
        {onRetry && (
          <Button variant="default" size="compact-sm" onClick={() => onRetry()}>
            Try again
          </Button>
        )}
      </Group>
    </Alert>
  );
}
