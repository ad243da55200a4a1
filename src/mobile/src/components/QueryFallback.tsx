import type { ReactNode } from 'react'
import { useIsOnline } from '@/api/connectivity'
import { ErrorState } from './ErrorState'
import { LoadingLabel } from './LoadingLabel'

type QueryFallbackProps = {
  query: { error: unknown; refetch: () => unknown }
  skeleton: ReactNode
}

/** Stands in for a query that has no data: loading, failed or offline. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const isOnline = useIsOnline()
  if (query.error || !isOnline) {
    return <ErrorState error={query.error} onRetry={query.refetch} />
  }
  return (
    <>
      {skeleton}
      <LoadingLabel />
    </>
  )
}
