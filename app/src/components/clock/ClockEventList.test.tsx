import { act, fireEvent, screen } from '@testing-library/react-native';
import { EMPTY_CLOCK_DATA } from '@/services/clock/clock-data';
import { renderSignedIn } from '../../../../test/support/render-app';
import { ClockEventList } from './ClockEventList';

jest.useFakeTimers({ now: new Date('2027-01-11T18:00:00Z') });

function buildEvent(index) {
  const at = `2027-01-11T09:0${index}:00.000Z`;
  return {
    id: `event-${index}`,
    type: index % 2 ? 'in' : 'out',
    at,
    receivedAt: at,
  };
}

test('collapses earlier events, except rejected ones', async () => {
  const data = {
    ...EMPTY_CLOCK_DATA,
    answeredEvents: [
      {
        ...buildEvent(0),
        syncState: 'rejected',
        rejectReason: 'not_clocked_in',
      },
    ],
    queuedEvents: [1, 2, 3, 4, 5, 6, 7, 8].map(buildEvent),
  };
  renderSignedIn(
    <ClockEventList clock={{ data, workPeriod: null, queuedCount: 8 }} />,
  );
  expect(screen.getAllByText('Queued')).toHaveLength(6);
  expect(screen.getByText('Rejected')).toBeOnTheScreen();

  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Show 2 earlier' })),
  );
  expect(screen.getAllByText('Queued')).toHaveLength(8);
});
