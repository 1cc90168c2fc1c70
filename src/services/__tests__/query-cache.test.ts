import { QueryObserver } from '@tanstack/react-query';

import { createQueryCache } from '../query-cache';

function createStorage(items = new Map<string, string>()) {
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
    listKeys: () => [...items.keys()],
  };
}

test('a corrupt entry is deleted, and the others are restored', () => {
  const storage = createStorage();
  createQueryCache(storage).queryClient.setQueryData(['roster'], ['Jo']);
  storage.setItem('queries/corrupt', '{"version":');

  const { queryClient } = createQueryCache(storage);

  expect(queryClient.getQueryData(['roster'])).toEqual(['Jo']);
  expect(storage.listKeys()).toHaveLength(1);
});

test('a full cache evicts its oldest result and keeps a prefetch in flight', () => {
  const { queryClient } = createQueryCache(createStorage());
  void queryClient.prefetchQuery({ queryKey: ['prefetch'], queryFn: () => new Promise(() => {}) });

  for (let index = 0; index < 400; index++) queryClient.setQueryData([index], index);

  expect(queryClient.getQueryState(['prefetch'])).toMatchObject({ fetchStatus: 'fetching' });
  expect(queryClient.getQueryState([0])).toBeUndefined();
});

// 1.2 MB in UTF-8, so that two fit within the limit of 3 MB and three do not.
const LARGE_TEXT = 'é'.repeat(600_000);

const listStoredKeys = (storage) => storage.listKeys().map((key) => key.match(/"(.*)"/)[1]);

test('a cache over its size limit evicts the oldest result, also one of an earlier launch', () => {
  const storage = createStorage();
  createQueryCache(storage).queryClient.setQueryData(['first'], LARGE_TEXT);
  const { queryClient } = createQueryCache(storage);

  queryClient.setQueryData(['second'], LARGE_TEXT);
  queryClient.setQueryData(['third'], LARGE_TEXT);

  expect(listStoredKeys(storage)).toEqual(['second', 'third']);
});

test('a result that does not fit beside the observed ones is shown but not stored', () => {
  const storage = createStorage();
  const { queryClient } = createQueryCache(storage);

  for (const name of ['first', 'second', 'third']) {
    new QueryObserver(queryClient, { queryKey: [name], enabled: false }).subscribe(() => {});
    queryClient.setQueryData([name], LARGE_TEXT);
  }

  expect(listStoredKeys(storage)).toEqual(['first', 'second']);
  expect(queryClient.getQueryData(['third'])).toBe(LARGE_TEXT);
});

function buildPagedData(pageCount: number) {
  const indexes = Array.from({ length: pageCount }, (_, index) => index);
  return { pages: indexes, pageParams: indexes };
}

test('only the first five pages of a list are stored', () => {
  const storage = createStorage();

  createQueryCache(storage).queryClient.setQueryData(['list'], buildPagedData(8));

  expect(createQueryCache(storage).queryClient.getQueryData(['list'])).toEqual(buildPagedData(5));
});

test('a list keeps all its pages until its last observer is removed', () => {
  const { queryClient } = createQueryCache(createStorage());
  const unsubscribe = new QueryObserver(queryClient, {
    queryKey: ['list'],
    enabled: false,
  }).subscribe(() => {});
  queryClient.setQueryData(['list'], buildPagedData(8));
  expect(queryClient.getQueryData(['list'])).toEqual(buildPagedData(8));

  unsubscribe();

  expect(queryClient.getQueryData(['list'])).toEqual(buildPagedData(5));
});
