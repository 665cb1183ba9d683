import { ActivityIndicator } from 'react-native-paper';
import { AuthLayout } from '@/components/auth/AuthLayout';

export function SigningOutScreen() {
  return (
    <AuthLayout message="Signing you out…">
      <ActivityIndicator accessibilityLabel="Signing out" />
    </AuthLayout>
  );
}
