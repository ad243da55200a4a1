import { appleAuth } from './appleAuth'

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
  },
}))

const { performRequest } = jest.requireMock(
  '@invertase/react-native-apple-authentication'
).appleAuth

test('a cancelled sheet is no error', async () => {
  performRequest.mockRejectedValue({ code: '1001' })

  expect(await appleAuth.signIn()).toBeNull()
})

test('a response without an identity token is an error', async () => {
  performRequest.mockResolvedValue({
    identityToken: null,
    nonce: 'nonce',
    authorizationCode: 'code',
  })

  await expect(appleAuth.signIn()).rejects.toThrow('no identityToken')
})
