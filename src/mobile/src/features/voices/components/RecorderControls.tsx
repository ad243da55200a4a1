import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { spacing } from '@/components/theme'
import { PermissionBanner } from '@/features/permissions/components/PermissionBanner'
import { ShutterButton } from '@/features/recording/components/ShutterButton'
import type { VoiceRecorder } from '../hooks/useVoiceRecorder'
import { RecordingMeter } from './RecordingMeter'

type RecorderControlsProps = {
  recorder: VoiceRecorder
  targetDurationMs?: number
  /** Disables recording and says why. */
  blockedReason?: string
}

/** The record button, below the recorder's status. */
export function RecorderControls({
  recorder,
  targetDurationMs,
  blockedReason,
}: RecorderControlsProps) {
  const { t } = useTranslation('voices')
  const { status, elapsedMs, levels } = recorder
  if (recorder.isMicrophoneDenied) {
    return <PermissionBanner permission="microphone" />
  }

  const isRecording = status === 'recording' || status === 'stopping'
  return (
    <View style={styles.controls}>
      {(status === 'idle' || status === 'starting') && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {blockedReason ?? t('recorder.hint')}
        </AppText>
      )}
      {isRecording && (
        <RecordingMeter
          elapsedMs={elapsedMs}
          levels={levels}
          targetDurationMs={targetDurationMs}
        />
      )}
      {status === 'failed' && (
        <Banner tone="error" message={t('recorder.failed')} />
      )}
      <View style={styles.shutter}>
        <ShutterButton
          isRecording={isRecording}
          isDisabled={
            blockedReason !== undefined ||
            status === 'starting' ||
            status === 'stopping'
          }
          onPress={
            isRecording ? recorder.stopRecording : recorder.startRecording
          }
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingTop: spacing.xs },
  shutter: { alignSelf: 'center' },
})
