import { act, renderHook } from '@testing-library/react-native'
import { useStableUrl } from './signedUrls'

function renderStableUrl() {
  return renderHook(useStableUrl, { initialProps: '/ad-1.mp4?signature=a' })
}

test('a new signature of the same file keeps the URL', async () => {
  const { result, rerender } = await renderStableUrl()

  await rerender('/ad-1.mp4?signature=b')

  expect(result.current.url).toBe('/ad-1.mp4?signature=a')
})

test('another file replaces the URL', async () => {
  const { result, rerender } = await renderStableUrl()

  await rerender('/ad-2.mp4?signature=b')

  expect(result.current.url).toBe('/ad-2.mp4?signature=b')
})

test('after a failure, the next signature replaces the URL', async () => {
  const { result, rerender } = await renderStableUrl()
  await act(() => result.current.reportFailure())

  await rerender('/ad-1.mp4?signature=b')

  expect(result.current).toMatchObject({
    url: '/ad-1.mp4?signature=b',
    hasFailed: false,
  })
})
