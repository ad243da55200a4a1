import { screen, waitFor } from '@testing-library/react-native'
import { AxiosError } from 'axios'
import type { Ad } from '@/api/generated/model'
import { addReadyAd } from '../../dev/testing/factories'
import {
  enterText,
  pressControl,
  runAccessibilityAction,
} from '../../dev/testing/interactions'
import {
  failRequests,
  interceptRequests,
} from '../../dev/testing/interceptRequests'
import {
  createTestContext,
  relaunchApp,
  renderScreen,
  setOnline,
  type TestContext,
} from '../../dev/testing/renderApp'

const HOOK_TEXT = 'Still looking for the one?'

/** Opens an ad of six 2.5 s shots and four lines, with the playhead on the first. */
async function openEditor(
  context: TestContext,
  ad = addReadyAd(context.data)
): Promise<Ad> {
  await renderScreen(context, 'Editor', { adId: ad.id })
  await screen.findByRole('button', { name: 'Undo' })
  return ad
}

async function pressShotTool(name: string) {
  await runAccessibilityAction(/^Shot 1,/, 'activate')
  await pressControl(name)
}

async function typeHook(text: string) {
  await pressControl(`Edit line: ${HOOK_TEXT}`)
  await enterText('Words to say', text)
}

test.each([
  ['Speed', '1.5×', 'radio', { speed: 1.5 }],
  ['Motion', 'Pan', 'radio', { motion_preset: 'pan' }],
  ['Motion', 'AI zoom', 'switch', { focus_x: 0.5, focus_y: 0.5 }],
  ['Text', 'Bottom', 'radio', { overlay_position: 'bottom' }],
  ['Sound', 'Keep original sound', 'switch', { keep_original_sound: true }],
] as const)(
  'the %s tool saves “%s”',
  async (tool, option, role, expectedFields) => {
    const ad = await openEditor(createTestContext())

    await pressShotTool(tool)
    await pressControl(option, role)

    await waitFor(() => expect(ad.segments[0]).toMatchObject(expectedFields))
  }
)

test('captions can be turned off', async () => {
  const ad = await openEditor(createTestContext())

  await pressControl('Captions')
  await pressControl('None', 'radio')

  await waitFor(() => expect(ad.subtitle_style).toBeNull())
})

test('an accessibility action trims the selected shot', async () => {
  await openEditor(createTestContext())
  await pressControl('Edit shot')

  await runAccessibilityAction('Trim end', 'decrement')

  expect(screen.getByLabelText('Shot 1, 2.4 s')).toBeOnTheScreen()
})

test('an accessibility action reorders a shot', async () => {
  const ad = await openEditor(createTestContext())
  const firstSegmentId = ad.segments[0].id

  await runAccessibilityAction(/^Shot 1,/, 'moveLater')

  await waitFor(() => expect(ad.segments[1].id).toBe(firstSegmentId))
})

test('Fit length enables Render for an ad that is too short', async () => {
  await openEditor(createTestContext())
  await pressShotTool('Delete')
  await pressControl('Delete')
  await screen.findByRole('button', { name: 'Render · Free', disabled: true })

  await pressControl('Fit length')

  expect(screen.getByRole('button', { name: 'Render · Free' })).toBeEnabled()
})

test('replacing a deleted clip enables Render', async () => {
  const context = createTestContext()
  const ad = addReadyAd(context.data, { is_render_outdated: true })
  ad.segments[1].clip_id = 'deleted'
  context.data.clips[0].label = 'The pour'
  await openEditor(context, ad)
  await screen.findByRole('button', { name: 'Render · Free', disabled: true })

  await pressControl('Replace clip')
  await pressControl(/The pour/)

  expect(
    await screen.findByRole('button', { name: 'Render · Free' })
  ).toBeEnabled()
})

test("the product's clips can be added offline", async () => {
  const context = createTestContext()
  const ad = addReadyAd(context.data)
  context.data.clips[0].label = 'The pour'
  await openEditor(context, ad)
  await setOnline(context, false)

  await pressControl('Add clip')
  await pressControl(/The pour/)

  expect(await screen.findByLabelText(/^Shot 7,/)).toBeOnTheScreen()
})

