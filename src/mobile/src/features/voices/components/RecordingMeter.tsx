import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { spacing } from '@/components/theme'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { formatClockTime } from '@/utils/formatTime'
import { classifyLoudness, getBarHeight, getMeterLevels } from '../utils/levels'
import { FluidWaveform } from './FluidWaveform'

const METER_LEVEL_COUNT = 64
const METER_DURATION_MS = 6400
const MIN_METER_PROGRESS = 0.1

type RecordingMeterProps = {
  elapsedMs: number
  levels: number[]
  /** Shown beside the timer and as the waveform's progress. */
  targetDurationMs?: number
}

/** The waveform, timer and loudness of a running recording. */
export function RecordingMeter({
  elapsedMs,
  levels,
  targetDurationMs,
}: RecordingMeterProps) {
  const { t } = useTranslation('voices')
  const isShortWindow = useIsShortWindow()
  const elapsedFraction = Math.min(
    1,
    elapsedMs / (targetDurationMs ?? METER_DURATION_MS)
  )
  const meterProgress =
    MIN_METER_PROGRESS + (1 - MIN_METER_PROGRESS) * elapsedFraction
  const loudness = classifyLoudness(levels)
  return (
    <>
      <FluidWaveform
        levels={getMeterLevels(levels, meterProgress, METER_LEVEL_COUNT).map(
          getBarHeight
        )}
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
          loudness === 'quiet' || loudness === 'loud' ? 'warning' : 'neutral'
        }
        icon={loudness === 'good' ? Check : undefined}
        iconColor="accent"
        style={styles.badge}
      />
    </>
  )
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  badge: { alignSelf: 'center' },
})
