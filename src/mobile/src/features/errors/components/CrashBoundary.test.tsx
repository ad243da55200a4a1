import { act, screen } from '@testing-library/react-native'
import { invalidateUrls } from '@/api/queryClient'
import { openProductStep } from '../../../../dev/testing/createFlow'
import { addReadyAd } from '../../../../dev/testing/factories'
import { enterText, pressControl } from '../../../../dev/testing/interactions'
import {
  createTestContext,
  renderApp,
  renderScreen,
  setOnline,
  type TestContext,
} from '../../../../dev/testing/renderApp'

/** Adds a project whose tile throws a `RangeError` on Home. */
function addProjectWithInvalidDate({ data }: TestContext) {
  addReadyAd(data)
  return Object.assign(data.projects[0], { created_at: 'invalid' })
}

async function openThrowingFinishScreen(context: TestContext) {
  context.services.VideoPlayer = () => {
    throw new Error('The player failed to render')
  }
  await renderScreen(context, 'Finish', { adId: addReadyAd(context.data).id })
  await screen.findByText('Something went wrong')
}

// React logs every error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation())

test('a render error shows its message', async () => {
  await openThrowingFinishScreen(createTestContext())

  expect(screen.getByText('Error: The player failed to render')).toBeVisible()
})

test('a restart discards the cached response that caused the error', async () => {
  const context = createTestContext()
  const project = addProjectWithInvalidDate(context)
  await renderApp(context)
  await screen.findByText('Something went wrong')
  project.created_at = '2026-01-03T12:00:00Z'

  await pressControl('Restart Hookline')

  expect(await screen.findByText('Morning Mug')).toBeVisible()
})

test('an offline restart opens Home with the cached projects', async () => {
  const context = createTestContext()
  await openThrowingFinishScreen(context)
  await setOnline(context, false)

  await pressControl('Restart Hookline')

  expect(await screen.findByText('Morning Mug')).toBeVisible()
})

test('a restart keeps the Create draft', async () => {
  const context = createTestContext()
  await openProductStep(context)
  await enterText('Name', 'Linen Apron')
  addProjectWithInvalidDate(context)
  await act(() => invalidateUrls('/projects'))
  await screen.findByText('Something went wrong')
  context.data.projects = []

  await pressControl('Restart Hookline')

  expect(await screen.findByText(/Linen Apron/)).toBeVisible()
})
