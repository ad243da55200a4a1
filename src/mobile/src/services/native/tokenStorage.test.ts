import { tokenStorage } from './tokenStorage'

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}))

const { getGenericPassword, setGenericPassword } = jest.requireMock(
  'react-native-keychain'
)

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

test("unrevoked tokens do not replace the session's keychain item", async () => {
  await tokenStorage.setUnrevokedTokens(['token-1'])

  expect(setGenericPassword).toHaveBeenCalledWith(
    'session',
    '["token-1"]',
    expect.objectContaining({ service: 'com.hookline.app.revocation' })
  )
})
