export type Unsubscribe = () => void

export interface TransferOptions {
  /** Aborting rejects the transfer with `TransferCancelledError`. */
  signal?: AbortSignal
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void
}
