import { renderHook } from '@testing-library/react-native'
import { AccessibilityInfo, Platform } from 'react-native'
import { useAnnouncement } from './useAnnouncement'

const announceMock = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions
)

afterEach(() => {
  announceMock.mockClear()
  jest.restoreAllMocks()
})

test('announces a message on iOS', async () => {
  await renderHook(() => useAnnouncement('Saved'))

  expect(announceMock.mock.calls).toEqual([['Saved', { queue: true }]])
})

test('leaves a message to its live region on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')

  await renderHook(() => useAnnouncement('Saved'))

  expect(announceMock).not.toHaveBeenCalled()
})
