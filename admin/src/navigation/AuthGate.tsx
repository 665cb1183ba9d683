import { Button, Center, Loader } from '@mantine/core';
import { getErrorText } from '@shiftlark/api';
import { lazy, Suspense } from 'react';
import { AuthCard } from '../components/auth/AuthCard';
import { SessionContext } from '../contexts/session-context';
import { useAuthState, useSignOut } from '../hooks/auth/useAuthState';
import { SignInPage } from '../pages/auth/SignInPage';
import { TwoStepPage } from '../pages/auth/TwoStepPage';

// Staff who only set a password do not download the admin pages.
const ConsoleLayout = lazy(() => import('./ConsoleLayout'));

const loadingIndicator = (
  <Center mih="100dvh">
    <Loader role="status" aria-label="Loading" />
  </Center>
);

export function AuthGate() {
  const { data: state, error, refetch } = useAuthState();
  const signOut = useSignOut();

  if (state?.status === 'signed_in') {
    return (
      <SessionContext value={state.session}>
        <Suspense fallback={loadingIndicator}>
          <ConsoleLayout />
        </Suspense>
      </SessionContext>
    );
  }
  if (error) {
    return (
      <AuthCard
        title="Can’t open the console"
        description={getErrorText(error)}
      >
        <Button size="md" onClick={() => void refetch()}>
          Try again
        </Button>
        <Button variant="subtle" onClick={signOut}>
          Sign out
        </Button>
      </AuthCard>
    );
  }
  switch (state?.status) {
    case undefined:
      return loadingIndicator;
    case 'signed_out':
      return <SignInPage sessionError={state.error} />;
    case 'two_step_required':
      return <TwoStepPage />;
    case 'not_admin':
      return (
        <AuthCard
          title="This console is for admins"
          description="Your shifts, time off and documents are in the Shiftlark app on your phone."
        >
          <Button size="md" onClick={signOut}>
            Sign out
          </Button>
        </AuthCard>
      );
  }
}
