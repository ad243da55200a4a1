import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { Banner } from '@/components/Banner'
import { spacing } from '@/components/theme'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { PermissionBanner } from '@/features/permissions/components/PermissionBanner'
import { ShutterButton } from '@/features/recording/components/ShutterButton'
import { formatClockTime } from '@/utils/formatTime'
import type { VoiceRecorder } from '../hooks/useVoiceRecorder'
import { getBarHeight, getMeterLevels, classifyLoudness } from '../utils/levels'
import { FluidWaveform } from './FluidWaveform'

const METER_LEVEL_COUNT = 64
const METER_DURATION_MS = 6400
const MIN_METER_PROGRESS = 0.1

type RecorderControlsProps = {
  recorder: VoiceRecorder
  /** Shown beside the timer and as the meter's progress. */
  targetDurationMs?: number
  /** Disables recording and says why. */
  blockedReason?: string
}

/** The level meter, the timer and the record button. */
export function RecorderControls({
  recorder,
  targetDurationMs,
  blockedReason,
}: RecorderControlsProps) {
  const { t } = useTranslation('voices')
  const isShortWindow = useIsShortWindow()
  const { status, elapsedMs, levels } = recorder
  if (recorder.isMicrophoneDenied) {
    return <PermissionBanner permission="microphone" />
  }

  const isRecording = status === 'recording' || status === 'stopping'
  const meterProgress = Math.min(
    1,
    MIN_METER_PROGRESS +
      ((1 - MIN_METER_PROGRESS) * elapsedMs) /
        (targetDurationMs ?? METER_DURATION_MS)
  )
  const loudness = classifyLoudness(levels)
  return (
    <View style={styles.controls}>
      {status === 'failed' && (
        <Banner tone="error" message={t('recorder.failed')} />
      )}
      {isRecording ? (
        <>
          <FluidWaveform
            levels={getMeterLevels(
              levels,
              meterProgress,
              METER_LEVEL_COUNT
            ).map(getBarHeight)}
            height={isShortWindow ? 32 : 64}
            progress={meterProgress}
          />
          <View style={styles.timer}>
            <AppText role="timer" variant="subtitle" isTabular>
              {formatClockTime(elapsedMs)}
            </AppText>
            {targetDurationMs !== undefined && (
              <AppText color="textSecondary" isTabular>
                {elapsedMs < targetDurationMs
                  ? t('recorder.target', {
                      time: formatClockTime(targetDurationMs),
                    })
                  : t('recorder.targetReached')}
              </AppText>
            )}
          </View>
          <Badge
            label={t(`recorder.level.${loudness ?? 'listening'}`)}
            tone={
              loudness === 'quiet' || loudness === 'loud'
                ? 'warning'
                : 'neutral'
            }
            icon={loudness === 'good' ? Check : undefined}
            iconColor="accent"
            style={styles.centered}
          />
        </>
      ) : (
        <AppText variant="secondary" color="textSecondary" align="center">
          {blockedReason ?? t('recorder.hint')}
        </AppText>
      )}
      <View style={styles.centered}>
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
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg },
  timer: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  centered: { alignSelf: 'center' },
})
