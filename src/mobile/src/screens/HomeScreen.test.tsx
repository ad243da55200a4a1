import { screen, waitFor } from '@testing-library/react-native'
import { finishRender } from '../../dev/api/adProgress'
import { addProject, addReadyAd } from '../../dev/testing/factories'
import { ALL_ROUTES, failRequests } from '../../dev/testing/interceptRequests'
import {
  createTestContext,
  renderApp,
  setOnline,
} from '../../dev/testing/renderApp'

test('an account without projects is invited to create one', async () => {
  await renderApp(createTestContext())

  expect(await screen.findByText('Create your first ad')).toBeOnTheScreen()
})

test('a running project counts its ready ads as they finish', async () => {
  const context = createTestContext()
  addProject(context.data, { variant_count: 2 })
  await renderApp(context)
  await screen.findByText('0 of 2 ready')

  finishRender(context.data.ads[0])

  expect(await screen.findByText('1 of 2 ready')).toBeOnTheScreen()
})

test('a refund for a failed ad reaches the balance', async () => {
  const context = createTestContext()
  addProject(context.data)
  await renderApp(context)
  await screen.findByText('0 of 1 ready')

  context.data.ads[0].state = 'failed'
  context.data.account.credit_balance = 60

  expect(
    await screen.findByRole('button', { name: 'Balance: 60 credits' })
  ).toBeOnTheScreen()
})

test('projects show after a cold start without a network', async () => {
  const context = createTestContext()
  const { storage } = context.services
  addReadyAd(context.data)
  await renderApp(context)
  await waitFor(() =>
    expect(
      storage.getItem(`accounts/${context.data.account.id}/queries`)
    ).toContain('retry_credits')
  )
  await screen.unmount()

  await setOnline(context, false)
  await renderApp(context)

  expect(await screen.findByText('Morning Mug')).toBeOnTheScreen()
})

test('an unreachable server reads as offline', async () => {
  const context = createTestContext()
  failRequests(context, ALL_ROUTES)

  await renderApp(context)

  expect(await screen.findByText('Needs internet connection')).toBeOnTheScreen()
})

test('Home loads on its own when the server answers again', async () => {
  const context = createTestContext()
  const restoreRequests = failRequests(context, ALL_ROUTES)
  await renderApp(context)
  await screen.findByText('Needs internet connection')

  restoreRequests()

  expect(await screen.findByText('Create your first ad')).toBeOnTheScreen()
})

test('a revoked token returns to Sign-in', async () => {
  const context = createTestContext()
  failRequests(context, 'GET /projects', {
    status: 401,
    code: 'authentication_failed',
  })

  await renderApp(context)

  expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen()
})
