import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { createScreenLock } from './screenLock'

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}))

beforeEach(() => jest.clearAllMocks())

test('the screen stays awake while a holder remains', () => {
  const screenLock = createScreenLock()
  const releaseFirstHolder = screenLock.preventLock()
  screenLock.preventLock()

  releaseFirstHolder()

  expect(deactivateKeepAwake).not.toHaveBeenCalled()
})

test('releasing the last holder lets the screen lock', () => {
  const screenLock = createScreenLock()
  const releaseFirstHolder = screenLock.preventLock()
  const releaseLastHolder = screenLock.preventLock()
  releaseFirstHolder()

  releaseLastHolder()

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1)
})
