/**
 * Persists the query cache with one AsyncStorage row per query, because Android cannot read a row
 * above 2 MB and limits the whole database to 6 MB.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { ACCOUNT_KEY_PREFIX, listStorageKeys, removeStorageKeys } from './storage-keys';

type DehydratedQuery = DehydratedState['queries'][number];

interface StoredQuery {
  buster: string;
  query: DehydratedQuery;
}

interface StoredRow {
  data: unknown;
  json: string;
}

const KEY_PREFIX = `${ACCOUNT_KEY_PREFIX}query/`;
const MAX_PAGE_COUNT = 3;
const MAX_ARRAY_LENGTH = 100;
// Lengths are UTF-16 code units, each of which takes up to three bytes in the database.
const MAX_ROW_LENGTH = 500_000;
const MAX_TOTAL_LENGTH = 1_200_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Keeps the start of a long list: its first pages, or the newest messages of a chat. */
function truncateData(data: unknown): unknown {
  if (Array.isArray(data)) return data.slice(0, MAX_ARRAY_LENGTH);
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

function serializeQuery(query: DehydratedQuery, buster: string): string {
  const state: DehydratedQuery['state'] = {
    ...query.state,
    data: truncateData(query.state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return JSON.stringify({ buster, query: { ...query, state } } satisfies StoredQuery);
}

/** Returns the rows of the most recently updated queries that fit within the length limits. */
function selectRows(
  queries: DehydratedQuery[],
  buster: string,
  storedRows: Map<string, StoredRow>,
): Map<string, StoredRow> {
  const rows = new Map<string, StoredRow>();
  let remainingLength = MAX_TOTAL_LENGTH;
  for (const query of [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const key = KEY_PREFIX + query.queryHash;
    const { data } = query.state;
    const storedRow = storedRows.get(key);
    const row =
      storedRow && storedRow.data === data
        ? storedRow
        : { data, json: serializeQuery(query, buster) };
    if (row.json.length <= Math.min(MAX_ROW_LENGTH, remainingLength)) {
      rows.set(key, row);
      remainingLength -= row.json.length;
    }
  }
  return rows;
}

function createPersister(): Persister {
  let storedRows = new Map<string, StoredRow>();
  return {
    async persistClient({ buster, clientState }) {
      const previousRows = storedRows;
      storedRows = selectRows(clientState.queries, buster, previousRows);
      const removedKeys = [...previousRows.keys()].filter((key) => !storedRows.has(key));
      const changedRows = [...storedRows].filter(([key, row]) => previousRows.get(key) !== row);
      await Promise.all([
        ...removedKeys.map((key) => AsyncStorage.removeItem(key)),
        ...changedRows.map(([key, row]) => AsyncStorage.setItem(key, row.json)),
      ]);
    },

    async restoreClient() {
      const storedQueries: StoredQuery[] = [];
      for (const [key, json] of await AsyncStorage.multiGet(await listStorageKeys(KEY_PREFIX))) {
        if (json === null) continue;
        const storedQuery = JSON.parse(json) as StoredQuery;
        storedQueries.push(storedQuery);
        storedRows.set(key, { data: storedQuery.query.state.data, json });
      }
      if (!storedQueries[0]) return undefined;
      return {
        buster: storedQueries[0].buster,
        timestamp: Date.now(),
        clientState: { queries: storedQueries.map(({ query }) => query), mutations: [] },
      };
    },

    async removeClient() {
      storedRows.clear();
      await removeStorageKeys(KEY_PREFIX);
    },
  };
}

export function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createPersister(),
    // Another version of the app can expect responses of another shape.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default also drops the data of a query whose latest refetch failed.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
}
