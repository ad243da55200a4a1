import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { ScrollView, StatusBar, StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ErrorIcon } from '@/components/ErrorState'
import { StateMessage } from '@/components/StateMessage'
import { spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'

/** Replaces the navigator, on which `Screen` and the status bar style depend. */
export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('crash')
  const colors = useColors()
  const isDark = useTheme().dark
  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <StateMessage
          picture={<ErrorIcon icon={CircleAlert} />}
          title={t('title')}
          message={t('message')}
        >
          <AppText
            variant="label"
            color="textSecondary"
            align="center"
            numberOfLines={3}
          >
            {String(error)}
          </AppText>
        </StateMessage>
      </ScrollView>
      <Button
        label={t('restart')}
        icon={RotateCw}
        onPress={resetErrorBoundary}
        style={styles.button}
      />
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  button: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
})
