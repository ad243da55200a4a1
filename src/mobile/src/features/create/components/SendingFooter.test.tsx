import { act, render, screen } from '@testing-library/react-native'
import { DarkTheme } from '@/components/DarkTheme'
import '@/i18n'
import { SendingFooter } from './SendingFooter'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test.each([
  [14_000, /This takes a moment/],
  [15_000, /taking longer than usual/],
])('after %i ms, the note matches %s', async (elapsedMs, expected) => {
  await render(<SendingFooter />, { wrapper: DarkTheme })

  await act(() => jest.advanceTimersByTime(elapsedMs))

  expect(screen.getByText(expected)).toBeOnTheScreen()
})
