import { useState } from 'react'
import { invalidateUrls } from './queryClient'

const MIN_REFRESH_INTERVAL_MS = 30_000

let lastRefreshTimeMs = 0

export function removeSignature(url: string): string {
  return url.split('?')[0]
}

/** Refetches the visible records, whose responses carry newly signed URLs. */
export function refreshSignedUrls(): void {
  if (Date.now() - lastRefreshTimeMs > MIN_REFRESH_INTERVAL_MS) {
    lastRefreshTimeMs = Date.now()
    void invalidateUrls('/')
  }
}

/**
 * Keeps the first signature of `signedUrl`, so that polling never restarts a
 * player. After `reportFailure`, it switches to the next signature.
 */
export function useStableUrl(signedUrl: string): {
  url: string
  hasFailed: boolean
  reportFailure: () => void
  clearFailure: () => void
} {
  const [state, setState] = useState({ url: signedUrl, hasFailed: false })
  const isOtherFile = removeSignature(signedUrl) !== removeSignature(state.url)
  if (isOtherFile || (state.hasFailed && signedUrl !== state.url)) {
    setState({ url: signedUrl, hasFailed: false })
  }
  return {
    ...state,
    reportFailure: () => {
      setState({ url: state.url, hasFailed: true })
      refreshSignedUrls()
    },
    clearFailure: () => setState({ url: signedUrl, hasFailed: false }),
  }
}
