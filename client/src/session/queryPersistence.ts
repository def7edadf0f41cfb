import { DAY_MS } from '@ghatline/domain/common/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { deserializeQueryCache } from '../api/deserializeQueryCache';
import { queryClient } from '../api/queryClient';
import { serializeQueryCache } from '../api/serializeQueryCache';
import { useSessionStore } from './sessionStore';

const persistenceOptions = {
  queryClient,
  // Another value would discard the offline data on every phone.
  buster: '1',
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'ghatline.queries',
    serialize: serializeQueryCache,
    deserialize: deserializeQueryCache,
  }),
};

export async function restoreQueries(): Promise<void> {
  // The library deletes an unreadable cache before it rejects, and the app starts without one.
  await persistQueryClientRestore({ ...persistenceOptions, maxAge: 90 * DAY_MS }).catch(() => null);
}

function saveQueries(): void {
  void persistQueryClientSave({
    ...persistenceOptions,
    dehydrateOptions: {
      // Emptying the cache at sign-out causes a write after each removed query.
      shouldDehydrateQuery: ({ meta, state }) =>
        useSessionStore.getState().token !== null &&
        meta?.isPersisted === true &&
        state.data !== undefined,
    },
  });
}

/** Saves only when data changes. A save at the start of a fetch would delay the screen that opens. */
export function startQueryPersistence(): void {
  queryClient.getQueryCache().subscribe((event) => {
    const type = event.type === 'updated' ? event.action.type : event.type;
    if (type === 'success' || type === 'setState' || type === 'removed') saveQueries();
  });
}
