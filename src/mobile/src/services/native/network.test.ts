import { createNetwork } from './network'

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}))

const { addEventListener } = jest.requireMock('@react-native-community/netinfo')

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as online: %s', (isConnected, isOnline) => {
  const listener = jest.fn()
  createNetwork().subscribe(listener)
  const [emitState] = addEventListener.mock.lastCall

  emitState({ isConnected })

  expect(listener).toHaveBeenCalledWith(isOnline)
})
