import { Button } from '@mantine/core';
import { createHashRouter } from 'react-router';
import { AuthCard } from '../components/auth/AuthCard';
import { SetPasswordPage } from '../pages/auth/SetPasswordPage';
import { AuthGate } from './AuthGate';

export function createConsoleRouter() {
  return createHashRouter([
    {
      errorElement: (
        <AuthCard
          title="Something went wrong"
          description="Reload the page to carry on. Everything you saved is safe."
        >
          <Button size="md" onClick={() => location.reload()}>
            Reload
          </Button>
        </AuthCard>
      ),
      children: [
        { path: '/set-password', Component: SetPasswordPage },
        { path: '*', Component: AuthGate },
      ],
    },
  ]);
}
