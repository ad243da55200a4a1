import { tokenStorage } from './tokenStorage'

jest.mock('react-native-keychain', () => ({ getGenericPassword: jest.fn() }))

const { getGenericPassword } = jest.requireMock('react-native-keychain')

test.each([
  [false, null],
  [{ username: 'session', password: 'token-1' }, 'token-1'],
])('reads the keychain result %j as %j', async (credentials, expectedToken) => {
  getGenericPassword.mockResolvedValue(credentials)

  expect(await tokenStorage.getToken()).toBe(expectedToken)
})

test('an unreadable Keystore entry counts as no token', async () => {
  getGenericPassword.mockRejectedValue(new Error('Decryption failed'))

  expect(await tokenStorage.getToken()).toBeNull()
})
