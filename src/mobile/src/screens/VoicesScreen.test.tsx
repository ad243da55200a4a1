import { fireEvent, screen } from '@testing-library/react-native'
import { pressControl } from '../../dev/testing/interactions'
import { addClone } from '../../dev/testing/voiceFactories'
import { createTestContext, renderScreen } from '../../dev/testing/renderApp'

test('starting a preview stops the one before', async () => {
  await renderScreen(createTestContext(), 'Voices')
  await pressControl('Play Clara')

  await pressControl('Play Rowan')

  expect(
    await screen.findByRole('button', { name: 'Stop Rowan' })
  ).toBeOnTheScreen()
  expect(screen.getAllByTestId('video-player')).toHaveLength(1)
})

test('a preview that ends can be played again', async () => {
  await renderScreen(createTestContext(), 'Voices')
  await pressControl('Play Clara')

  await fireEvent(await screen.findByTestId('video-player'), 'end')

  expect(screen.getByRole('button', { name: 'Play Clara' })).toBeEnabled()
})

test('a ready clone shows its price', async () => {
  const context = createTestContext()
  addClone(context.data)

  await renderScreen(context, 'Voices')

  expect(await screen.findByText('+2 credits per ad')).toBeOnTheScreen()
})

test('deleting a clone asks first', async () => {
  const context = createTestContext()
  const clone = addClone(context.data)
  await renderScreen(context, 'Voices')

  await pressControl('Delete My voice')

  expect(screen.getByText('Delete “My voice”?')).toBeOnTheScreen()
  expect(context.data.voices).toContain(clone)
})

test('a confirmed deletion removes the clone', async () => {
  const context = createTestContext()
  const clone = addClone(context.data)
  await renderScreen(context, 'Voices')
  await pressControl('Delete My voice')

  await pressControl('Delete voice')

  expect(await screen.findByText('Sound like you')).toBeOnTheScreen()
  expect(context.data.voices).not.toContain(clone)
})

test('an unfinished clone resumes at the passage', async () => {
  const context = createTestContext()
  addClone(context.data, { status: 'recording' })
  await renderScreen(context, 'Voices')

  await pressControl('Finish My voice')

  expect(await screen.findByText(/^Consent recorded/)).toBeOnTheScreen()
})
