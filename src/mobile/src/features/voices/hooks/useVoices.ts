import { getListVoicesQueryKey, useListVoices } from '@/api/generated/endpoints'
import type { PaginatedVoiceList, Voice } from '@/api/generated/model'
import { invalidateUrls, queryClient } from '@/api/queryClient'

const LIST_PARAMS = { page_size: 100 }
const POLL_INTERVAL_MS = 1000

/** The studio voices and the user's clones. Polls while a clone is processing. */
export function useVoices() {
  return useListVoices(LIST_PARAMS, {
    query: {
      select: (page) => page.results,
      refetchInterval: ({ state }) =>
        state.data?.results.some((voice) => voice.status === 'processing')
          ? POLL_INTERVAL_MS
          : false,
    },
  })
}

/** The voices that an ad can use, or undefined until they have loaded. */
export function useReadyVoices(): Voice[] | undefined {
  return useVoices().data?.filter((voice) => voice.status === 'ready')
}

/** Shows a change at once, then refetches everything that mentions voices. */
export function updateCachedVoices(update: (voices: Voice[]) => Voice[]): void {
  queryClient.setQueryData<PaginatedVoiceList>(
    getListVoicesQueryKey(LIST_PARAMS),
    (page) => page && { ...page, results: update(page.results) }
  )
  void invalidateUrls('/voices', '/account', '/ads')
}
