import { CommonActions, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './Screen';

function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  const navigation = useNavigation();
  function retryScreen() {
    // A tab cannot be closed, so params that caused the error would otherwise persist.
    if (navigation.getState()?.type === 'tab')
      navigation.dispatch(CommonActions.replaceParams({}));
    onRetry();
  }
  return (
    <ScrollScreen title="Shiftlark">
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="This screen couldn’t open"
        message="Anything you’ve clocked or sent is safe."
        action={{ label: 'Try again', onPress: retryScreen }}
      />
    </ScrollScreen>
  );
}

class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

/** A navigator's `screenLayout`, which confines a render error to one screen so that clocking stays available. */
export function renderWithErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
