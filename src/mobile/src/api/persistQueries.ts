import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { InfiniteData } from '@tanstack/react-query'
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client'
import type { KeyValueStorage, Unsubscribe } from '@/services/types'
import { truncatePages } from './pagination'
import { queryClient } from './queryClient'

// With `truncatePages`, this keeps start-up time independent of the account's size.
const MAX_QUERY_COUNT = 80
const WRITE_INTERVAL_MS = 500

type Storage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>
type PersistedQuery = PersistedClient['clientState']['queries'][number]

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data
}

function getLastUseTimeMs({ queryHash, state }: PersistedQuery): number {
  const isInUse = queryClient.getQueryCache().get(queryHash)?.isActive()
  return isInUse ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt
}

function serializeRecentQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((a, b) => getLastUseTimeMs(b) - getLastUseTimeMs(a))
    .slice(0, MAX_QUERY_COUNT)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: isPaged(query.state.data)
          ? truncatePages(query.state.data)
          : query.state.data,
        // Restored data is shown at once and refetched, whatever its last fetch gave.
        status: 'success',
        error: null,
        isInvalidated: true,
      },
    }))
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

/**
 * Restores the query cache from `storage` and writes it back on every change.
 * A cache that another `appVersion` wrote is discarded.
 */
export async function persistQueries(
  storage: Storage,
  appVersion: string
): Promise<Unsubscribe> {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'queries',
    throttleTime: WRITE_INTERVAL_MS,
    serialize: serializeRecentQueries,
  })
  const options = { queryClient, persister, buster: appVersion }
  // An unreadable cache is removed by the restore and refilled from the server.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(
    console.warn
  )
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && !query.meta?.isLocal,
    },
  })
}
