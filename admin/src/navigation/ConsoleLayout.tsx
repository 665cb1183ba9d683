import { AppShell, Burger, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Navigate, ScrollRestoration, useRoutes } from 'react-router';
import { Wordmark } from '../components/common/Wordmark';
import { StaffImportPage } from '../pages/org/StaffImportPage';
import { MENU_SECTIONS } from './menu';
import { Sidebar } from './Sidebar';

const PAGE_ROUTES = [
  ...MENU_SECTIONS.flatMap(({ items }) => items),
  { path: '/staff/import', Component: StaffImportPage },
  { path: '*', element: <Navigate to="/" replace /> },
];

export default function ConsoleLayout() {
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <AppShell
      header={{ height: { base: 56, sm: 0 } }}
      navbar={{
        width: 232,
        breakpoint: 'sm',
        collapsed: { mobile: !isMenuOpen },
      }}
      padding={{ base: 'md', sm: 'xl' }}
    >
      <AppShell.Header hiddenFrom="sm">
        <Group h="100%" px="md">
          <Burger
            size="sm"
            opened={isMenuOpen}
            onClick={menu.toggle}
            aria-label="Menu"
          />
          <Wordmark size={28} />
        </Group>
      </AppShell.Header>
      <Sidebar onNavigate={menu.close} />
      <AppShell.Main>{useRoutes(PAGE_ROUTES)}</AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
}
