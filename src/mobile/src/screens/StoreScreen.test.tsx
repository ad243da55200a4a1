import { act, screen, waitFor } from '@testing-library/react-native'
import { navigationRef } from '@/navigation/navigationRef'
import { unavailableBilling } from '@/services/unavailableBilling'
import { createFakeServices } from '../../dev/services/createFakeServices'
import {
  approvePendingPurchases,
  type FakeOutcome,
} from '../../dev/services/fakeBillingState'
import { pressControl } from '../../dev/testing/interactions'
import { failRequests } from '../../dev/testing/interceptRequests'
import {
  createTestContext,
  renderScreen,
  setOnline,
} from '../../dev/testing/renderApp'

const PACK_LABEL = 'Buy 100 credits for $4.99'

async function renderStore(outcome: FakeOutcome = 'purchased') {
  const context = createTestContext()
  context.services.controls.billingStore.setState({ outcome })
  await renderScreen(context, 'Store')
  return context
}

test('a pack reaches the balance and the history', async () => {
  await renderStore()

  await pressControl(PACK_LABEL)

  expect(await screen.findByText('100-credit pack')).toBeOnTheScreen()
  expect(
    await screen.findByRole('heading', { name: 'Balance: 160 credits' })
  ).toBeOnTheScreen()
})

test('a running plan shows its renewal in place of Subscribe', async () => {
  await renderStore()

  await pressControl('Subscribe')

  expect(await screen.findByText(/^Renews on/)).toBeOnTheScreen()
  expect(screen.queryByText('Subscribe')).not.toBeOnTheScreen()
})

test('a running purchase disables the other offers', async () => {
  const context = createTestContext()
  let closePaymentSheet = () => {}
  context.services.billing.purchase = () =>
    new Promise((resolve) => {
      closePaymentSheet = () => resolve('cancelled')
    })
  await renderScreen(context, 'Store')

  await pressControl(PACK_LABEL)

  expect(
    await screen.findByRole('button', { name: 'Subscribe', disabled: true })
  ).toBeOnTheScreen()
  await act(closePaymentSheet)
})

test.each([
  ['cancelled', /^Purchase cancelled/],
  ['failed', /^The store couldn't finish the purchase/],
] as const)('a %s purchase is explained', async (outcome, expectedText) => {
  await renderStore(outcome)

  await pressControl(PACK_LABEL)

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('the notice of a pending purchase goes when it is approved', async () => {
  const { services } = await renderStore('pending')
  await pressControl(PACK_LABEL)
  await screen.findByText(/waiting for approval/)

  await act(() => approvePendingPurchases(services.controls.billingStore))

  expect(await screen.findByText('100-credit pack')).toBeOnTheScreen()
  expect(screen.queryByText(/waiting for approval/)).not.toBeOnTheScreen()
})

test.each([
  [500, 'server_error', /^Your payment went through/],
  [400, 'invalid_receipt', /^We couldn't confirm one purchase/],
  [409, 'purchase_of_another_account', /another Hookline account/],
])('an answer of %d %s is explained', async (status, code, expectedText) => {
  const context = createTestContext()
  failRequests(context, 'POST /purchases', { status, code })
  await renderScreen(context, 'Store')

  await pressControl(PACK_LABEL)

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('the Store closes once the balance covers the required credits', async () => {
  await renderScreen(createTestContext(), 'Store', { requiredCredits: 70 })

  await pressControl(PACK_LABEL)

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()?.name).toBe('Home')
  )
})

test('after too small a pack the Store names what is still missing', async () => {
  await renderScreen(createTestContext(), 'Store', { requiredCredits: 170 })

  await pressControl(PACK_LABEL)

  expect(await screen.findByText(/^You need 10 more credits/)).toBeOnTheScreen()
})

test('Restore brings back a plan that the account lacks', async () => {
  const context = createTestContext()
  const { billing } = context.services
  await billing.purchase('monthly', context.data.account.id)
  const [transaction] = await billing.restore()
  await billing.finishTransaction(transaction)
  await renderScreen(context, 'Store')

  await pressControl('Restore purchases')

  expect(await screen.findByText('Manage plan')).toBeOnTheScreen()
})

test('Restore says when there is nothing to restore', async () => {
  await renderStore()

  await pressControl('Restore purchases')

  expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen()
})

test('without a store the history still shows', async () => {
  const services = createFakeServices({ billing: unavailableBilling })

  await renderScreen(createTestContext({ services }), 'Store')

  expect(
    await screen.findByText(/^The store isn't available/)
  ).toBeOnTheScreen()
  expect(await screen.findByText('Welcome credits')).toBeOnTheScreen()
})

test('packs are disabled offline', async () => {
  const context = await renderStore()
  await screen.findByRole('button', { name: PACK_LABEL })

  await setOnline(context, false)

  expect(screen.getByRole('button', { name: PACK_LABEL })).toBeDisabled()
})
