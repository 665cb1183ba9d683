import { act, screen } from '@testing-library/react-native';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  dismissFeedback,
  requestConfirmation,
  showSnackbar,
} from '@/services/common';
import { renderSignedIn } from '../../../../test/support/render-app';
import { AccessibilityLayer, Overlay } from './Overlay';
import { Text } from './Text';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

test('only the topmost modal is accessible, and opening it dismisses the keyboard', async () => {
  renderSignedIn(
    <AccessibilityLayer>
      <Text>Screen</Text>
      <Overlay>
        <Text>Sheet</Text>
      </Overlay>
    </AccessibilityLayer>,
  );
  await screen.findByText('Sheet');
  expect(screen.queryByText('Screen')).toBeNull();

  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await act(
    async () =>
      void requestConfirmation({ title: 'Discard?', confirmLabel: 'Yes' }),
  );
  expect(screen.queryByText('Discard?')).not.toBeNull();
  expect(screen.queryByText('Sheet')).toBeNull();
  expect(dismissKeyboard).toHaveBeenCalled();

  await act(async () => dismissFeedback());
  expect(screen.queryByText('Sheet')).not.toBeNull();
});

test('a snackbar stays above a keyboard that was already open', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(Keyboard, 'metrics').mockReturnValue({ screenY: 480 });
  renderSignedIn(null);
  await act(async () => showSnackbar('Saved'));
  const maxHeights = screen
    .UNSAFE_getAllByType(View)
    .map(({ props }) => StyleSheet.flatten(props.style)?.maxHeight);
  expect(maxHeights).toContain(480);
});
