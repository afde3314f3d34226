import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { DAY_MS, MINUTE_MS } from '@tipahiya/domain/time';

const RETENTION_MS = 14 * DAY_MS;
/** Reopening a list reloads every cached page, so this bounds both its reads and the stored row. */
const MAX_CACHED_PAGES = 2;

export interface QueryCache {
  client: QueryClient;
  close(): void;
}

/** Keeps the first pages of a paged query's data, and returns any other data unchanged. */
export function trimPages<Data extends object>(
  data: Data | InfiniteData<unknown>,
): Data | InfiniteData<unknown> {
  if (!('pages' in data)) return data;
  return {
    pages: data.pages.slice(0, MAX_CACHED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_CACHED_PAGES),
  };
}

/** What screens last loaded, kept under `key` so that they can show it offline. */
export async function loadQueryCache(key: string): Promise<QueryCache> {
  const client = new QueryClient({
    defaultOptions: { queries: { gcTime: RETENTION_MS, staleTime: MINUTE_MS, retry: 1 } },
  });
  let isClosed = false;
  const storage = {
    ...AsyncStorage,
    // The persister throttles, so a write can otherwise land after sign-out has cleared the phone.
    setItem: async (itemKey: string, value: string) =>
      isClosed ? undefined : AsyncStorage.setItem(itemKey, value),
  };
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient: client,
    persister: createAsyncStoragePersister({ storage, key }),
    maxAge: RETENTION_MS,
    buster: 'v1',
    dehydrateOptions: {
      serializeData: trimPages,
      // The default would drop a query's data as soon as one reload fails.
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined && Date.now() - state.dataUpdatedAt < RETENTION_MS,
    },
  });
  // An unreadable cache is discarded by the library, and the screens load afresh.
  await restoration.catch(() => {});
  await client.invalidateQueries();

  return {
    client,
    close() {
      isClosed = true;
      stopPersisting();
      client.clear();
    },
  };
}
