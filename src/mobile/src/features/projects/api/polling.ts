import type { QueryState } from '@tanstack/react-query'
import { hasErrorCode } from '@/api/ApiError'

const POLL_INTERVAL_MS = 1500

/** Returns the `refetchInterval` of a query that polls while its record has a running job. */
export function getPollInterval<Data>(
  { data, error }: QueryState<Data>,
  hasRunningJob: (data: Data) => boolean
): number | false {
  return data && hasRunningJob(data) && !hasErrorCode(error, 'not_found')
    ? POLL_INTERVAL_MS
    : false
}
