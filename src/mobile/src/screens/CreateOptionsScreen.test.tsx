import { screen, waitFor } from '@testing-library/react-native'
import { ApiError } from '@/api/ApiError'
import {
  importVideo,
  openFootageStep,
  openOptionsStep,
} from '../../dev/testing/createFlow'
import { addReadyAd } from '../../dev/testing/factories'
import { enterText, pressControl } from '../../dev/testing/interactions'
import {
  blockUploads,
  interceptRequests,
} from '../../dev/testing/interceptRequests'
import {
  createTestContext,
  relaunchApp,
  renderScreen,
  setOnline,
  type TestContext,
} from '../../dev/testing/renderApp'

const CREATE_LABEL = 'Create 3 ads, 36 credits'
const UNPROCESSED_WIDE_CLIP = {
  ingest_state: 'pending',
  width: 1920,
  height: 1080,
} as const

async function createAds() {
  await pressControl(CREATE_LABEL)
  await screen.findByLabelText('Ad 1')
}

async function pressCreateDuringUpload(context: TestContext) {
  const unblockUploads = blockUploads(context)
  await openFootageStep(context)
  await importVideo(context)
  await pressControl('Next')
  await pressControl(CREATE_LABEL)
  await screen.findByText(/are charged, after the upload/)
  return unblockUploads
}

async function openOptionsStepWithLongTalkingClip() {
  await openOptionsStep(createTestContext(), { duration_ms: 20_000 })
  await pressControl('Back')
  await pressControl('Keep original sound', 'switch')
  await pressControl("I'm talking in this clip", 'switch')
  await pressControl('Next')
}

test('a returning seller starts three 15 s ads in six presses', async () => {
  const context = createTestContext()
  await openOptionsStep(context)

  await createAds()

  expect(context.data.projects).toMatchObject([
    { variant_count: 3, target_length_sec: 15, credits_charged: 36 },
  ])
})

test("Create sends each clip's switches", async () => {
  const context = createTestContext()
  await openOptionsStep(context, { is_product_cropped: true })
  await pressControl('Back')
  await pressControl('Follow the product', 'switch')
  await pressControl('Keep original sound', 'switch')
  await pressControl("I'm talking in this clip", 'switch')
  await pressControl('Next')

  await createAds()

  expect(context.data.projects[0].clips).toMatchObject([
    { follow_product: true, keep_original_sound: true, is_talking: true },
  ])
})

test('a changed price reaches the server before Create does', async () => {
  const context = createTestContext()
  let priceAtCreate
  interceptRequests(context, 'POST /projects', (config, send) => {
    priceAtCreate = context.data.products[0].price_text
    return send(config)
  })
  await openOptionsStep(context)

  await enterText('Price', '$19')
  await createAds()

  expect(priceAtCreate).toBe('$19')
})

test('a low balance offers the largest batch that it covers', async () => {
  const context = createTestContext()
  context.data.account.credit_balance = 30
  await openOptionsStep(context)

  await pressControl('Switch to 2 ads of 15 s')

  expect(
    screen.getByRole('button', { name: 'Create 2 ads, 24 credits' })
  ).toBeOnTheScreen()
})

test('the voices show offline on the first visit', async () => {
  const context = createTestContext()
  await openFootageStep(context)
  await setOnline(context, false)
  await importVideo(context)

  await pressControl('Next')

  expect(await screen.findByText('Clara')).toBeOnTheScreen()
})

test('a refused Create says that nothing was charged', async () => {
  const context = createTestContext()
  await openOptionsStep(context)
  context.data.account.credit_balance = 0

  await pressControl(CREATE_LABEL)

  expect(await screen.findByText(/nothing was charged/)).toBeOnTheScreen()
})

test('an early Create charges nothing during the upload', async () => {
  const context = createTestContext()

  await pressCreateDuringUpload(context)

  expect(context.data.account.credit_balance).toBe(60)
})

test('an early Create charges when the upload has ended', async () => {
  const context = createTestContext()
  const unblockUploads = await pressCreateDuringUpload(context)

  unblockUploads()

  await waitFor(() => expect(context.data.account.credit_balance).toBe(24))
})

test('a cancelled early Create is never sent', async () => {
  const context = createTestContext()
  const unblockUploads = await pressCreateDuringUpload(context)

  await pressControl('Cancel')
  unblockUploads()
  await screen.findByText(/Only 5 s of footage/)

  expect(screen.getByRole('button', { name: CREATE_LABEL })).toBeEnabled()
  expect(context.data.projects).toEqual([])
})

test('an early Create stops for a crop warning that was not shown yet', async () => {
  const context = createTestContext()
  await openOptionsStep(context, UNPROCESSED_WIDE_CLIP)
  await pressControl(CREATE_LABEL)
  await screen.findByText(/^Checking that your product fits/)

  context.data.clips[0].ingest_state = 'ready'
  context.data.clips[0].is_product_cropped = true

  expect(await screen.findByText(/your product in 1 clip/)).toBeOnTheScreen()
  expect(context.data.projects).toEqual([])
})

