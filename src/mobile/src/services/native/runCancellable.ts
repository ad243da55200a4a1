import { TransferCancelledError } from '../errors'

/** Runs `start`, and rejects as soon as `signal` aborts, even if `start` never settles. */
export function runCancellable<Result>(
  signal: AbortSignal | undefined,
  start: () => Promise<Result>
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = () => reject(new TransferCancelledError())
    if (signal?.aborted) {
      cancel()
      return
    }
    signal?.addEventListener('abort', cancel)
    void start()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', cancel))
  })
}
