import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { radius, spacing } from '@/components/theme'
import { formatClockTime } from '@/utils/formatTime'

const TICK_INTERVAL_MS = 200
const COUNTDOWN_THRESHOLD_MS = 15_000

export function RecordingTimer({ startTimeMs }: { startTimeMs: number }) {
  const { t } = useTranslation('recording')
  const { limits } = useConfig()
  const [elapsedMs, setElapsedMs] = useState(0)
  const remainingMs = Math.max(0, limits.clip_max_duration_ms - elapsedMs)

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedMs(Date.now() - startTimeMs),
      TICK_INTERVAL_MS
    )
    return () => clearInterval(timer)
  }, [startTimeMs])

  return (
    <View accessible role="timer" style={styles.pill}>
      <AppText variant="bodyStrong" color="onScrim" isTabular>
        {remainingMs < COUNTDOWN_THRESHOLD_MS
          ? t('timeLeft', { time: formatClockTime(remainingMs) })
          : formatClockTime(elapsedMs)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: '#D92D20',
  },
})
