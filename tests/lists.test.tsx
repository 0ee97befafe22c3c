import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList, View } from 'react-native';
import { List } from '../src/components/primitives/Content';

test('a page that is asked for during a refresh is fetched once the refresh ends', () => {
  const [client, fetchNextPage] = [new QueryClient(), jest.fn()];
  const list = (isFetching) => (
    <QueryClientProvider client={client}>
      <List
        items={[{ id: 'first' }]}
        renderItem={() => <View />}
        empty={<View />}
        pages={{ hasNextPage: true, isFetching, fetchNextPage }}
      />
    </QueryClientProvider>
  );
  render(list(true));
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  expect(fetchNextPage).not.toHaveBeenCalled();
  screen.rerender(list(false));
  screen.rerender(list(false));
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