test('a failed re-voice leaves nothing to undo', async () => {
  const context = createTestContext()
  interceptRequests(context, 'GET /jobs', async (config, send) => ({
    ...(await send(config)),
    data: { state: 'failed', error_code: 'speech_failed', takes: [] },
  }))
  await openEditor(context)
  await typeHook('Need a mug?')

  await pressControl('Re-voice, 1 credit')
  await screen.findByText("We couldn't voice that line")
  await pressControl('Close')

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeDisabled()
})

test('undoing a re-voice restores the earlier take for free', async () => {
  const context = createTestContext()
  const ad = await openEditor(context)
  const originalTakeId = ad.voice_lines[0].take?.id
  await typeHook('Need a mug?')
  await pressControl('Re-voice, 1 credit')
  await screen.findByRole('button', { name: 'Pause: Need a mug?' })

  await pressControl('Undo')

  await waitFor(() => expect(ad.voice_lines[0].take?.id).toBe(originalTakeId))
  expect(context.data.account.credit_balance).toBe(47)
})

test("undoing an edit made during a re-voice keeps the hook's new text on screen", async () => {
  const context = createTestContext()
  let releaseJob = () => {}
  const jobRelease = new Promise<void>((resolve) => (releaseJob = resolve))
  interceptRequests(context, 'GET /jobs', (config, send) =>
    jobRelease.then(() => send(config))
  )
  await openEditor(context)
  await typeHook('Need a mug?')
  await pressControl('Re-voice, 1 credit')
  await runAccessibilityAction(/^Shot 5,/, 'moveLater')
  releaseJob()
  await screen.findByLabelText('Text: Need a mug?')

  await pressControl('Undo')

  expect(screen.getByLabelText('Text: Need a mug?')).toBeOnTheScreen()
})

test("a new line keeps its typed words when an undo removes the line's shot", async () => {
  const context = createTestContext()
  const ad = addReadyAd(context.data)
  context.data.clips[0].label = 'The pour'
  await openEditor(context, ad)
  await pressControl('Add clip')
  await pressControl(/The pour/)
  await pressControl('Show tools for the whole ad')
  await pressControl('Add line')
  await enterText('Words to say', 'Ships today.')

  await pressControl('Undo')
  await pressControl('Add line')

  expect(screen.getByDisplayValue('Ships today.')).toBeOnTheScreen()
})

test('Render is priced for a line that was edited offline', async () => {
  const context = createTestContext()
  await openEditor(context)
  await setOnline(context, false)
  await typeHook('Need a mug?')
  await pressControl('Save for later')

  await setOnline(context, true)

  expect(screen.getByRole('button', { name: 'Render, 1 credit' })).toBeEnabled()
})

test('a voice change speaks every line at the line price', async () => {
  const context = createTestContext()
  const ad = await openEditor(context)
  await pressControl('Voice')
  await pressControl(/Rowan/, 'radio')

  await pressControl('Change voice, 4 credits')

  await waitFor(() =>
    expect(ad.voice_lines[3].take?.voice_id).toBe(context.data.voices[1].id)
  )
})

test('an edit during a render offers Render again', async () => {
  const context = createTestContext()
  await openEditor(context, addReadyAd(context.data, { state: 'rendering' }))

  await pressShotTool('Delete')
  await waitFor(() => expect(context.data.ads[0].segments).toHaveLength(5))

  expect(screen.getByRole('button', { name: 'Render · Free' })).toBeEnabled()
})

test('the preview releases its players while Finish is open', async () => {
  await openEditor(createTestContext())
  await screen.findAllByTestId('segment-player')

  await pressControl('Next')

  expect(
    screen.queryAllByTestId(/segment-player|line-player/, {
      includeHiddenElements: true,
    })
  ).toHaveLength(0)
})

