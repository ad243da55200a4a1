import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import { StyleSheet, View } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { AppText } from './AppText'
import { radius, spacing } from './theme'
import { hideToast, useToastStore } from './toast'
import { useAnnouncement } from './useAnnouncement'
import { useColors } from './useColors'

const TONE_ICONS = { success: CircleCheck, error: CircleAlert, info: Info }
const TONE_DURATIONS_MS = { success: 3000, error: 6000, info: 4000 }
const FOOTER_HEIGHT = 78

export function ToastHost() {
  const colors = useColors()
  const { sequenceNumber, message, tone, isVisible } = useToastStore()
  const Icon = TONE_ICONS[tone]
  useAnnouncement(isVisible ? message : null)
  return (
    <Snackbar
      key={sequenceNumber}
      visible={isVisible}
      onDismiss={hideToast}
      duration={TONE_DURATIONS_MS[tone]}
      wrapperStyle={styles.wrapper}
      pointerEvents="none"
      style={styles.toast}
    >
      <View role="alert" style={styles.row}>
        <Icon size={18} color={colors.background} />
        <AppText variant="bodyMedium" color="background" style={styles.message}>
          {message}
        </AppText>
      </View>
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  wrapper: { bottom: FOOTER_HEIGHT },
  toast: { marginHorizontal: spacing.lg, borderRadius: radius.button },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
})
