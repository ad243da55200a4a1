import { act, screen, waitFor } from '@testing-library/react-native'
import { navigationRef } from '@/navigation/navigationRef'
import { addProject, addReadyAd } from '../../../../dev/testing/factories'
import {
  createTestContext,
  renderApp,
  type TestContext,
} from '../../../../dev/testing/renderApp'

async function renderHome(context: TestContext) {
  await renderApp(context)
  await screen.findByText('Morning Mug')
}

function getRouteNames() {
  return navigationRef.getRootState()?.routes.map(({ name }) => name)
}

describe('a tap', () => {
  test('opens Finish with Project behind it', async () => {
    const context = createTestContext()
    const ad = addReadyAd(context.data)
    await renderHome(context)

    context.services.controls.tapNotification({
      projectId: ad.project_id,
      adId: ad.id,
    })

    await waitFor(() =>
      expect(getRouteNames()).toEqual(['Home', 'Project', 'Finish'])
    )
  })

  test('that launches the app opens Finish for its ad', async () => {
    const context = createTestContext()
    const ad = addReadyAd(context.data)
    context.services.controls.tapNotification({
      projectId: ad.project_id,
      adId: ad.id,
    })

    await renderApp(context)

    await screen.findByRole('button', { name: 'Review script' })
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Finish',
      params: { adId: ad.id },
    })
  })

  test('opens Project while the ad is not ready', async () => {
    const context = createTestContext()
    const project = addProject(context.data)
    await renderHome(context)

    context.services.controls.tapNotification({
      projectId: project.id,
      adId: project.ads[0].id,
    })

    await waitFor(() => expect(getRouteNames()).toEqual(['Home', 'Project']))
  })
})

describe('leaving the app mid-render', () => {
  async function leaveDuringRender(pushToken: string | null) {
    const context = createTestContext()
    context.services.push.register = async () => pushToken
    addProject(context.data)
    await renderHome(context)
    await waitFor(() => expect(context.data.account.push_token).toBe(pushToken))
    await act(() => context.services.controls.setForeground(false))
    return context.services.controls
  }

  test('schedules a reminder without a remote token', async () => {
    const controls = await leaveDuringRender(null)

    expect(controls.getScheduledNotifications()).toMatchObject([
      { body: 'Tap to see the latest on Morning Mug.' },
    ])
  })

  test('schedules nothing when the server has a token', async () => {
    const controls = await leaveDuringRender('token-1')

    expect(controls.getScheduledNotifications()).toEqual([])
  })

  test('and returning cancels the reminder', async () => {
    const controls = await leaveDuringRender(null)

    await act(() => controls.setForeground(true))

    expect(controls.getScheduledNotifications()).toEqual([])
  })
})

test.each([
  ['a running ad', 'granted', addProject],
  ['only finished ads', 'undetermined', addReadyAd],
])(
  'with %s, the notification permission ends as %s',
  async (_description, expectedStatus, addRecords) => {
    const context = createTestContext()
    const { controls, permissions } = context.services
    controls.setPermission('notifications', 'undetermined')
    addRecords(context.data)

    await renderHome(context)

    await waitFor(async () =>
      expect(await permissions.check('notifications')).toBe(expectedStatus)
    )
  }
)
