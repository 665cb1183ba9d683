import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ApiClient } from '@shiftlark/api';
import type { ReactNode } from 'react';
import { useWithdrawal } from '../../hooks/documents/useDocuments';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface WithdrawButtonProps {
  subject: string;
  sendRequest: (api: ApiClient) => Promise<unknown>;
  /** The consequences, shown in the confirmation. */
  children: ReactNode;
}

export function WithdrawButton({
  subject,
  sendRequest,
  children,
}: WithdrawButtonProps) {
  const [isConfirming, { open, close }] = useDisclosure();
  const withdrawal = useWithdrawal(sendRequest);
  return (
    <>
      <Button
        variant="subtle"
        color="gray"
        size="compact-sm"
        aria-label={`Withdraw ${subject}`}
        onClick={open}
      >
        Withdraw
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={`Withdraw ${subject}?`}
          confirmLabel="Withdraw"
          action={withdrawal}
          onConfirm={() => withdrawal.mutate(undefined, { onSuccess: close })}
          onClose={close}
        >
          {children}
        </ConfirmDialog>
      )}
    </>
  );
}
