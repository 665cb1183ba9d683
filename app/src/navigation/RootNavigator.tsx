import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SessionProvider, useSessionService } from '@/contexts/SessionProvider';
import { useStore } from '@/hooks/common';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { ManagerCodeScreen } from '@/screens/auth/ManagerCodeScreen';
import { SigningOutScreen } from '@/screens/auth/SigningOutScreen';
import {
  SignInScreen,
  type SignedOutScreenParams,
} from '@/screens/auth/SignInScreen';
import { LockGate } from './LockGate';
import { SignedInNavigator } from './SignedInNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useDeepLinkListener } from './useLinks';

const SignedOutStack = createNativeStackNavigator<SignedOutScreenParams>();

export function RootNavigator() {
  const state = useStore(useSessionService());
  useDeepLinkListener();

  switch (state.status) {
    case 'restoring':
      return null;
    case 'signingOut':
      return <SigningOutScreen />;
    case 'twoStep':
      return <ManagerCodeScreen sentCode={state.sentCode} />;
    case 'signedOut':
      return (
        <ThemedNavigationContainer>
          <SignedOutStack.Navigator screenOptions={{ headerShown: false }}>
            <SignedOutStack.Screen
              name="SignIn"
              component={SignInScreen}
              initialParams={{ notices: state.notices }}
            />
            <SignedOutStack.Screen
              name="ForgotPassword"
              component={ForgotPasswordScreen}
            />
          </SignedOutStack.Navigator>
        </ThemedNavigationContainer>
      );
    case 'signedIn':
      return (
        <SessionProvider key={state.session.user.id} state={state}>
          <LockGate>
            <SignedInNavigator />
          </LockGate>
        </SessionProvider>
      );
  }
}
