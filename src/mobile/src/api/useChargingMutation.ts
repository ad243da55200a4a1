import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import type { AxiosRequestConfig } from 'axios'
import { useState } from 'react'
import { v4 as createUuid } from 'uuid'
import { isRetryableError } from './ApiError'
import { invalidateUrls, shouldRetryRequest } from './queryClient'
import { buildIdempotentOptions } from './sendRequest'

/**
 * Runs a request that charges credits. Its idempotency key changes only after
 * a success or a refusal, so a repeat after a lost response cannot charge again.
 */
export function useChargingMutation<Result>(
  sendCharge: (options: AxiosRequestConfig) => Promise<Result>,
  onSuccess: (result: Result) => unknown
): UseMutationResult<Result, Error, void> {
  const [idempotencyKey, setIdempotencyKey] = useState(() => createUuid())
  return useMutation<Result>({
    mutationFn: () => sendCharge(buildIdempotentOptions(idempotencyKey)),
    retry: shouldRetryRequest,
    onSuccess,
    onSettled: (_result, error) => {
      if (!isRetryableError(error)) {
        setIdempotencyKey(createUuid())
      }
      void invalidateUrls('/account')
    },
  })
}
