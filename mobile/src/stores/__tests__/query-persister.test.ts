import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createPersistOptions } from '../query-persister';

const MEGABYTE = 1024 * 1024;
const ANDROID_MAX_ROW_BYTES = 2 * MEGABYTE;
const ANDROID_MAX_DATABASE_BYTES = 6 * MEGABYTE;

/** Restores a query client from storage, as a start of the app does. */
async function restoreCache(buster = '1.0.0') {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const options = { ...createPersistOptions(), buster, queryClient };
  await persistQueryClientRestore(options);
  return { queryClient, saveCache: () => persistQueryClientSave(options) };
}

/** Stores each value under the query key `[index]`. A later value is more recent. */
async function storeQueries(values) {
  const { queryClient, saveCache } = await restoreCache();
  for (const [index, value] of values.entries()) {
    queryClient.setQueryData([index], value, { updatedAt: index + 1 });
    await saveCache();
  }
}

async function restoreQueryData(queryKey) {
  return (await restoreCache()).queryClient.getQueryData(queryKey);
}

/** A Devanagari letter takes three bytes, the most for one UTF-16 code unit. */
function createText(megabytes) {
  return 'क'.repeat((megabytes * MEGABYTE) / 3);
}

async function measureRowBytes() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([, json]) => Buffer.byteLength(json));
}

it("stores 3 MB of data in rows below Android's limit", async () => {
  await storeQueries(Array(3).fill(createText(1)));

  const rowBytes = await measureRowBytes();
  expect(rowBytes).toHaveLength(3);
  expect(Math.max(...rowBytes)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

it('skips a 3 MB query and keeps the others', async () => {
  await storeQueries(['jobs', createText(3)]);

  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
  expect(await restoreQueryData([0])).toBe('jobs');
});

it("evicts the oldest queries to stay below Android's database limit", async () => {
  await storeQueries(Array(8).fill(createText(1)));

  const totalBytes = (await measureRowBytes()).reduce((sum, bytes) => sum + bytes);
  expect(totalBytes).toBeLessThan(ANDROID_MAX_DATABASE_BYTES);
  expect(await restoreQueryData([0])).toBeUndefined();
  expect(await restoreQueryData([7])).toBeDefined();
});

it('stores the first three pages of a list', async () => {
  await storeQueries([{ pages: ['a', 'b', 'c', 'd'], pageParams: [null, 1, 2, 3] }]);

  expect(await restoreQueryData([0])).toEqual({ pages: ['a', 'b', 'c'], pageParams: [null, 1, 2] });
});

it('marks restored data for a refetch', async () => {
  await storeQueries(['jobs']);

  const { queryClient } = await restoreCache();

  expect(queryClient.getQueryState([0]).isInvalidated).toBe(true);
});

it('keeps the data of a query whose refetch failed', async () => {
  await storeQueries(['jobs']);
  const { queryClient, saveCache } = await restoreCache();

  await queryClient.prefetchQuery({
    queryKey: [0],
    queryFn: () => Promise.reject(new Error('offline')),
  });
  await saveCache();

  expect(queryClient.getQueryState([0]).status).toBe('error');
  expect(await restoreQueryData([0])).toBe('jobs');
});

it('writes only the rows whose data changed', async () => {
  await storeQueries(['jobs', 'applications']);
  const { queryClient, saveCache } = await restoreCache();
  jest.mocked(AsyncStorage.setItem).mockClear();

  queryClient.setQueryData([0], 'newer jobs');
  await saveCache();

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

it('skips a query whose meta.isPersisted is false', async () => {
  const { queryClient, saveCache } = await restoreCache();

  await queryClient.prefetchQuery({
    queryKey: [0],
    queryFn: () => 'token',
    meta: { isPersisted: false },
  });
  await saveCache();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('discards the rows of another app version', async () => {
  await storeQueries(['jobs']);

  const { queryClient } = await restoreCache('1.1.0');

  expect(queryClient.getQueryData([0])).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
