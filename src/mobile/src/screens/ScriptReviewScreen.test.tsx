import { screen, waitFor } from '@testing-library/react-native'
import { ApiError } from '@/api/ApiError'
import type { Ad } from '@/api/generated/model'
import { finishRender } from '../../dev/api/adProgress'
import { addProject, addReadyAd } from '../../dev/testing/factories'
import { enterText, pressControl } from '../../dev/testing/interactions'
import { interceptRequests } from '../../dev/testing/interceptRequests'
import {
  createTestContext,
  renderScreen,
  setOnline,
  type TestContext,
} from '../../dev/testing/renderApp'

const ORIGINAL_TEXT = 'Dishwasher safe.'

async function openReview(
  context: TestContext,
  ad = addReadyAd(context.data)
): Promise<Ad> {
  await renderScreen(context, 'ScriptReview', { adId: ad.id })
  return ad
}

async function typeLine(currentText: string, newText: string) {
  await pressControl(new RegExp(`^(?!Play|Pause).*${currentText}`))
  await enterText('Words to say', newText)
}

async function revoiceLine(currentText: string, newText: string) {
  await typeLine(currentText, newText)
  await pressControl('Re-voice, 1 credit')
}

test('a line shows its start time and the source of its claim', async () => {
  await openReview(createTestContext())

  const line = await screen.findByRole('button', { name: /^0:05/ })

  expect(line).toHaveTextContent('0:05Dishwasher safe.From your key points')
})

test('Approve saves the approval', async () => {
  const ad = await openReview(createTestContext())

  await pressControl('Approve')

  await waitFor(() => expect(ad.script_approved).toBe(true))
})

test("approving a project's only script opens Finish", async () => {
  await openReview(createTestContext())

  await pressControl('Approve')

  expect(await screen.findByText('Ready to post')).toBeOnTheScreen()
})

test('Approve is disabled while the edits cannot be rendered', async () => {
  const context = createTestContext()
  const ad = addReadyAd(context.data, { is_render_outdated: true })
  ad.segments[1].clip_id = 'deleted'

  await openReview(context, ad)

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled()
})

describe('in a project of three ads', () => {
  function addReadyAds({ data }: TestContext): Ad[] {
    addProject(data, { variant_count: 3 })
    data.ads.forEach(finishRender)
    return data.ads
  }

  test('approval opens the next unapproved script', async () => {
    const context = createTestContext()
    const ads = addReadyAds(context)
    ads[1].script_approved = true
    await openReview(context, ads[0])

    await pressControl('Approve and next')

    expect(await screen.findByText('Ad 3 script')).toBeOnTheScreen()
  })

  test('the last approval opens the project', async () => {
    const context = createTestContext()
    const ads = addReadyAds(context)
    ads[0].script_approved = true
    ads[1].script_approved = true
    await openReview(context, ads[2])
    await screen.findByText('Ad 3 script')

    await pressControl('Approve')

    await waitFor(() => expect(screen.getAllByText('Approved')).toHaveLength(3))
  })

  test('a review that Finish opened returns to Finish', async () => {
    const context = createTestContext()
    const ads = addReadyAds(context)
    await renderScreen(context, 'Finish', { adId: ads[0].id })
    await pressControl('Review script')
    await screen.findByText('Ad 1 script')

    await pressControl('Approve')

    expect(await screen.findByText('Ready to post')).toBeOnTheScreen()
  })
})

test('a playing take can be paused', async () => {
  await openReview(createTestContext())
  await pressControl(`Play: ${ORIGINAL_TEXT}`)
  await screen.findByTestId('take-player')

  await pressControl(`Pause: ${ORIGINAL_TEXT}`)

  expect(screen.getByTestId('take-player')).toHaveProp('isPaused', true)
})

test('a paused take resumes in the same player', async () => {
  await openReview(createTestContext())
  await pressControl(`Play: ${ORIGINAL_TEXT}`)
  const player = await screen.findByTestId('take-player')
  await pressControl(`Pause: ${ORIGINAL_TEXT}`)

  await pressControl(`Play: ${ORIGINAL_TEXT}`)

  expect(player).toBeOnTheScreen()
  expect(player).toHaveProp('isPaused', false)
})

test('a longer take grows its segment', async () => {
  const ad = await openReview(createTestContext())

  await revoiceLine(
    ORIGINAL_TEXT,
    'It goes in the dishwasher with all of your plates.'
  )

  await waitFor(() => expect(ad.segments[2].out_ms).toBe(4000))
})

test("a re-voiced hook also replaces the hook's on-screen text", async () => {
  const ad = await openReview(createTestContext())

  await revoiceLine('Hook', 'Coffee first.')

  await waitFor(() => expect(ad.segments[0].overlay_text).toBe('Coffee first.'))
})

test.each([
  ['its first shot', 2],
  ['a later shot', 4],
])('a line shows the on-screen text of %s', async (_name, segmentIndex) => {
  const context = createTestContext()
  const ad = addReadyAd(context.data)
  ad.segments[segmentIndex].overlay_text = 'Now $24'

  await openReview(context, ad)

  expect(await screen.findByText('On screen: Now $24')).toBeOnTheScreen()
})

test('no length warning shows while a long line is being re-voiced', async () => {
  const context = createTestContext()
  interceptRequests(context, 'GET /jobs', () => new Promise(() => {}))
  await openReview(context)

  await revoiceLine(ORIGINAL_TEXT, 'It goes in the dishwasher. '.repeat(10))
  await screen.findByRole('button', { name: 'Re-voicing…' })

  expect(screen.queryByText('Fit length')).toBeNull()
})

