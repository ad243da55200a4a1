import { fireEvent, screen } from '@testing-library/react-native'
import {
  importVideo,
  openFootageStep,
  openOptionsStep,
} from '../../../../dev/testing/createFlow'
import {
  pressControl,
  runAccessibilityAction,
} from '../../../../dev/testing/interactions'
import { blockUploads } from '../../../../dev/testing/interceptRequests'
import {
  createTestContext,
  type TestContext,
} from '../../../../dev/testing/renderApp'

async function previewLongClip(context: TestContext) {
  await openOptionsStep(context, { duration_ms: 180_000 })
  await pressControl('Back')
  await pressControl('Preview Clip 1')
}

test('the preview loops within the trimmed range', async () => {
  const context = createTestContext()
  blockUploads(context)
  await openFootageStep(context)
  await importVideo(context)
  await runAccessibilityAction('Start of Clip 1', 'increment')
  await pressControl('Preview Clip 1')

  await fireEvent(await screen.findByTestId('video-player'), 'progress', 0)

  expect(context.services.controls.seeks).toMatchObject([{ positionMs: 500 }])
})

test('a stepper trims by 0.1 s', async () => {
  await previewLongClip(createTestContext())

  await pressControl('End earlier')

  expect(screen.getByText('179.9 s of 180 s')).toBeOnTheScreen()
})

test('a stepper shows the frame at its edge', async () => {
  const context = createTestContext()
  await previewLongClip(context)

  await pressControl('Start later')

  expect(context.services.controls.seeks).toMatchObject([{ positionMs: 100 }])
})

test('zooming in shows only the edge that was moved last', async () => {
  await previewLongClip(createTestContext())
  await pressControl('End earlier')

  await pressControl('Zoom in')

  expect(screen.getByRole('slider')).toHaveAccessibleName('End of Clip 1')
})

test('the zoomed bar follows an edge that moves outside it', async () => {
  await previewLongClip(createTestContext())
  await pressControl('Zoom in')

  await pressControl('End earlier')

  expect(screen.getByRole('slider')).toHaveAccessibleName('End of Clip 1')
})
