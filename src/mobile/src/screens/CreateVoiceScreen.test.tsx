import { act, screen, userEvent } from '@testing-library/react-native'
import type { Voice } from '@/api/generated/model'
import { pressControl } from '../../dev/testing/interactions'
import {
  createTestContext,
  renderScreen,
  setOnline,
  type TestContext,
} from '../../dev/testing/renderApp'
import { addClone } from '../../dev/testing/voiceFactories'

async function openPassageStep(
  fields: Partial<Voice> = {},
  context = createTestContext()
) {
  addClone(context.data, { status: 'recording', ...fields })
  await renderScreen(context, 'CreateVoice')
  return context
}

async function startRecording({ services }: TestContext, elapsedMs: number) {
  await pressControl('Start recording')
  await screen.findByRole('button', { name: 'Stop recording' })
  await act(() =>
    services.controls.emitRecorderProgress({ elapsedMs, level: 0.7 })
  )
}

async function makeRecording(context: TestContext, durationMs: number) {
  await startRecording(context, durationMs)
  await pressControl('Stop recording')
}

test('nothing is recorded without the consent tick', async () => {
  const context = createTestContext()
  await renderScreen(context, 'CreateVoice')

  await userEvent.press(
    await screen.findByRole('button', { name: 'Start recording' })
  )

  expect(context.services.controls.isRecordingAudio()).toBe(false)
})

test('pressing the consent text checks its checkbox', async () => {
  await renderScreen(createTestContext(), 'CreateVoice')
  const label = /I allow Hookline to copy it/

  await userEvent.press(
    await screen.findByText(label, { includeHiddenElements: true })
  )

  expect(screen.getByRole('checkbox', { name: label })).toBeChecked()
})

test('spoken consent leads to the passage', async () => {
  const context = createTestContext()
  await renderScreen(context, 'CreateVoice')
  await userEvent.press(await screen.findByRole('checkbox'))
  await makeRecording(context, 6000)

  await pressControl('Use this recording')

  expect(await screen.findByText(/^Consent recorded/)).toBeOnTheScreen()
})

test('a sent passage ends in a ready voice with a preview', async () => {
  await makeRecording(await openPassageStep(), 40_000)

  await pressControl('Use this recording')

  expect(
    await screen.findByRole('button', { name: 'Play My voice' })
  ).toBeOnTheScreen()
})

test('a passage under 30 s cannot be sent', async () => {
  await makeRecording(await openPassageStep(), 29_900)

  expect(
    await screen.findByText(/^That was under 30 seconds/)
  ).toBeOnTheScreen()
  expect(screen.queryByText('Use this recording')).toBeNull()
})

test('recording stops by itself at 60 s', async () => {
  await startRecording(await openPassageStep(), 60_000)

  expect(await screen.findByText('Use this recording')).toBeOnTheScreen()
})

test('leaving the app stops the recording and keeps it', async () => {
  const context = await openPassageStep()
  await startRecording(context, 35_000)

  await act(() => context.services.controls.setForeground(false))

  expect(await screen.findByText('Use this recording')).toBeOnTheScreen()
})

test('recording again erases the earlier file', async () => {
  const context = await openPassageStep()
  await makeRecording(context, 40_000)

  await pressControl('Record again')

  expect(context.services.controls.getFilePaths()).toEqual([])
})

test('closing with an unsent recording asks first', async () => {
  await makeRecording(await openPassageStep(), 40_000)

  await pressControl('Close')

  expect(await screen.findByText('Discard this recording?')).toBeOnTheScreen()
})

test('closing while the recorder starts releases the microphone', async () => {
  const context = createTestContext()
  const { audioRecorder, controls } = context.services
  const startRecorder = audioRecorder.startRecording
  let finishStart = () => {}
  audioRecorder.startRecording = (onProgress) =>
    new Promise((resolve) => {
      finishStart = () => resolve(startRecorder(onProgress))
    })
  await openPassageStep({}, context)
  await pressControl('Start recording')
  await pressControl('Close')
  await pressControl('Discard')

  await act(async () => finishStart())

  expect(controls.isRecordingAudio()).toBe(false)
})

test('a recording made offline waits for a connection', async () => {
  const context = await openPassageStep()
  await makeRecording(context, 40_000)

  await setOnline(context, false)

  expect(
    await screen.findByRole('button', { name: 'Needs internet connection' })
  ).toBeDisabled()
})

test('a denied microphone hides the record button behind "Open settings"', async () => {
  const context = createTestContext()
  context.services.controls.setPermission('microphone', 'denied')

  await openPassageStep({}, context)

  expect(await screen.findByText('Open settings')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull()
})

test.each([
  ['recording_noisy', /background noise/],
  ['worker_lost', /on our side/],
])(
  'a sample refused as %s gets its own advice',
  async (errorCode, expectedAdvice) => {
    await openPassageStep({ status: 'failed', error_code: errorCode })

    expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen()
  }
)

test('after a speaker mismatch, consent can be given again', async () => {
  await openPassageStep({ status: 'failed', error_code: 'speaker_mismatch' })

  await pressControl('Start over')

  expect(await screen.findByRole('checkbox')).not.toBeChecked()
})
