import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native'
import { AxiosError } from 'axios'
import { addUpload } from '@/features/uploads/uploadStore'
import { pressControl } from '../../dev/testing/interactions'
import {
  failRequests,
  interceptRequests,
  SERVER_ERROR,
} from '../../dev/testing/interceptRequests'
import {
  createTestContext,
  relaunchApp,
  renderScreen,
  setOnline,
} from '../../dev/testing/renderApp'

async function confirmSignOut() {
  await pressControl('Sign out')
  await fireEvent.press(
    within(screen.getByLabelText('Sign out?')).getByText('Sign out')
  )
  await screen.findByLabelText('Email address')
}

test('Sign out discards the token when the server is unreachable', async () => {
  const context = createTestContext()
  failRequests(context, 'POST /auth/signout')
  await renderScreen(context, 'Settings')

  await confirmSignOut()

  expect(await context.services.tokenStorage.getToken()).toBeNull()
})

test('Sign out revokes the session on the server', async () => {
  const context = createTestContext()
  await renderScreen(context, 'Settings')

  await confirmSignOut()

  await waitFor(() => expect(context.database.emailsByToken).toEqual({}))
})

test('an offline sign-out is revoked when a later launch is online', async () => {
  const context = createTestContext()
  await renderScreen(context, 'Settings')
  await setOnline(context, false)
  await confirmSignOut()
  await relaunchApp(context)

  await setOnline(context, true)

  await waitFor(() => expect(context.database.emailsByToken).toEqual({}))
})

test('an already revoked token leaves the queue without ending the new session', async () => {
  const context = createTestContext()
  const { tokenStorage } = context.services
  await tokenStorage.setUnrevokedTokens(['revoked-token'])

  await renderScreen(context, 'Settings')

  await waitFor(async () =>
    expect(await tokenStorage.getUnrevokedTokens()).toEqual([])
  )
  expect(await tokenStorage.getToken()).not.toBeNull()
})

test('Sign out warns about footage that is not uploaded', async () => {
  const context = createTestContext()
  await renderScreen(context, 'Settings')
  await setOnline(context, false)
  await act(() =>
    addUpload({
      clipId: 'clip',
      productId: 'product',
      label: '',
      durationMs: 4000,
      asset: null,
      file: { path: 'clip.mp4', sizeBytes: 1000 },
    })
  )

  await pressControl('Sign out')

  expect(screen.getByText(/^1 clip hasn't been uploaded yet/)).toBeOnTheScreen()
})

test('deleting the account clears only its data from the device', async () => {
  const context = createTestContext()
  const { controls, storage } = context.services
  controls.addFile(`accounts/${context.data.account.id}/clip.mp4`, 1000)
  controls.addFile(`cache/accounts/${context.data.account.id}/ad.mp4`, 1000)
  controls.addFile('accounts/other/clip.mp4', 1000)
  storage.setItem(`accounts/${context.data.account.id}/draft`, '{}')
  await renderScreen(context, 'Settings')
  await pressControl('Delete account')

  await pressControl('Delete my account')
  await screen.findByText('Your account has been deleted.')

  expect(controls.getFilePaths()).toEqual(['accounts/other/clip.mp4'])
  expect(storage.getAllKeys()).toEqual([])
})

test('a deletion whose response is lost clears the device at the next launch', async () => {
  const context = createTestContext()
  const { controls } = context.services
  controls.addFile(`accounts/${context.data.account.id}/clip.mp4`, 1000)
  interceptRequests(context, 'DELETE /account', async (config, send) => {
    await send(config)
    throw new AxiosError('Injected failure')
  })
  await renderScreen(context, 'Settings')
  await pressControl('Delete account')
  await pressControl('Delete my account')
  await screen.findByRole('button', { name: 'Needs internet connection' })

  await relaunchApp(context)

  await waitFor(() => expect(controls.getFilePaths()).toEqual([]))
})

test('a failed deletion is shown and keeps the session', async () => {
  const context = createTestContext()
  failRequests(context, 'DELETE /account', SERVER_ERROR)
  await renderScreen(context, 'Settings')
  await pressControl('Delete account')

  await pressControl('Delete my account')

  expect(await screen.findByText('server_error')).toBeOnTheScreen()
  expect(await context.services.tokenStorage.getToken()).not.toBeNull()
})

test('the deletion sheet warns that the plan is cancelled in the store', async () => {
  const context = createTestContext()
  context.data.account.subscription_tier = 'monthly'
  await renderScreen(context, 'Settings')

  await pressControl('Delete account')

  expect(
    screen.getByText(/^This doesn't cancel your monthly plan/)
  ).toBeOnTheScreen()
})

test('the notification row asks for an undetermined permission', async () => {
  const context = createTestContext()
  context.services.controls.setPermission('notifications', 'undetermined')
  await renderScreen(context, 'Settings')
  await screen.findByText('Off')

  await pressControl(/^Notifications/)

  expect(await screen.findByText('On')).toBeOnTheScreen()
})

test('the licence of Inter can be read', async () => {
  await renderScreen(createTestContext(), 'Settings')
  await pressControl('Licences')

  await pressControl(/^Inter/)

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen()
})
