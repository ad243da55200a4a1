import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'

import {
  createTestContext,
  renderApp,
  type TestContext,
} from '../../dev/testing/renderApp'

async function pressButton(name: string) {
  await userEvent.press(
    await screen.findByRole('button', { name, disabled: false })
  )
}

async function openRecordScreen(context = createTestContext()) {
  await renderApp(context)
  await pressButton('Create an ad')
  await fireEvent.changeText(
    await screen.findByLabelText('Name'),
    'Morning Mug'
  )
  await pressButton('Next')
  await pressButton('Record')
  await screen.findByRole('button', { name: 'Start recording' })
  return context
}

/** Starts a recording and holds the clock at `durationMs` after its start. */
async function recordFor(durationMs: number) {
  const startTimeMs = Date.now()
  const clock = jest.spyOn(Date, 'now').mockReturnValue(startTimeMs)
  await pressButton('Start recording')
  clock.mockReturnValue(startTimeMs + durationMs)
}

async function recordAndKeepClip() {
  await recordFor(5000)
  await pressButton('Stop recording')
  await pressButton('Keep')
}

async function waitForUploadedClip({ data }: TestContext) {
  await waitFor(() => expect(data.clips).toHaveLength(1))
  return data.clips[0]
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore())

test('a kept take is uploaded with the label of its shot', async () => {
  const context = await openRecordScreen()
  await pressButton('Skip this shot')

  await recordAndKeepClip()

  expect(await waitForUploadedClip(context)).toMatchObject({
    source: 'recorded',
    label: 'In use',
  })
})

test('keeping a take prompts for the next shot', async () => {
  await openRecordScreen()

  await recordAndKeepClip()

  expect(await screen.findByText('Shot 2 of 4')).toBeOnTheScreen()
})

test('without the shot list, a take has no label', async () => {
  const context = await openRecordScreen()
  await pressButton('Hide shot list')

  await recordAndKeepClip()

  expect(await waitForUploadedClip(context)).toMatchObject({ label: '' })
})

test('Retake deletes the take', async () => {
  const { services } = await openRecordScreen()
  await recordFor(5000)
  await pressButton('Stop recording')

  await pressButton('Retake')

  expect(services.controls.getFilePaths()).toEqual([])
})

test('a take under one second is refused with the reason', async () => {
  await openRecordScreen()
  await recordFor(600)

  await pressButton('Stop recording')

  expect(
    await screen.findByText('Too short. Film for more than 1 s.')
  ).toBeOnTheScreen()
})

test('backgrounding keeps what was filmed', async () => {
  const context = await openRecordScreen()
  await recordFor(5000)

  await act(() => context.services.controls.setForeground(false))

  expect(await waitForUploadedClip(context)).toMatchObject({
    source: 'recorded',
  })
})

test('a call keeps what was filmed', async () => {
  const context = await openRecordScreen()
  await recordFor(5000)

  await fireEvent(screen.getByTestId('camera'), 'interruption')

  expect(await waitForUploadedClip(context)).toMatchObject({
    source: 'recorded',
  })
})

test('the timer counts down near the length limit', async () => {
  await openRecordScreen()

  await recordFor(170_000)

  expect(await screen.findByText('0:10 left')).toBeOnTheScreen()
})

test('flipping the camera turns the torch off', async () => {
  await openRecordScreen()
  await pressButton('Turn torch on')

  await pressButton('Flip camera')

  expect(screen.getByTestId('camera').props).toMatchObject({
    position: 'front',
    isTorchOn: false,
  })
})

test('a failed camera can be started again', async () => {
  await openRecordScreen()
  await fireEvent(screen.getByTestId('camera'), 'error', new Error('In use'))

  await pressButton('Try again')

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled()
})
