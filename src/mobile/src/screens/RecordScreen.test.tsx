import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getJob } from '@/api/generated/endpoints'
import { openFootageStep } from '../../dev/testing/createFlow'
import { pressControl } from '../../dev/testing/interactions'
import { blockUploads, failRequests } from '../../dev/testing/interceptRequests'
import {
  createTestContext,
  type TestContext,
} from '../../dev/testing/renderApp'

async function openRecordScreen(context = createTestContext()) {
  await openFootageStep(context)
  await pressControl('Record')
  await screen.findByRole('button', { name: 'Start recording' })
  return context
}

/** Starts a recording and holds the clock at `durationMs` after its start. */
async function startTimedRecording(durationMs: number) {
  const startTimeMs = Date.now()
  const clock = jest.spyOn(Date, 'now').mockReturnValue(startTimeMs)
  await pressControl('Start recording')
  clock.mockReturnValue(startTimeMs + durationMs)
}

async function recordAndKeepClip() {
  await startTimedRecording(5000)
  await pressControl('Stop recording')
  await pressControl('Keep')
}

async function waitForUploadedClip({ data }: TestContext) {
  await waitFor(() => expect(data.clips).toHaveLength(1))
  return data.clips[0]
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore())

test('a kept recording is uploaded with the label of its shot', async () => {
  const context = await openRecordScreen()
  await pressControl('Skip this shot')

  await recordAndKeepClip()

  expect(await waitForUploadedClip(context)).toMatchObject({
    source: 'recorded',
    label: 'In use',
  })
})

test('keeping a recording prompts for the next shot', async () => {
  await openRecordScreen()

  await recordAndKeepClip()

  expect(await screen.findByText('Shot 2 of 4')).toBeOnTheScreen()
})

test('a second visit continues with the first missing shot', async () => {
  await openRecordScreen()
  await recordAndKeepClip()
  await pressControl('Done, 1 clip kept')

  await pressControl('Record')

  expect(await screen.findByText('Shot 2 of 4')).toBeOnTheScreen()
})

test('step 2 shows the first frame of an unsent recording', async () => {
  const context = createTestContext()
  blockUploads(context)
  await openRecordScreen(context)
  await recordAndKeepClip()

  await pressControl('Done, 1 clip kept')

  expect(
    await screen.findByTestId('recording-frame', {
      includeHiddenElements: true,
    })
  ).toHaveProp('isPaused', true)
})

test('without the shot list, a recording has no label', async () => {
  const context = await openRecordScreen()
  await pressControl('Hide shot list')

  await recordAndKeepClip()

  expect(await waitForUploadedClip(context)).toMatchObject({ label: '' })
})

test('Retake deletes the recording', async () => {
  const { services } = await openRecordScreen()
  await startTimedRecording(5000)
  await pressControl('Stop recording')

  await pressControl('Retake')

  expect(services.controls.getFilePaths()).toEqual([])
})

test('a recording under one second is refused with the reason', async () => {
  await openRecordScreen()
  await startTimedRecording(600)

  await pressControl('Stop recording')

  expect(
    await screen.findByText('Too short. Film for more than 1 s.')
  ).toBeOnTheScreen()
})

test('backgrounding keeps what was filmed', async () => {
  const context = await openRecordScreen()
  await startTimedRecording(5000)

  await act(() => context.services.controls.setForeground(false))

  expect(await waitForUploadedClip(context)).toMatchObject({
    source: 'recorded',
  })
})

test('a call keeps what was filmed', async () => {
  const context = await openRecordScreen()
  await startTimedRecording(5000)

  await fireEvent(screen.getByTestId('camera'), 'interruption')

  expect(await waitForUploadedClip(context)).toMatchObject({
    source: 'recorded',
  })
})

test('the timer counts down near the length limit', async () => {
  await openRecordScreen()

  await startTimedRecording(170_000)

  expect(await screen.findByText('0:10 left')).toBeOnTheScreen()
})

test('flipping the camera turns the torch off', async () => {
  await openRecordScreen()
  await pressControl('Turn torch on')

  await pressControl('Flip camera')

  expect(screen.getByTestId('camera').props).toMatchObject({
    position: 'front',
    isTorchOn: false,
  })
})

test('a failed camera can be started again', async () => {
  await openRecordScreen()
  await fireEvent(screen.getByTestId('camera'), 'error', new Error('In use'))

  await pressControl('Try again')

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled()
})

test('a session that expires during a recording keeps it for that account', async () => {
  const context = createTestContext()
  failRequests(context, 'GET /jobs', {
    status: 401,
    code: 'authentication_failed',
  })
  await openRecordScreen(context)
  await startTimedRecording(5000)
  await act(async () => void getJob('any').catch(() => {}))

  await pressControl('Stop recording')
  await pressControl('Keep')

  await screen.findByText(/You've been signed out/)
  expect(
    context.services.storage.getItem(
      `accounts/${context.data.account.id}/uploads`
    )
  ).toContain('"durationMs":5000')
})
