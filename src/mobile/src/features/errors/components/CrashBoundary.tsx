import { onlineManager } from '@tanstack/react-query'
import type { PropsWithChildren } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { queryClient } from '@/api/queryClient'
import { CrashScreen } from './CrashScreen'

/**
 * A cached response that caused the error would throw again before its refetch.
 * Offline, the cache is kept, because no screen could open without it.
 */
function removeCachedResponses(): void {
  if (onlineManager.isOnline()) {
    queryClient.removeQueries()
  }
}

/** Catches a render error of `children`, which would close a release build. */
export function CrashBoundary({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onReset={removeCachedResponses}
    >
      {children}
    </ErrorBoundary>
  )
}
