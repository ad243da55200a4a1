import { act, screen, waitFor } from '@testing-library/react-native'
import { renewPlan } from '../../../../dev/services/fakeBillingState'
import {
  failRequests,
  SERVER_ERROR,
} from '../../../../dev/testing/interceptRequests'
import {
  createTestContext,
  renderApp,
  setOnline,
  type TestContext,
} from '../../../../dev/testing/renderApp'
import { useDeliveryStore } from '../deliveryStore'

/** The state after the app was killed between the payment and the grant. */
async function createContextWithUnfinishedPurchase(productCode = 'pack_100') {
  const context = createTestContext()
  await context.services.billing.purchase(productCode, context.data.account.id)
  return context
}

function getTransactionStatus({ services }: TestContext) {
  return services.controls.billingStore.getState().transactions[0].status
}

function findBalance(balance: number) {
  return screen.findByRole('button', { name: `Balance: ${balance} credits` })
}

function waitForFailedDelivery() {
  return waitFor(() =>
    expect(useDeliveryStore.getState().deliveries[0].error).toBeTruthy()
  )
}

test('a purchase of an earlier launch is granted and then finished', async () => {
  const context = await createContextWithUnfinishedPurchase()

  await renderApp(context)

  expect(await findBalance(160)).toBeOnTheScreen()
  expect(getTransactionStatus(context)).toBe('finished')
})

test('a transaction stays unfinished while the server has not granted it', async () => {
  const context = await createContextWithUnfinishedPurchase()
  failRequests(context, 'POST /purchases', SERVER_ERROR)

  await renderApp(context)
  await waitForFailedDelivery()

  expect(getTransactionStatus(context)).toBe('unfinished')
})

test('a failed delivery is repeated on reconnection', async () => {
  const context = await createContextWithUnfinishedPurchase()
  const stopFailing = failRequests(context, 'POST /purchases', SERVER_ERROR)
  await renderApp(context)
  await waitForFailedDelivery()
  await setOnline(context, false)

  stopFailing()
  await setOnline(context, true)

  expect(await findBalance(160)).toBeOnTheScreen()
})

test('a renewal adds its credits outside the Store', async () => {
  const context = await createContextWithUnfinishedPurchase('monthly')
  await renderApp(context)
  await findBalance(660)

  await act(() => renewPlan(context.services.controls.billingStore))

  expect(await findBalance(1260)).toBeOnTheScreen()
})
