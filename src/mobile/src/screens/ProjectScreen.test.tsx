import { screen, userEvent } from '@testing-library/react-native'
import type { Ad } from '@/api/generated/model'
import { addProject } from '../../dev/testing/factories'
import { pressControl } from '../../dev/testing/interactions'
import { createTestContext, renderScreen } from '../../dev/testing/renderApp'

const FAILED_AD = {
  state: 'failed',
  error_code: 'render_failed',
  refunded_credits: 12,
} as const

async function renderProject(adFields: Partial<Ad>, balance = 60) {
  const context = createTestContext()
  const project = addProject(context.data)
  Object.assign(context.data.ads[0], adFields)
  context.data.account.credit_balance = balance
  await renderScreen(context, 'Project', { projectId: project.id })
  return context.data
}

test('a running ad shows its stage and progress', async () => {
  await renderProject({ state: 'voicing', progress_percent: 31 })

  expect(await screen.findByLabelText('Ad 1')).toHaveTextContent(
    /Adding the voice31%/
  )
})

test('a failed ad names its refund', async () => {
  await renderProject(FAILED_AD)

  expect(
    await screen.findByText('Failed. 12 credits refunded.')
  ).toBeOnTheScreen()
})

test('Retry charges the price on its button and makes the ad', async () => {
  const data = await renderProject(FAILED_AD)

  await pressControl('Retry, 12 credits')

  await screen.findByRole('button', { name: 'Review script' })
  expect(data.account.credit_balance).toBe(48)
})

test('Retry becomes "Get credits" when the balance is too low', async () => {
  await renderProject(FAILED_AD, 11)

  expect(
    await screen.findByRole('button', { name: 'Get credits' })
  ).toBeEnabled()
})

test('a deleted project leaves Home', async () => {
  await renderProject({})

  await pressControl('Project options')
  await userEvent.press(await screen.findByText('Delete project'))
  await userEvent.press(await screen.findByLabelText('Delete project'))

  expect(await screen.findByText('Create your first ad')).toBeOnTheScreen()
})
