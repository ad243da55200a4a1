import { screen, userEvent } from '@testing-library/react-native'
import { SIGN_IN_CODE } from '../../dev/api/routes/account'
import { failRequests } from '../../dev/testing/interceptRequests'
import {
  createTestContext,
  renderApp,
  setOnline,
} from '../../dev/testing/renderApp'

async function requestCode(email: string) {
  await userEvent.paste(await screen.findByLabelText('Email address'), email)
  await userEvent.press(screen.getByRole('button', { name: 'Email me a code' }))
}

async function enterCode(code: string) {
  await userEvent.paste(await screen.findByLabelText('Six-digit code'), code)
}

test('the right code leads to Home with the welcome credits', async () => {
  await renderApp(createTestContext({ isSignedIn: false }))

  await requestCode('new@example.com')
  await enterCode(SIGN_IN_CODE)

  expect(
    await screen.findByRole('button', { name: 'Balance: 60 credits' })
  ).toBeOnTheScreen()
})

test('a code pasted with its surrounding text signs in', async () => {
  await renderApp(createTestContext({ isSignedIn: false }))

  await requestCode('new@example.com')
  await enterCode('Your code: 246 810')

  expect(await screen.findByText('Create your first ad')).toBeOnTheScreen()
})

test('case and outer spaces of the address are ignored', async () => {
  await renderApp(createTestContext({ isSignedIn: false }))

  await requestCode(' New@Example.com ')

  expect(
    await screen.findByText(/code to new@example\.com\./)
  ).toBeOnTheScreen()
})

test('an address without a domain gets an error beside the field', async () => {
  await renderApp(createTestContext({ isSignedIn: false }))

  await requestCode('new@')

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter an email address, like you@example.com.'
  )
})

test('a wrong code says so', async () => {
  await renderApp(createTestContext({ isSignedIn: false }))

  await requestCode('new@example.com')
  await enterCode('000000')

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "That code isn't right. Check the email and try again."
  )
})

test('the right code can be typed straight after a wrong one', async () => {
  await renderApp(createTestContext({ isSignedIn: false }))
  await requestCode('new@example.com')
  await enterCode('000000')
  await screen.findByRole('alert')

  await userEvent.type(screen.getByLabelText('Six-digit code'), SIGN_IN_CODE)

  expect(await screen.findByText('Create your first ad')).toBeOnTheScreen()
})

test('too many tries show the time to wait', async () => {
  const context = createTestContext({ isSignedIn: false })
  failRequests(context, 'POST /auth/code/request', {
    status: 429,
    code: 'rate_limited',
    headers: { 'retry-after': '540' },
  })
  await renderApp(context)

  await requestCode('new@example.com')

  expect(
    await screen.findByText('Too many tries. Wait 9 minutes, then try again.')
  ).toBeOnTheScreen()
})

test('sending a code is disabled without a network', async () => {
  const context = createTestContext({ isSignedIn: false })
  await renderApp(context)

  await setOnline(context, false)

  expect(
    await screen.findByRole('button', { name: 'Needs internet connection' })
  ).toBeDisabled()
})