test('an early Create is sent when the product fits the crop', async () => {
  const context = createTestContext()
  await openOptionsStep(context, UNPROCESSED_WIDE_CLIP)
  await pressControl(CREATE_LABEL)
  await screen.findByText(/^Checking that your product fits/)

  context.data.clips[0].ingest_state = 'ready'

  expect(await screen.findByLabelText('Ad 1')).toBeOnTheScreen()
})

test.each([
  ['Create as shown, 36 credits', false],
  ['Follow it and create, 36 credits', true],
])('"%s" sends follow_product %p', async (choice, expected) => {
  const context = createTestContext()
  await openOptionsStep(context, { is_product_cropped: true })
  await pressControl(CREATE_LABEL)

  await pressControl(choice)
  await screen.findByLabelText('Ad 1')

  expect(context.data.projects[0].clips[0].follow_product).toBe(expected)
})

test('the crop warning offers to follow the product', async () => {
  const context = createTestContext()
  await openOptionsStep(context, { is_product_cropped: true })

  await pressControl('Follow the product')
  await createAds()

  expect(context.data.projects[0].clips[0].follow_product).toBe(true)
})

test('an unanswered Create is repeated with its key after a relaunch', async () => {
  const context = createTestContext()
  const keys: string[] = []
  interceptRequests(context, 'POST /projects', async ({ headers }) => {
    keys.push(headers['Idempotency-Key'])
    throw new ApiError(500, { code: 'server_error', message: '' })
  })
  await openOptionsStep(context)
  await pressControl(CREATE_LABEL)
  await waitFor(() => expect(keys[0]).toHaveLength(36))

  await relaunchApp(context)
  const [firstKey] = keys.splice(0)

  await waitFor(() => expect(keys[0]).toBe(firstKey))
})

test('too much talking blocks Create', async () => {
  await openOptionsStepWithLongTalkingClip()

  expect(screen.getByRole('button', { name: CREATE_LABEL })).toBeDisabled()
})

test('the talking warning offers a length that enables Create', async () => {
  await openOptionsStepWithLongTalkingClip()

  await pressControl('Use 30 s')

  expect(screen.getByRole('button', { name: /^Create 3 ads/ })).toBeEnabled()
})

test('names the fields that are not in English', async () => {
  await openOptionsStep(
    createTestContext(),
    {},
    { non_english_fields: ['description', 'key_points'] }
  )

  expect(
    await screen.findByText(/Check your description, key points/)
  ).toBeOnTheScreen()
})

test('warns that a long ad without details is mostly silent', async () => {
  await openOptionsStep(
    createTestContext(),
    {},
    { description: '', key_points: [] }
  )

  await pressControl('45 s', 'radio')

  expect(screen.getByText(/a 45 s ad is mostly silent/)).toBeOnTheScreen()
})

test('a relaunch returns to step 3 with the same choices', async () => {
  const context = createTestContext()
  await openOptionsStep(context)
  await pressControl('45 s', 'radio')

  await relaunchApp(context)
  await pressControl(/Continue your draft/)

  expect(await screen.findByRole('radio', { name: '45 s' })).toBeChecked()
})

test('"Make more like these" repeats the trims and options', async () => {
  const context = createTestContext()
  const { project_id: projectId } = addReadyAd(context.data)
  context.data.projects[0].subtitle_style = 'clean'
  context.data.projects[0].clips[0].in_ms = 1200
  await renderScreen(context, 'Project', { projectId })

  await pressControl('Make more like these')
  await pressControl('Create 1 ad, 12 credits')
  await waitFor(() => expect(context.data.projects).toHaveLength(2))

  expect(context.data.projects[0]).toMatchObject({
    subtitle_style: 'clean',
    clips: [{ in_ms: 1200, out_ms: 5000 }],
  })
})

test('"Make more like these" says that the clips were deleted', async () => {
  const context = createTestContext()
  const { project_id: projectId } = addReadyAd(context.data)
  context.data.projects[0].clips = []
  await renderScreen(context, 'Project', { projectId })

  await pressControl('Make more like these')

  expect(await screen.findByText(/clips were deleted/)).toBeOnTheScreen()
})

test('a name that is cleared in step 3 shows as not saved in step 1', async () => {
  await openOptionsStep(createTestContext())
  await enterText('Product name', '')

  await pressControl('Back')
  await pressControl('Back')

  expect(await screen.findByText('Not saved')).toBeOnTheScreen()
})

test('"Finish later" reopens the draft at step 3', async () => {
  await openOptionsStep(createTestContext())

  await pressControl('Finish later')
  await pressControl(/Continue your draft/)

  expect(await screen.findByText('Make it yours')).toBeOnTheScreen()
})
