import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { navigationRef } from '@/services/common';
import { renderSignedIn } from '../../../../test/support/render-app';
import { LayoutGate } from './LayoutGate';

function Counter() {
  const [count, setCount] = useState(0);
  return <Text onPress={() => setCount(count + 1)}>{count}</Text>;
}

test.each([
  [0, false],
  [390, true],
])(
  'a covered screen with offsetWidth %i keeps its state and has visible content: %s',
  async (offsetWidth, isVisible) => {
    Object.assign(View.prototype, { offsetWidth });
    renderSignedIn(
      <LayoutGate>
        <Counter />
      </LayoutGate>,
    );
    fireEvent.press(screen.getByText('0'));

    await act(async () => navigationRef.navigate('Previous'));
    expect(JSON.stringify(screen.toJSON()).includes('["1"]')).toBe(isVisible);

    await act(async () => navigationRef.goBack());
    expect(JSON.stringify(screen.toJSON())).toContain('["1"]');
  },
);
