import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { ErrorAlert } from './ErrorAlert';

interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The mutation that `onConfirm` starts. */
  action?: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function ConfirmDialog({
  title,
  confirmLabel,
  isDestructive = true,
  action,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  return (
    <Modal opened title={title} onClose={onClose} zIndex={300}>
      <Stack>
        <Text size="sm">{children}</Text>
        <ErrorAlert error={action?.error} />
        <Group justify="flex-end" gap="sm">
          <Button variant="default" onClick={onClose} data-autofocus>
            Cancel
          </Button>
          <Button
            color={isDestructive ? 'red' : undefined}
            loading={action?.isPending}
            onClick={onConfirm}
          >
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
