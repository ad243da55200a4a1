import { share } from './share'

jest.mock('react-native-share', () => ({ open: jest.fn() }))
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
}))

const { open } = jest.requireMock('react-native-share')

test.each([
  [true, 'shared'],
  [false, 'cancelled'],
])('reports success %s as %s', async (success, expectedOutcome) => {
  open.mockResolvedValue({ success })

  expect(await share.shareVideo('cache/ad.mp4')).toBe(expectedOutcome)
})
