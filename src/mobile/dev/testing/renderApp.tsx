import { CommonActions } from '@react-navigation/native'
import { act, render, screen } from '@testing-library/react-native'
import type { AxiosAdapter } from 'axios'
import { ACCOUNT_ID_KEY } from '@/features/auth/session'
import { navigationRef } from '@/navigation/navigationRef'
import type { RootStackParamList, RouteName } from '@/navigation/types'
import { App } from '../../App'
import { createInMemoryApi } from '../api/createInMemoryApi'
import { createDatabase, createSession } from '../api/database'
import type { AccountData, Database } from '../api/types'
import {
  createFakeServices,
  type FakeServices,
} from '../services/createFakeServices'
import { createFakeStorage } from '../services/fakeStorage'
import { TEST_MEDIA } from './testMedia'

const EMAIL = 'seller@example.com'

export type TestContext = {
  services: FakeServices
  database: Database
  /** The account's records in the in-memory API, to arrange and to assert on. */
  data: AccountData
  /** Replace it before `renderApp` to delay or fail requests. */
  adapter: AxiosAdapter
}

/** Creates a phone and an in-memory API with one account, signed in by default. */
export function createTestContext({
  services = createFakeServices(),
  isSignedIn = true,
} = {}): TestContext {
  const database = createDatabase()
  const { token, user } = createSession(database, EMAIL, TEST_MEDIA)
  if (isSignedIn) {
    void services.tokenStorage.setToken(token)
    services.storage.setItem(ACCOUNT_ID_KEY, user.id)
  }
  const adapter = createInMemoryApi(
    { storage: createFakeStorage(), media: TEST_MEDIA, stepIntervalMs: 10 },
    database
  )
  return { services, database, data: database.accountsByEmail[EMAIL], adapter }
}

export async function renderApp({
  services,
  adapter,
}: TestContext): Promise<void> {
  await render(
    <App services={services} api={{ baseUrl: '/api/v1', adapter }} />
  )
}

/** Renders the app and opens the screen `name` on top of Home. */
export async function renderScreen<Name extends RouteName>(
  context: TestContext,
  name: Name,
  params?: RootStackParamList[Name]
): Promise<void> {
  await renderApp(context)
  await screen.findByRole('button', { name: 'Create an ad' })
  await act(() => navigationRef.dispatch(CommonActions.navigate(name, params)))
}

export async function relaunchApp(context: TestContext): Promise<void> {
  await screen.unmount()
  await renderApp(context)
}

export async function setOnline(
  { services }: TestContext,
  isOnline: boolean
): Promise<void> {
  await act(() => services.controls.setOnline(isOnline))
}
