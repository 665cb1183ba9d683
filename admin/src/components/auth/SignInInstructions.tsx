import { Anchor, Code, List, Text } from '@mantine/core';
import { Link } from 'react-router';
import { AuthCard } from './AuthCard';

/** `orgCode` is empty for a password reset link, which does not contain it. */
export function SignInInstructions({
  orgCode,
  email,
}: {
  orgCode: string;
  email: string;
}) {
  return (
    <AuthCard
      title="Your password is set"
      description="Now sign in on your phone."
    >
      <List type="ordered" spacing="sm">
        <List.Item>Install the Shiftlark app.</List.Item>
        <List.Item>
          Enter the organisation code{' '}
          {orgCode ? (
            <Code fz="md" fw={700}>
              {orgCode}
            </Code>
          ) : (
            'from your invitation.'
          )}
        </List.Item>
        <List.Item>
          Sign in with <b style={{ overflowWrap: 'anywhere' }}>{email}</b> and
          your new password.
        </List.Item>
      </List>
      <Text size="sm" c="dimmed">
        Are you an admin?{' '}
        <Anchor
          component={Link}
          to="/"
          state={{ orgCode, email }}
          replace
          underline="always"
          inherit
        >
          Open the employer console
        </Anchor>
      </Text>
    </AuthCard>
  );
}
