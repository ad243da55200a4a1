import Check from 'lucide-react-native/icons/check'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { radius, spacing } from '@/components/theme'
import { useHardwareBack } from '@/components/useHardwareBack'
import type { Recording } from '@/features/uploads/clipUploads'
import { useServices } from '@/services/ServicesContext'
import { formatClockTime } from '@/utils/formatTime'

type RecordingReviewProps = {
  recording: Recording
  label: string
  onKeep: () => void
  onDiscard: () => void
}

export function RecordingReview({
  recording,
  label,
  onKeep,
  onDiscard,
}: RecordingReviewProps) {
  const { t } = useTranslation('recording')
  const { files, VideoPlayer } = useServices()
  const [isConfirming, setIsConfirming] = useState(false)
  useHardwareBack(!isConfirming, () => setIsConfirming(true))

  return (
    <Screen
      isScrollable={false}
      hasFooterDivider={false}
      header={
        <ScreenHeader
          title={label || t('reviewTitle')}
          onLeadingPress={() => setIsConfirming(true)}
        />
      }
      footer={
        <View style={styles.actions}>
          <Button
            label={t('retake')}
            icon={RotateCcw}
            variant="secondary"
            onPress={onDiscard}
            style={styles.fill}
          />
          <Button
            label={t('keep')}
            icon={Check}
            onPress={onKeep}
            style={styles.fill}
          />
        </View>
      }
    >
      <View style={styles.player}>
        <VideoPlayer
          uri={files.getUri(recording.file.path)}
          isPaused={isConfirming}
          isLooping
          resizeMode="contain"
          style={styles.fill}
        />
        <Badge
          tone="scrim"
          label={formatClockTime(recording.durationMs)}
          style={styles.duration}
        />
      </View>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  player: {
    flex: 1,
    alignSelf: 'center',
    aspectRatio: 9 / 16,
    maxWidth: '100%',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  duration: { position: 'absolute', left: spacing.md, bottom: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
})
