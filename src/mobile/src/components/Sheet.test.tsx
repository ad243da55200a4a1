import { act, render, screen } from '@testing-library/react-native'
import { Keyboard, Text } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils'
import { PaperProvider } from 'react-native-paper'
import '@/i18n'
import { lightPaperTheme } from './paperThemes'
import { Sheet } from './Sheet'
import { SheetHost } from './SheetHost'

function ScreenWithSheet({ isVisible = true, onClose = () => {} }) {
  return (
    <GestureHandlerRootView>
      <PaperProvider theme={lightPaperTheme}>
        <SheetHost>
          <Text>Screen content</Text>
          <Sheet isVisible={isVisible} title="Options" onClose={onClose} />
        </SheetHost>
      </PaperProvider>
    </GestureHandlerRootView>
  )
}

afterEach(() => jest.restoreAllMocks())

test('an open sheet hides the screen from screen readers', async () => {
  await render(<ScreenWithSheet isVisible />)

  expect(screen.getByRole('heading', { name: 'Options' })).toBeOnTheScreen()
  expect(screen.queryByText('Screen content')).toBeNull()
})

test('closing a sheet exposes the screen to screen readers again', async () => {
  await render(<ScreenWithSheet isVisible />)

  await screen.rerender(<ScreenWithSheet isVisible={false} />)

  expect(screen.getByText('Screen content')).toBeOnTheScreen()
})

test('opening a sheet dismisses the keyboard', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true)
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

  await render(<ScreenWithSheet isVisible />)

  expect(dismissKeyboard).toHaveBeenCalledTimes(1)
})

test.each([
  ['a long drag', { translationY: 120, velocityY: 0 }, 1],
  ['a fast drag', { translationY: 20, velocityY: 1200 }, 1],
  ['a short, slow drag', { translationY: 20, velocityY: 100 }, 0],
])(
  '%s (%j) calls onClose %d times',
  async (_name, event, expectedCallCount) => {
    const onClose = jest.fn()
    await render(<ScreenWithSheet onClose={onClose} />)

    await act(() =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [event])
    )

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount)
  }
)
