import { Button } from '@mantine/core';
import type { User } from '@shiftlark/domain/org';
import { FileUp, UserPlus } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { StaffDrawer } from '../../components/staff/StaffDrawer';
import { StaffTable } from '../../components/staff/StaffTable';
import { useSites } from '../../hooks/org/useOrg';
import { useStaff } from '../../hooks/org/useStaff';

export function StaffPage() {
  const staffQuery = useStaff();
  const [drawer, setDrawer] = useState<{ user: User | null } | null>(null);
  const actions = (
    <>
      <Button
        component={Link}
        to="/staff/import"
        variant="default"
        leftSection={<FileUp size={16} />}
      >
        Import staff
      </Button>
      <Button
        leftSection={<UserPlus size={16} />}
        onClick={() => setDrawer({ user: null })}
      >
        Invite someone
      </Button>
    </>
  );

  return (
    <Page
      title="Staff"
      description="Everyone who works, or has worked, for you."
      actions={actions}
    >
      <QueryView query={useSites()}>
        {(sites) => (
          <>
            <QueryView query={staffQuery}>
              {(staff) => (
                <StaffTable
                  staff={staff}
                  sites={sites}
                  onEdit={(user) => setDrawer({ user })}
                />
              )}
            </QueryView>
            {drawer && (
              <StaffDrawer
                user={drawer.user}
                sites={sites}
                onClose={() => setDrawer(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