describe('the full-screen preview', () => {
  test('hides the tools', async () => {
    await openEditor(createTestContext())

    await pressControl('Full screen')

    expect(screen.queryByRole('button', { name: 'Edit shot' })).toBeNull()
  })

  test('leaves the playhead where the seller seeks', async () => {
    await openEditor(createTestContext())
    await pressControl('Full screen')

    await runAccessibilityAction('Playback position', 'increment')
    await pressControl('Exit full screen')

    expect(screen.getByLabelText('Playhead')).toHaveAccessibilityValue({
      text: '0:03.0',
    })
  })
})

describe('discarding the edits after a relaunch', () => {
  async function discardDeletedShot(): Promise<Ad> {
    const context = createTestContext()
    const ad = await openEditor(context)
    await pressShotTool('Delete')
    await waitFor(() => expect(ad.segments).toHaveLength(5))
    await screen.unmount()
    await openEditor(context, ad)
    await pressControl('Discard')
    await pressControl('Discard edits')
    await screen.findByRole('button', { name: 'Next' })
    return ad
  }

  test('restores the timeline of the last video', async () => {
    await discardDeletedShot()

    expect(screen.getByLabelText('Shot 6, 2.5 s')).toBeOnTheScreen()
  })

  test('can be undone', async () => {
    const ad = await discardDeletedShot()

    await pressControl('Undo')

    await waitFor(() => expect(ad.segments).toHaveLength(5))
  })
})

test('discarding the edits of a failed render removes its error', async () => {
  const context = createTestContext()
  const ad = addReadyAd(context.data)
  failRequests(context, `POST /ads/${ad.id}/render`, {
    status: 409,
    code: 'ad_not_ready',
  })
  await openEditor(context, ad)
  await pressShotTool('Delete')
  await pressControl('Render · Free')
  await screen.findByText('ad_not_ready')

  await pressControl('Discard')
  await pressControl('Discard edits')
  await screen.findByRole('button', { name: 'Next' })

  expect(screen.queryByText('ad_not_ready')).toBeNull()
})

describe('saving', () => {
  test('an offline edit is sent after a relaunch, with the editor closed', async () => {
    const context = createTestContext()
    const ad = await openEditor(context)
    await setOnline(context, false)
    await pressShotTool('Delete')

    await relaunchApp(context)
    await setOnline(context, true)

    await waitFor(() => expect(ad.segments).toHaveLength(5))
  })

  test('a save whose response was lost causes no conflict', async () => {
    const context = createTestContext()
    interceptRequests(context, 'PUT /ads', async (config, send) => {
      const response = await send(config)
      if (response.data.timeline_version === 2) {
        throw new AxiosError('Injected failure')
      }
      return response
    })
    const ad = await openEditor(context)
    await pressShotTool('Delete')
    await waitFor(() => expect(ad.timeline_version).toBe(2))

    await pressControl('Delete')

    await waitFor(() => expect(ad.segments).toHaveLength(4))
  })

  test('in a conflict, this phone’s edits can replace the other version', async () => {
    const ad = await openEditor(createTestContext())
    ad.timeline_version += 1
    await pressShotTool('Delete')

    await pressControl("Keep this phone's edits")

    await waitFor(() => expect(ad.segments).toHaveLength(5))
  })

  test('in a conflict, the other version can replace this phone’s edits', async () => {
    const ad = await openEditor(createTestContext())
    ad.timeline_version += 1
    ad.segments[5].out_ms = 3000
    await pressShotTool('Delete')

    await pressControl('Use the other version')

    expect(await screen.findByLabelText('Shot 6, 3 s')).toBeOnTheScreen()
  })
})

test('Reload downloads a clip whose download failed', async () => {
  const context = createTestContext()
  const { files } = context.services
  const failedDownload = jest.spyOn(files, 'download')
  failedDownload.mockRejectedValue(new Error('Connection reset'))
  await openEditor(context)
  await screen.findByRole('button', { name: 'Reload' })
  failedDownload.mockRestore()
  const download = jest.spyOn(files, 'download')

  await pressControl('Reload')

  await waitFor(() => expect(download).toHaveBeenCalledTimes(1))
  await waitFor(() => expect(screen.queryByText('Reload')).toBeNull())
})
