import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native'
import { useEffect } from 'react'
import { useTheme } from 'react-native-paper'
import { useColors } from '@/components/useColors'
import { AccountGate } from '@/features/auth/components/AccountGate'
import { useSessionStore } from '@/features/auth/sessionStore'
import { CrashBoundary } from '@/features/errors/components/CrashBoundary'
import { useServices } from '@/services/ServicesContext'
import { BackgroundTasks } from './BackgroundTasks'
import { navigationRef } from './navigationRef'
import { RootStack } from './RootStack'

export function RootNavigator() {
  const { splash } = useServices()
  const { background } = useColors()
  const baseTheme = useTheme().dark ? DarkTheme : DefaultTheme
  const status = useSessionStore(({ session }) => session.status)
  const isRestoring = status === 'restoring'

  useEffect(() => {
    if (!isRestoring) {
      void splash.hide()
    }
  }, [isRestoring, splash])

  if (isRestoring) {
    return null
  }
  const isSignedIn = status === 'signedIn'
  const container = (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
    >
      <RootStack isSignedIn={isSignedIn} />
      {isSignedIn && <BackgroundTasks />}
    </NavigationContainer>
  )
  return (
    <CrashBoundary>
      {isSignedIn ? <AccountGate>{container}</AccountGate> : container}
    </CrashBoundary>
  )
}
