import { configureHttpClient } from '@/api/httpClient'
import { setCredentials } from '@/api/sendRequest'
import { createTestContext } from '../../../dev/testing/renderApp'
import { uploadFile } from './uploadFile'

const SIZE_BYTES = 2_500_000

async function arrangeUpload(serverOffsetBytes?: number) {
  const { services, data, adapter } = createTestContext()
  const { files } = services
  configureHttpClient({ baseUrl: '/api/v1', adapter })
  setCredentials({
    token: String(await services.tokenStorage.getToken()),
    onUnauthorized: jest.fn(),
  })
  if (serverOffsetBytes !== undefined) {
    data.uploads.push({
      id: 'earlier',
      kind: 'clip',
      size_bytes: SIZE_BYTES,
      offset_bytes: serverOffsetBytes,
      is_complete: false,
    })
  }
  const readChunk = jest.spyOn(files, 'readChunk')
  const file = services.controls.addFile('clip.mp4', SIZE_BYTES)
  return {
    data,
    options: { ...file, files, kind: 'clip' as const },
    getReadRanges: () => readChunk.mock.calls.map((call) => call.slice(1)),
  }
}

test('reads the file in chunks of at most 1 MiB', async () => {
  const { options, getReadRanges } = await arrangeUpload()

  await uploadFile(options)

  expect(getReadRanges()).toEqual([
    [0, 1_048_576],
    [1_048_576, 1_048_576],
    [2_097_152, 402_848],
  ])
})

test("resumes at the server's offset", async () => {
  const { options, getReadRanges } = await arrangeUpload(2_000_000)

  await uploadFile({ ...options, uploadId: 'earlier' })

  expect(getReadRanges()).toEqual([[2_000_000, 500_000]])
})

test('starts a new upload when the earlier one has expired', async () => {
  const { options, data } = await arrangeUpload()

  const id = await uploadFile({ ...options, uploadId: 'expired' })

  expect(data.uploads).toMatchObject([
    { id, offset_bytes: 2_500_000, is_complete: true },
  ])
})

test("continues at the server's offset after a mismatch", async () => {
  const { options, data, getReadRanges } = await arrangeUpload(0)
  const onProgress = jest.fn().mockImplementationOnce(() => {
    data.uploads[0].offset_bytes = 2_000_000
  })

  await uploadFile({ ...options, uploadId: 'earlier', onProgress })

  expect(getReadRanges()).toEqual([
    [0, 1_048_576],
    [2_000_000, 500_000],
  ])
})
