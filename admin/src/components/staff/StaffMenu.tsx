import { ActionIcon, Menu } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { User } from '@shiftlark/domain/org';
import { Ellipsis, Mail, UserCheck, UserX } from 'lucide-react';
import { showError } from '../../hooks/common/useAction';
import {
  useDeactivateUser,
  useReactivateUser,
  useReinviteUser,
} from '../../hooks/org/useStaff';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function StaffMenu({ user }: { user: User }) {
  const [isConfirming, confirmation] = useDisclosure();
  const reinvite = useReinviteUser();
  const deactivate = useDeactivateUser();
  const reactivate = useReactivateUser();

  return (
    <>
      <Menu position="bottom-end" shadow="md">
        <Menu.Target>
          <ActionIcon
            variant="subtle"
            color="gray"
            size="lg"
            aria-label={`More actions for ${user.name}`}
            loading={reinvite.isPending || reactivate.isPending}
          >
            <Ellipsis size={18} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          {user.status === 'active' ? (
            <>
              <Menu.Item
                leftSection={<Mail size={16} />}
                onClick={() => reinvite.mutate(user.id, { onError: showError })}
              >
                {user.invitedAt ? 'Send invitation again' : 'Send invitation'}
              </Menu.Item>
              <Menu.Item
                leftSection={<UserX size={16} />}
                color="red"
                onClick={confirmation.open}
              >
                Deactivate
              </Menu.Item>
            </>
          ) : (
            <Menu.Item
              leftSection={<UserCheck size={16} />}
              onClick={() => reactivate.mutate(user.id, { onError: showError })}
            >
              Reactivate
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
      {isConfirming && (
        <ConfirmDialog
          title={`Deactivate ${user.name}?`}
          confirmLabel="Deactivate"
          action={deactivate}
          onConfirm={() =>
            deactivate.mutate(user.id, { onSuccess: confirmation.close })
          }
          onClose={confirmation.close}
        >
          They’ll be signed out and their future shifts will become open shifts.
          All their records are kept. If they still need their last payslip, set
          a leaving date instead.
        </ConfirmDialog>
      )}
    </>
  );
}
