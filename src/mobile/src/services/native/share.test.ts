import { share } from './share'

jest.mock('react-native-share', () => ({ open: jest.fn() }))
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
}))

const { open } = jest.requireMock('react-native-share')

test('opens the share sheet with the file URI of the video', async () => {
  await share.shareVideo('cache/ad.mp4')

  expect(open).toHaveBeenCalledWith({
    url: 'file:///caches/cache/ad.mp4',
    type: 'video/mp4',
    failOnCancel: false,
  })
})
