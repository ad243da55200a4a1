import { QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import type { PropsWithChildren } from 'react'
import { ApiError } from './ApiError'
import { queryClient } from './queryClient'
import { useChargingMutation } from './useChargingMutation'

function QueryProvider({ children }: PropsWithChildren) {
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  )
}

/** Runs the mutation twice and returns the idempotency keys of both requests. */
async function sendTwoCharges(sendCharge: jest.Mock) {
  const { result } = await renderHook(
    () => useChargingMutation(sendCharge, jest.fn()),
    { wrapper: QueryProvider }
  )
  for (let attemptIndex = 0; attemptIndex < 2; attemptIndex++) {
    const onSettled = jest.fn()
    await act(() => result.current.mutate(undefined, { onSettled }))
    await waitFor(() => expect(onSettled).toHaveBeenCalled())
  }
  return sendCharge.mock.calls.map(
    ([{ headers }]) => headers['Idempotency-Key']
  )
}

test('a charge after a success has a new key', async () => {
  const sendCharge = jest.fn().mockResolvedValue(null)

  const [firstKey, secondKey] = await sendTwoCharges(sendCharge)

  expect(secondKey).not.toBe(firstKey)
})

test('a repeat after a rate limit keeps its key', async () => {
  const error = new ApiError(429, { code: 'rate_limited', message: '' })
  const sendCharge = jest.fn().mockRejectedValue(error)

  const [firstKey, secondKey] = await sendTwoCharges(sendCharge)

  expect(secondKey).toBe(firstKey)
})
