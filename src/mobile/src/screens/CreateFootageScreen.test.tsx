import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ScrollView } from 'react-native'
import { ApiError } from '@/api/ApiError'
import { DiskFullError } from '@/services/errors'
import {
  importVideo,
  openFootageStep,
  openImport,
  openOptionsStep,
  openProductStep,
} from '../../dev/testing/createFlow'
import { addProduct, addProject } from '../../dev/testing/factories'
import {
  enterText,
  pressControl,
  runAccessibilityAction,
} from '../../dev/testing/interactions'
import {
  blockUploads,
  failRequests,
  interceptRequests,
} from '../../dev/testing/interceptRequests'
import {
  createTestContext,
  relaunchApp,
  setOnline,
  type TestContext,
} from '../../dev/testing/renderApp'

// The in-memory API measures every clip as 5 s.
const UPLOADED_DURATION = '5 s of 5 s'

function listQueuedFiles({ services }: TestContext) {
  return services.controls
    .getFilePaths()
    .filter((path) => path.includes('/uploads/'))
}

async function reportRowLayout(index: number, y: number) {
  const rows = await screen.findAllByTestId('footage-row')
  await fireEvent(rows[index], 'layout', { nativeEvent: { layout: { y } } })
}

/** Chooses a clip for Morning Mug, then returns to step 1 and starts a new product. */
async function switchToNewProduct(context: TestContext) {
  await openOptionsStep(context)
  await pressControl('Back')
  await pressControl('Back')
  await pressControl('Choose another product')
  await pressControl('New product')
  await enterText('Name', 'Linen Apron')
}

test('a denied camera replaces Record with the settings banner', async () => {
  const context = createTestContext()
  context.services.controls.setPermission('camera', 'denied')

  await openFootageStep(context)
  await screen.findByRole('button', { name: 'Open settings' })

  expect(screen.queryByRole('button', { name: 'Record' })).toBeNull()
})

test('a video over the length limit shows why it cannot be imported', async () => {
  const context = createTestContext()
  context.services.controls.addLibraryVideo({ durationMs: 360_000 })
  await openFootageStep(context)

  await openImport()

  expect(
    await screen.findByRole('checkbox', { name: /Longer than 3 min/ })
  ).toBeDisabled()
})

test('a video that is in the draft cannot be imported again', async () => {
  const context = createTestContext()
  await openFootageStep(context)
  await importVideo(context)

  await pressControl('Import')

  expect(
    await screen.findByRole('checkbox', { name: 'apron.mp4, 0:10, Added' })
  ).toBeDisabled()
})

test('a clip imported offline is uploaded after a relaunch', async () => {
  const context = createTestContext()
  await openFootageStep(context)
  await setOnline(context, false)
  await importVideo(context)

  await relaunchApp(context)
  await setOnline(context, true)

  await waitFor(() =>
    expect(context.data.clips).toMatchObject([
      { product_name: 'Linen Apron', source: 'imported' },
    ])
  )
})

test('the local copy stays during the upload', async () => {
  const context = createTestContext()
  blockUploads(context)
  await openFootageStep(context)

  await importVideo(context)
  await screen.findByText('Uploading 0%')

  expect(listQueuedFiles(context)).toHaveLength(1)
})

test('the local copy is removed after the upload', async () => {
  const context = createTestContext()
  await openFootageStep(context)

  await importVideo(context)
  await screen.findByText(UPLOADED_DURATION)

  expect(listQueuedFiles(context)).toEqual([])
})

test('a lost response does not upload the clip again', async () => {
  const context = createTestContext()
  interceptRequests(context, 'POST /clips', async (config, send) => {
    await send(config)
    throw new ApiError(500, { code: 'server_error', message: '' })
  })
  await openFootageStep(context)

  await importVideo(context)
  await screen.findByText(UPLOADED_DURATION)

  expect(context.data.clips).toHaveLength(1)
})

test('a file that the server refuses blocks Next', async () => {
  const context = createTestContext()
  failRequests(context, 'POST /clips', { status: 400, code: 'not_video' })
  await openFootageStep(context)

  await importVideo(context)
  await screen.findByText("This file isn't a video we can play.")

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled()
})

