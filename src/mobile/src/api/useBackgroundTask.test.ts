import { renderHook } from '@testing-library/react-native'
import { ApiError } from './ApiError'
import { useBackgroundTask } from './useBackgroundTask'

beforeEach(() => jest.useFakeTimers({ now: 0 }))
afterEach(() => jest.useRealTimers())

async function renderFailingTask(status: number) {
  const attemptTimesMs: number[] = []
  const onFailure = jest.fn()
  const { unmount } = await renderHook(() =>
    useBackgroundTask({
      item: 'item',
      getKey: (item) => item,
      processItem: async () => {
        attemptTimesMs.push(Date.now())
        throw new ApiError(status, { code: 'refused', message: '' })
      },
      onFailure,
      delayMs: 100,
    })
  )
  return { attemptTimesMs, onFailure, unmount }
}

test('doubles the retry delay up to 30 s', async () => {
  const { attemptTimesMs } = await renderFailingTask(500)

  await jest.advanceTimersByTimeAsync(70_000)

  expect(attemptTimesMs).toEqual([
    100, 1100, 3100, 7100, 15_100, 31_100, 61_100,
  ])
})

test('reports a refusal with its error code', async () => {
  const { onFailure } = await renderFailingTask(400)

  await jest.advanceTimersByTimeAsync(100)

  expect(onFailure).toHaveBeenCalledWith('item', 'refused')
})

test.each([401, 429])('keeps the item queued after a %i', async (status) => {
  const { onFailure } = await renderFailingTask(status)

  await jest.advanceTimersByTimeAsync(100)

  expect(onFailure).not.toHaveBeenCalled()
})

test('stops retrying when it is unmounted', async () => {
  const { attemptTimesMs, unmount } = await renderFailingTask(500)
  await jest.advanceTimersByTimeAsync(100)

  await unmount()
  await jest.advanceTimersByTimeAsync(5000)

  expect(attemptTimesMs).toEqual([100])
})
