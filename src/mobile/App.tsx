import '@/i18n'
import { QueryClientProvider } from '@tanstack/react-query'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context'
import type { ApiSettings } from '@/api/httpClient'
import { queryClient } from '@/api/queryClient'
import { darkPaperTheme, lightPaperTheme } from '@/components/paperThemes'
import { ToastHost } from '@/components/ToastHost'
import { TokenRevoker } from '@/features/auth/components/TokenRevoker'
import { useAppStartup } from '@/features/auth/hooks/useAppStartup'
import { RootNavigator } from '@/navigation/RootNavigator'
import { ServicesProvider } from '@/services/ServicesContext'
import type { Services } from '@/services/types'

type AppProps = { services: Services; api: ApiSettings }

export function App({ services, api }: AppProps) {
  const theme = useColorScheme() === 'dark' ? darkPaperTheme : lightPaperTheme
  useAppStartup(services, api)

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={theme}>
              <RootNavigator />
              <ToastHost />
              <TokenRevoker />
            </PaperProvider>
          </QueryClientProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