test('an import that failed on a full disk can be retried', async () => {
  const context = createTestContext()
  jest
    .spyOn(context.services.photoLibrary, 'copyVideo')
    .mockRejectedValueOnce(new DiskFullError())
  await openFootageStep(context)
  await importVideo(context)

  await pressControl('Try again')

  expect(await screen.findByText(UPLOADED_DURATION)).toBeOnTheScreen()
})

test('a full clip library can be opened from the failed clip', async () => {
  const context = createTestContext()
  failRequests(context, 'POST /uploads', { status: 400, code: 'storage_full' })
  await openFootageStep(context)
  await importVideo(context)

  await pressControl('Open Clips')

  expect(
    await screen.findByRole('heading', { name: 'Clips' })
  ).toBeOnTheScreen()
})

test('removing an uploading clip cancels its upload', async () => {
  const context = createTestContext()
  blockUploads(context)
  await openFootageStep(context)
  await importVideo(context)
  await screen.findByText('Uploading 0%')

  await pressControl('Remove Clip 1')

  await waitFor(() => expect(context.data.uploads).toEqual([]))
})

test('a 401 during the upload keeps the local copy', async () => {
  const context = createTestContext()
  interceptRequests(context, 'PUT /uploads', (config, send) => {
    config.headers.delete('Authorization')
    return send(config)
  })
  await openFootageStep(context)

  await importVideo(context)
  await screen.findByLabelText('Email address')

  expect(listQueuedFiles(context)).toHaveLength(1)
})

test('a name typed during the upload reaches the server', async () => {
  const context = createTestContext()
  const unblockUploads = blockUploads(context)
  await openFootageStep(context)
  await importVideo(context)
  await pressControl('Preview Clip 1')

  await enterText('Clip name', 'The pocket')
  unblockUploads()

  await waitFor(() =>
    expect(context.data.clips).toMatchObject([{ label: 'The pocket' }])
  )
})

test("a product without clips is offered its last project's clips", async () => {
  const context = createTestContext()
  const product = addProduct(context.data, { name: 'Gift Set' })
  addProject(context.data, { product_id: product.id })
  await openProductStep(context)
  await pressControl(/^Gift Set/)

  await pressControl('Next')

  expect(
    await screen.findByRole('button', { name: 'Use this clip' })
  ).toBeOnTheScreen()
})

test('the list scrolls to a clip that is added below another', async () => {
  const context = createTestContext()
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo')
  await openOptionsStep(context)
  await pressControl('Back')
  await reportRowLayout(0, 150)

  await importVideo(context)
  await reportRowLayout(1, 304)

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 300, animated: true })
})

test('Undo restores a removed clip with its trim', async () => {
  await openOptionsStep(createTestContext())
  await pressControl('Back')
  await runAccessibilityAction('Start of Clip 1', 'increment')
  await pressControl('Remove Clip 1')

  await pressControl('Undo')

  expect(screen.getByText('4.5 s of 5 s')).toBeOnTheScreen()
})

test('Undo uploads a cancelled import again', async () => {
  const context = createTestContext()
  await openFootageStep(context)
  await setOnline(context, false)
  await importVideo(context)
  await pressControl('Remove Clip 1')

  await pressControl('Undo')
  await setOnline(context, true)

  expect(await screen.findByText(UPLOADED_DURATION)).toBeOnTheScreen()
})

test('adding a clip withdraws Undo', async () => {
  await openOptionsStep(createTestContext())
  await pressControl('Back')
  await pressControl('Remove Clip 1')

  await pressControl('Use this clip')

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull()
})

test("another product's clip replaces Next with a question", async () => {
  await switchToNewProduct(createTestContext())

  await pressControl('Next')
  await screen.findByText('You chose 1 clip for “Morning Mug”.')

  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull()
})

test.each([
  ['Keep', '1 of 20'],
  ['Remove', '0 of 20'],
])('"%s" after a switch of product leaves %s', async (choice, expected) => {
  await switchToNewProduct(createTestContext())
  await pressControl('Next')

  await pressControl(choice)
  await screen.findByRole('button', { name: 'Next' })

  expect(screen.getByText(expected)).toBeOnTheScreen()
})

test('a switch back to the first product asks nothing', async () => {
  await switchToNewProduct(createTestContext())

  await pressControl(/Morning Mug/)
  await pressControl('Next')
  await screen.findByText('1 of 20')

  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled()
})
