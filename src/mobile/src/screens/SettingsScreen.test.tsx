import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native'
import { AxiosError } from 'axios'
import { addUpload } from '@/features/uploads/uploadStore'
import { interceptRequests, relaunchApp } from '../../dev/testing/createFlow'
import { failRequests } from '../../dev/testing/failRequests'
import { pressButton } from '../../dev/testing/pressButton'
import { createTestContext, renderScreen } from '../../dev/testing/renderApp'

test('Sign out discards the token when the server is unreachable', async () => {
  const context = createTestContext()
  failRequests(context, '/auth/signout')
  await renderScreen(context, 'Settings')
  await pressButton('Sign out')

  await fireEvent.press(
    within(screen.getByLabelText('Sign out?')).getByText('Sign out')
  )

  expect(await screen.findByText('Email me a code')).toBeOnTheScreen()
  expect(await context.services.tokenStorage.getToken()).toBeNull()
})

test('Sign out warns about footage that is not uploaded', async () => {
  const context = createTestContext()
  await renderScreen(context, 'Settings')
  await act(() => context.services.controls.setOnline(false))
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

  await pressButton('Sign out')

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
  await pressButton('Delete account')

  await pressButton('Delete my account')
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
  await pressButton('Delete account')
  await pressButton('Delete my account')
  await screen.findByRole('button', { name: 'Needs internet connection' })

  await relaunchApp(context)

  await waitFor(() => expect(controls.getFilePaths()).toEqual([]))
})

test('a failed deletion is shown and keeps the session', async () => {
  const context = createTestContext()
  const { adapter } = context
  failRequests(context, '/account', { status: 500, code: 'server_error' })
  const failingAdapter = context.adapter
  context.adapter = (config) =>
    config.method === 'delete' ? failingAdapter(config) : adapter(config)
  await renderScreen(context, 'Settings')
  await pressButton('Delete account')

  await pressButton('Delete my account')

  expect(await screen.findByText('server_error')).toBeOnTheScreen()
  expect(await context.services.tokenStorage.getToken()).not.toBeNull()
})

test('the deletion sheet warns that the plan is cancelled in the store', async () => {
  const context = createTestContext()
  context.data.account.subscription_tier = 'monthly'
  await renderScreen(context, 'Settings')

  await pressButton('Delete account')

  expect(
    screen.getByText(/^This doesn't cancel your monthly plan/)
  ).toBeOnTheScreen()
})

test('the notification row asks for an undetermined permission', async () => {
  const context = createTestContext()
  context.services.controls.setPermission('notifications', 'undetermined')
  await renderScreen(context, 'Settings')
  await screen.findByText('Off')

  await pressButton(/^Notifications/)

  expect(await screen.findByText('On')).toBeOnTheScreen()
})

test('the licence of Inter can be read', async () => {
  await renderScreen(createTestContext(), 'Settings')
  await pressButton('Licences')

  await pressButton(/^Inter/)

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen()
})
