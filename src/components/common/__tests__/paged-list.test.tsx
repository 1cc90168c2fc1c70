import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { type ListQueryState, PagedList } from '@/components/common/paged-list';

function buildList(ids: string[], query?: Partial<ListQueryState<{ id: string }>>) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <PagedList
        query={{ data: ids.map((id) => ({ id })), error: null, refetch: async () => {}, ...query }}
        renderItem={({ id }) => <Text>{id}</Text>}
        emptyState={null}
      />
    </SafeAreaInsetsContext>
  );
}

test('a layout event for a row that has left the list is ignored', () => {
  render(buildList(['first', 'second']));
  const { onLayout } = screen.root.find(
    ({ type, props }) => type === 'View' && props.style?.top > 0 && props.onLayout,
  ).props;

  screen.rerender(buildList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 80 } } })).not.toThrow();
});

test('a failed next page is requested again when a refetch clears the error', () => {
  const query = { data: [{ id: 'first' }], hasNextPage: true, fetchNextPage: jest.fn() };
  render(buildList([], query));
  screen.rerender(buildList([], { ...query, error: new Error('Network Error') }));

  screen.rerender(buildList([], query));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(2);
});
