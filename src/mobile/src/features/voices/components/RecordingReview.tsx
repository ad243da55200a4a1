import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ErrorBanner } from '@/components/ErrorBanner'
import { spacing } from '@/components/theme'
import { useServices } from '@/services/ServicesContext'
import type { LocalFile } from '@/services/types'
import { formatClockTime } from '@/utils/formatTime'
import { useAudioPlayback } from '../hooks/useAudioPlayback'
import type { RecordingSender } from '../hooks/useSendRecording'
import type { VoiceRecorder } from '../hooks/useVoiceRecorder'
import { getBarHeight } from '../utils/levels'
import { FluidWaveform } from './FluidWaveform'
import { PlaybackButton } from './PlaybackButton'

type RecordingReviewProps = {
  file: LocalFile
  recorder: VoiceRecorder
  sender: RecordingSender
  minDurationMs: number
}

/** Listen back, then send the recording or record it again. */
export function RecordingReview({
  file,
  recorder,
  sender,
  minDurationMs,
}: RecordingReviewProps) {
  const { t } = useTranslation('voices')
  const { files } = useServices()
  const playback = useAudioPlayback(() => files.getUri(file.path))
  const isTooShort = recorder.elapsedMs < minDurationMs

  return (
    <>
      <Card style={styles.player}>
        <PlaybackButton playback={playback} name={t('review.recording')} />
        <View style={styles.waveform}>
          <FluidWaveform
            levels={recorder.levels.map(getBarHeight)}
            height={36}
            progress={playback.isPlaying ? playback.progress : 1}
          />
        </View>
        <AppText variant="bodyStrong" isTabular>
          {formatClockTime(recorder.elapsedMs)}
        </AppText>
      </Card>
      <ErrorBanner error={sender.error} />
      {isTooShort ? (
        <Banner
          message={t('review.tooShort', { seconds: minDurationMs / 1000 })}
        />
      ) : (
        <Button
          label={
            sender.isSending
              ? t('review.sending', {
                  percent: Math.round(sender.progress * 100),
                })
              : t('review.send')
          }
          isLoading={sender.isSending}
          requiresNetwork
          onPress={() => sender.sendRecording(file)}
        />
      )}
      <Button
        label={t('review.retake')}
        icon={RotateCcw}
        variant={isTooShort ? 'primary' : 'secondary'}
        isDisabled={sender.isSending}
        onPress={() => {
          sender.clearError()
          recorder.discardRecording()
        }}
      />
    </>
  )
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  waveform: { flex: 1 },
})
