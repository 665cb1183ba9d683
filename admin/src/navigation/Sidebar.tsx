import {
  ActionIcon,
  AppShell,
  Box,
  Divider,
  Group,
  NavLink,
  Text,
  Tooltip,
} from '@mantine/core';
import { LogOut } from 'lucide-react';
import { NavLink as RouterNavLink } from 'react-router';
import { CaptionedText } from '../components/common/CaptionedText';
import { Wordmark } from '../components/common/Wordmark';
import { useSession } from '../contexts/session-context';
import { useSignOut } from '../hooks/auth/useAuthState';
import { MENU_SECTIONS } from './menu';

export function Sidebar({ onNavigate }: { onNavigate: () => void }) {
  const { org, user } = useSession();
  const signOut = useSignOut();
  return (
    <AppShell.Navbar>
      <Box px="lg" pt="lg" pb="xs" visibleFrom="sm">
        <Wordmark size={32} />
      </Box>
      <AppShell.Section grow px="sm" style={{ overflowY: 'auto' }}>
        {MENU_SECTIONS.map(({ title, items }) => (
          <Box key={title} mt="md">
            <Text size="xs" fw={600} c="dimmed" px="sm" mb={4}>
              {title}
            </Text>
            {items.map(({ path, label, Icon }) => (
              <NavLink
                key={path}
                component={RouterNavLink}
                to={path}
                label={label}
                leftSection={<Icon size={18} />}
                fw={500}
                bdrs="md"
                onClick={onNavigate}
              />
            ))}
          </Box>
        ))}
      </AppShell.Section>
      <Divider />
      <Group p="md" pl="lg" gap="xs" justify="space-between" wrap="nowrap">
        <CaptionedText caption={org.name}>{user.name}</CaptionedText>
        <Tooltip label="Sign out">
          <ActionIcon
            variant="subtle"
            color="gray"
            size="lg"
            aria-label="Sign out"
            onClick={signOut}
          >
            <LogOut size={18} />
          </ActionIcon>
        </Tooltip>
      </Group>
    </AppShell.Navbar>
  );
}
