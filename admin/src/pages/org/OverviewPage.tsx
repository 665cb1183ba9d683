import { Card, Group, SimpleGrid, Text, ThemeIcon } from '@mantine/core';
import { hasEmploymentEnded } from '@shiftlark/domain/org';
import { KeyRound, Mail, UserCheck } from 'lucide-react';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { SetupChecklist } from '../../components/org/SetupChecklist';
import { useSession } from '../../contexts/session-context';
import { useStaff } from '../../hooks/org/useStaff';

export function OverviewPage() {
  const { org, today } = useSession();
  return (
    <Page title="Overview" description={org.name}>
      <QueryView query={useStaff()}>
        {(staff) => {
          const currentStaff = staff.filter(
            (member) =>
              member.status === 'active' && !hasEmploymentEnded(member, today),
          );
          const joinedCount = currentStaff.filter(
            ({ hasJoined }) => hasJoined,
          ).length;
          const tiles = [
            {
              label: 'Organisation code',
              value: org.id,
              color: 'blue',
              Icon: KeyRound,
            },
            {
              label: 'Staff joined',
              value: joinedCount,
              color: 'green',
              Icon: UserCheck,
            },
            {
              label: 'Yet to sign in',
              value: currentStaff.length - joinedCount,
              color: 'yellow',
              Icon: Mail,
            },
          ];
          return (
            <>
              <SimpleGrid cols={{ base: 1, md: 3 }}>
                {tiles.map(({ label, value, color, Icon }) => (
                  <Card key={label}>
                    <Group wrap="nowrap">
                      <ThemeIcon variant="light" color={color} size={44}>
                        <Icon size={20} />
                      </ThemeIcon>
                      <div>
                        <Text size="sm" c="dimmed">
                          {label}
                        </Text>
                        <Text fz={22} fw={700} lh={1.2}>
                          {value}
                        </Text>
                      </div>
                    </Group>
                  </Card>
                ))}
              </SimpleGrid>
              <SetupChecklist staff={currentStaff} />
            </>
          );
        }}
      </QueryView>
    </Page>
  );
}
