import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { createScreenLock } from './screenLock'

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}))

test('only the last of two holders lets the screen lock', () => {
  const screenLock = createScreenLock()
  const releaseFunctions = [screenLock.preventLock(), screenLock.preventLock()]

  const callCounts = releaseFunctions.map((release) => {
    release()
    return jest.mocked(deactivateKeepAwake).mock.calls.length
  })

  expect(callCounts).toEqual([0, 1])
})
