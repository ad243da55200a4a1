import { createTestContext, renderScreen } from '../../dev/testing/renderApp'
import { navigationRef } from './navigationRef'

test.each([
  ['Settings', 'dark'],
  ['CreateVoice', 'light'],
] as const)(
  'in the light theme, %s has %s status bar text',
  async (routeName, statusBarStyle) => {
    await renderScreen(createTestContext(), routeName)

    expect(navigationRef.getCurrentOptions()).toMatchObject({ statusBarStyle })
  }
)
