import { Platform } from 'react-native'
import { createFakeStorage } from '../../../dev/services/fakeStorage'
import { createPermissions } from './permissions'

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
)

const { checkMultiple, requestMultiple } = jest.requireMock(
  'react-native-permissions'
)

function createAndroidPermissions(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
  return createPermissions(createFakeStorage())
}

afterEach(() => jest.restoreAllMocks())

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
  ['limited', 'limited'],
  ['granted', 'granted'],
])('maps the iOS status %s to %s', async (systemStatus, expectedStatus) => {
  checkMultiple.mockResolvedValue({
    'ios.permission.PHOTO_LIBRARY': systemStatus,
  })

  const status =
    await createPermissions(createFakeStorage()).check('photoLibrary')

  expect(status).toBe(expectedStatus)
})

test('remembers a refusal, which Android does not report', async () => {
  const permissions = createAndroidPermissions(34)
  requestMultiple.mockResolvedValue({ 'android.permission.CAMERA': 'blocked' })
  checkMultiple.mockResolvedValue({ 'android.permission.CAMERA': 'denied' })

  await permissions.request('camera')

  expect(await permissions.check('camera')).toBe('denied')
})

test('a grant in the system settings overrides a refusal', async () => {
  const permissions = createAndroidPermissions(34)
  requestMultiple.mockResolvedValue({ 'android.permission.CAMERA': 'blocked' })
  await permissions.request('camera')

  checkMultiple.mockResolvedValue({ 'android.permission.CAMERA': 'granted' })

  expect(await permissions.check('camera')).toBe('granted')
})

test('a selection of videos on Android 14 is limited access', async () => {
  checkMultiple.mockResolvedValue({
    'android.permission.READ_MEDIA_VIDEO': 'denied',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED': 'granted',
  })

  const status = await createAndroidPermissions(34).check('photoLibrary')

  expect(status).toBe('limited')
})

test.each([
  [28, ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']],
  [32, ['READ_EXTERNAL_STORAGE']],
  [33, ['READ_MEDIA_VIDEO', 'READ_MEDIA_IMAGES']],
  [
    34,
    [
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ],
  ],
])('at API level %d, the library needs %j', async (apiLevel, expectedNames) => {
  requestMultiple.mockResolvedValue({})

  await createAndroidPermissions(apiLevel).request('photoLibrary')

  expect(requestMultiple).toHaveBeenLastCalledWith(
    expectedNames.map((name) => `android.permission.${name}`)
  )
})
