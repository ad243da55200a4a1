import { NavigationContext } from '@react-navigation/native'
import { renderHook } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { useHardwareBack } from './useHardwareBack'

afterEach(() => jest.restoreAllMocks())

test.each([
  ['a focused screen handles', true],
  ['a covered screen ignores', false],
])('%s the back button', async (_name, isFocused) => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const addListener = jest.spyOn(BackHandler, 'addEventListener')
  const navigation = { isFocused: () => isFocused } as never
  await renderHook(() => useHardwareBack(true, () => {}), {
    wrapper: (props) => <NavigationContext value={navigation} {...props} />,
  })
  const [, listener] = addListener.mock.calls[0]

  const isHandled = listener()

  expect(isHandled).toBe(isFocused)
})