test('a change of spacing alone cannot be re-voiced', async () => {
  await openReview(createTestContext())

  await typeLine(ORIGINAL_TEXT, ' Dishwasher\n safe.\u200b ')

  expect(screen.getByRole('button', { name: /^Re-voice/ })).toBeDisabled()
})

test.each(['☕!', '你好'])(
  '“%s” shows an error beside its field',
  async (text) => {
    await openReview(createTestContext())

    await typeLine(ORIGINAL_TEXT, text)

    expect(screen.getByRole('alert')).toHaveTextContent(/reads English letters/)
  }
)

test('of two quick edits the later wins, although its take arrives first', async () => {
  const context = createTestContext()
  let releaseFirstJob: (() => void) | undefined
  interceptRequests(context, 'GET /jobs', async (config, send) => {
    if (!releaseFirstJob) {
      await new Promise<void>((resolve) => (releaseFirstJob = resolve))
    }
    return send(config)
  })
  const ad = await openReview(context)
  await revoiceLine(ORIGINAL_TEXT, 'Easy to wash.')
  await waitFor(() => expect(releaseFirstJob).toBeDefined())

  await revoiceLine('Easy to wash.', 'Easy to love.')
  await screen.findByRole('button', { name: 'Pause: Easy to love.' })
  releaseFirstJob?.()
  await screen.findByRole('button', { name: 'Approve', disabled: false })

  expect(screen.getByText('Easy to love.')).toBeOnTheScreen()
  expect(ad.voice_lines[2].take?.text).toBe('Easy to love.')
})

test('a rate limit on a poll does not revert the re-voice', async () => {
  const context = createTestContext()
  const handlePoll = jest
    .fn((config, send) => send(config))
    .mockRejectedValueOnce(
      new ApiError(429, { code: 'rate_limited', message: '' })
    )
  interceptRequests(context, 'GET /jobs', handlePoll)
  await openReview(context)

  await revoiceLine(ORIGINAL_TEXT, 'Easy to wash.')

  expect(
    await screen.findByRole('button', { name: 'Pause: Easy to wash.' })
  ).toBeOnTheScreen()
})

test('a failed re-voice restores the earlier take', async () => {
  const context = createTestContext()
  interceptRequests(context, 'GET /jobs', async (config, send) => ({
    ...(await send(config)),
    data: { state: 'failed', error_code: 'speech_failed', takes: [] },
  }))
  await openReview(context)

  await revoiceLine(ORIGINAL_TEXT, 'Easy to wash.')
  await screen.findByText("We couldn't voice that line")
  await pressControl('Close')

  expect(
    await screen.findByRole('button', { name: `Play: ${ORIGINAL_TEXT}` })
  ).toBeOnTheScreen()
})

test('Approve renders a re-voiced script at no further charge', async () => {
  const context = createTestContext()
  const ad = await openReview(context)
  await revoiceLine(ORIGINAL_TEXT, 'Easy to wash.')

  await pressControl('Approve')

  await waitFor(() => expect(ad.render_version).toBe(2))
  expect(context.data.account.credit_balance).toBe(47)
})

test('words saved offline reach the server unvoiced and uncharged', async () => {
  const context = createTestContext()
  const ad = await openReview(context)
  await typeLine(ORIGINAL_TEXT, 'Easy to wash.')
  await setOnline(context, false)

  await pressControl('Save for later')
  await setOnline(context, true)

  await waitFor(() =>
    expect(ad.voice_lines[2]).toMatchObject({
      text: 'Easy to wash.',
      state: 'unvoiced',
    })
  )
  expect(context.data.account.credit_balance).toBe(48)
})

test('a line without a take offers to voice it', async () => {
  const context = createTestContext()
  const ad = addReadyAd(context.data)
  Object.assign(ad.voice_lines[2], { take: null, state: 'unvoiced' })
  await openReview(context, ad)

  await pressControl('Voice it')

  expect(
    screen.getByRole('button', { name: 'Re-voice, 1 credit' })
  ).toBeEnabled()
})

test('typed words survive a relaunch', async () => {
  const context = createTestContext()
  const ad = await openReview(context)
  await typeLine(ORIGINAL_TEXT, 'Easy to wa')

  await screen.unmount()
  await openReview(context, ad)

  expect(await screen.findByDisplayValue('Easy to wa')).toBeOnTheScreen()
})

test('an empty balance replaces Re-voice with Get credits', async () => {
  const context = createTestContext()
  const ad = addReadyAd(context.data)
  context.data.account.credit_balance = 0
  await openReview(context, ad)

  await typeLine(ORIGINAL_TEXT, 'Easy to wash.')

  expect(screen.getByRole('button', { name: 'Get credits' })).toBeOnTheScreen()
})

test('a deleted voice says why lines cannot be re-voiced', async () => {
  const context = createTestContext()
  const ad = addReadyAd(context.data)
  ad.voice.is_deleted = true

  await openReview(context, ad)

  expect(await screen.findByText(/voice was deleted/)).toBeOnTheScreen()
})

test('an added line starts with the first shot that has no line', async () => {
  const ad = await openReview(createTestContext())

  await pressControl('Add a line')
  await enterText('Words to say', 'Ships today.')
  await pressControl('Voice it, 1 credit')

  await waitFor(() =>
    expect(ad.voice_lines[4]).toMatchObject({
      segment_id: ad.segments[4].id,
      take: { text: 'Ships today.' },
    })
  )
})
