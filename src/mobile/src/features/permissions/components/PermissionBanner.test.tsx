import { act, screen } from '@testing-library/react-native'
import { pressControl } from '../../../../dev/testing/interactions'
import {
  createTestContext,
  renderScreen,
} from '../../../../dev/testing/renderApp'

test.each(['camera', 'microphone'] as const)(
  'a denied %s blocks recording',
  async (name) => {
    const context = createTestContext()
    context.services.controls.setPermission(name, 'denied')

    await renderScreen(context, 'Record')

    expect(
      await screen.findByRole('button', { name: 'Open settings' })
    ).toBeOnTheScreen()
    expect(screen.queryByTestId('camera')).toBeNull()
  }
)

test('the banner clears on return from the system settings', async () => {
  const context = createTestContext()
  const { setForeground, setPermission } = context.services.controls
  setPermission('camera', 'denied')
  await renderScreen(context, 'Record')
  await pressControl('Open settings')

  setPermission('camera', 'granted')
  await act(() => setForeground(true))

  expect(await screen.findByTestId('camera')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull()
})
