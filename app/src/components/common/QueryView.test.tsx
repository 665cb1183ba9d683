import { ApiError } from '@shiftlark/api';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderSignedIn } from '../../../../test/support/render-app';
import { QueryView } from './QueryView';
import { Text } from './Text';

jest.useFakeTimers({ now: Date.parse('2027-06-08T09:00Z') });

const cachedFields = {
  data: ['Night shift'],
  dataUpdatedAt: Date.parse('2027-06-07T08:00Z'),
};

function renderQuery(fields) {
  const query = {
    error: null,
    isFetching: false,
    dataUpdatedAt: 0,
    refetch: jest.fn(),
    ...fields,
  };
  renderSignedIn(
    <QueryView query={query}>{(items) => <Text>{items[0]}</Text>}</QueryView>,
  );
  return query;
}

test('shows a skeleton while loading', () => {
  renderQuery({});
  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('offers a retry after a failed first load', () => {
  const query = renderQuery({ error: new ApiError('internal', 'Status 500') });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('keeps cached data after a failed refetch, with its time in the organisation’s time zone', () => {
  renderQuery({ ...cachedFields, error: new ApiError('timeout', 'Timeout') });
  expect(screen.getByText('Night shift')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated Mon 7 Jun, 09:00/)).toBeOnTheScreen();
});

test('hides cached data that the server now refuses', () => {
  renderQuery({
    ...cachedFields,
    error: new ApiError('not_found', 'Status 404'),
  });
  expect(screen.queryByText('Night shift')).toBeNull();
  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});
