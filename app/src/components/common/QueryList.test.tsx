import { act, screen } from '@testing-library/react-native';
import Users from 'lucide-react-native/icons/users';
import { renderSignedIn } from '../../../../test/support/render-app';
import { QueryList } from './QueryList';
import { Text } from './Text';

jest.useFakeTimers();

async function renderList(ids, queryFields) {
  const items = ids.map((id) => ({ id }));
  renderSignedIn(
    <QueryList
      query={{ data: items, isFetching: false, ...queryFields }}
      items={items}
      initialRowCount={3}
      renderItem={({ id }) => <Text>{id}</Text>}
      empty={{ icon: Users, title: 'No rows' }}
    />,
  );
  await act(async () => undefined);
}

test('fetches the next page while all items are initial rows', async () => {
  const fetchNextPage = jest.fn();
  await renderList(['first', 'second'], { hasNextPage: true, fetchNextPage });
  expect(screen.getByText('second')).toBeOnTheScreen();
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test.each([
  [[], 1],
  [['first'], 0],
])(
  'renders the empty state for the items %j %i times',
  async (ids, expectedCount) => {
    await renderList(ids);
    expect(screen.queryAllByText('No rows')).toHaveLength(expectedCount);
  },
);
