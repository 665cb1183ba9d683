import '@fontsource-variable/inter/index.css';
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './theme/global.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { createAuthClient } from '@shiftlark/api';
import { QueryClientProvider } from '@tanstack/react-query';
import type { Auth } from 'firebase/auth';
import { useMemo, useState } from 'react';
import { RouterProvider } from 'react-router/dom';
import { ServicesContext } from './contexts/services-context';
import { createConsoleRouter } from './navigation/router';
import { createQueryClient } from './services/query-client';
import { resolveCssVariables, theme } from './theme/theme';

interface ConsoleAppProps {
  auth: Auth;
  functionsUrl: string;
}

export function ConsoleApp({ auth, functionsUrl }: ConsoleAppProps) {
  const [queryClient] = useState(createQueryClient);
  const [router] = useState(createConsoleRouter);
  const services = useMemo(
    () => ({
      auth,
      functionsUrl,
      authClient: createAuthClient({ auth, functionsUrl }),
    }),
    [auth, functionsUrl],
  );

  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <Notifications position="bottom-center" limit={2} />
      <QueryClientProvider client={queryClient}>
        <ServicesContext value={services}>
          <RouterProvider router={router} />
        </ServicesContext>
      </QueryClientProvider>
    </MantineProvider>
  );
}
