import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import { StyleSheet, View } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { AppText } from './AppText'
import { darkColors, radius, spacing } from './theme'
import { hideToast, useToastStore } from './toast'
import { useAnnouncement } from './useAnnouncement'
import { usePaperMotionTheme } from './usePaperMotionTheme'

const TONE_ICONS = { success: CircleCheck, error: CircleAlert, info: Info }
const TONE_ICON_COLORS = {
  success: darkColors.accent,
  error: darkColors.error,
  info: darkColors.text,
}
const TONE_DURATIONS_MS = { success: 3000, error: 6000, info: 4000 }
const FOOTER_HEIGHT = 78

export function ToastHost() {
  const { sequenceNumber, message, tone, isVisible } = useToastStore()
  const motionTheme = usePaperMotionTheme()
  const Icon = TONE_ICONS[tone]
  useAnnouncement(isVisible ? message : null)
  return (
    <Snackbar
      key={sequenceNumber}
      visible={isVisible}
      onDismiss={hideToast}
      duration={TONE_DURATIONS_MS[tone]}
      theme={motionTheme}
      wrapperStyle={styles.wrapper}
      pointerEvents="none"
      style={styles.toast}
      contentStyle={styles.content}
    >
      <View role="alert" style={styles.row}>
        <Icon size={20} color={TONE_ICON_COLORS[tone]} style={styles.icon} />
        <AppText variant="bodyMedium" color="onScrim" style={styles.message}>
          {message}
        </AppText>
      </View>
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  wrapper: { bottom: FOOTER_HEIGHT, alignItems: 'center' },
  toast: {
    marginHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    // One fill for both themes, since media screens are dark in the light theme too.
    backgroundColor: darkColors.surfaceVariant,
    borderColor: darkColors.outline,
    borderWidth: 1,
  },
  // Replaces Paper's `flex: 1`, so that the toast is as wide as its message.
  content: { flex: -1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { flexShrink: 0 },
  message: { flexShrink: 1 },
})
