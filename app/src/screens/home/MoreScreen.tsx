import { hasEmploymentEnded } from '@shiftlark/domain/org';
import {
  Avatar,
  Card,
  Column,
  ListGroup,
  ListRow,
  Notice,
  Row,
  ScrollScreen,
  Text,
} from '@/components/common';
import { useSession, useToday } from '@/hooks/common';
import { useEntryPoints } from '@/hooks/home/useEntryPoints';
import { useHome } from '@/hooks/home/useHome';
import { spacing } from '@/theme';

const GROUP_TITLES = { team: 'Team', work: 'My work', app: 'App' };

export function MoreScreen() {
  const { user, org, sites } = useSession();
  const isLeaver = hasEmploymentEnded(user, useToday());
  const { data: home } = useHome({ enabled: !isLeaver });
  const { menuRows } = useEntryPoints();
  const roleName = user.role === 'manager' ? 'Manager' : 'Employee';

  return (
    <ScrollScreen title="More">
      <Card>
        <Row gap={spacing.card}>
          <Avatar name={user.name} size={56} />
          <Column gap={2} fill>
            <Text variant="section">{user.name}</Text>
            <Text variant="small" color="secondary">
              {isLeaver ? org.name : `${roleName} at ${org.name}`}
            </Text>
            {!isLeaver && sites.length > 0 && (
              <Text variant="small" color="secondary">
                {sites.map(({ name }) => name).join(', ')}
              </Text>
            )}
          </Column>
        </Row>
      </Card>
      {isLeaver && (
        <Notice
          title="Your employment has ended"
          message="You can still read your payslips and other documents here."
        />
      )}
      {Object.entries(GROUP_TITLES).map(([group, title]) => (
        <ListGroup key={group} title={title}>
          {menuRows
            .filter((row) => row.group === group)
            .map((row) => (
              <ListRow
                key={row.title}
                {...row}
                badgeCount={home && !isLeaver ? row.getBadgeCount?.(home) : 0}
              />
            ))}
        </ListGroup>
      ))}
    </ScrollScreen>
  );
}
