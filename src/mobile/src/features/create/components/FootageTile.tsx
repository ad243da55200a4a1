import Play from 'lucide-react-native/icons/play'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ProgressBar } from '@/components/ProgressBar'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import {
  formatUploadStage,
  measureUploads,
} from '@/features/uploads/utils/uploadProgress'
import { type FootageItem, getCropCenterX } from '../utils/footage'
import type { TrimChange } from '../utils/trimRange'
import { CropNotice } from './CropNotice'
import { FootageFailure } from './FootageFailure'
import { RecordingFrame } from './RecordingFrame'
import { SoundSwitches } from './SoundSwitches'
import { TrimBar } from './TrimBar'
import { TrimmedDuration } from './TrimmedDuration'

// The screen's margin, then the card's border and padding.
const SIDE_INSET = spacing.lg + 1 + spacing.md

type FootageTileProps = {
  item: FootageItem
  onPreview: () => void
  onRemove: () => void
}

export function FootageTile({ item, onPreview, onRemove }: FootageTileProps) {
  const { t } = useTranslation('create')
  const colors = useColors()
  const isOnline = useIsOnline()
  const barWidth = useWindowDimensions().width - 2 * SIDE_INSET
  const [drag, setDrag] = useState<TrimChange | null>(null)
  const { name, upload, clip, errorCode, selection } = item

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={t('footage.preview', { name })}
          disabled={!clip && !upload?.file}
          onPress={onPreview}
          style={styles.title}
        >
          <View
            style={[
              styles.playBadge,
              { backgroundColor: colors.surfaceVariant },
            ]}
          >
            <Play size={12} color={colors.text} fill={colors.text} />
          </View>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
        </Touchable>
        {upload && !errorCode && !drag ? (
          <AppText variant="secondary" color="textSecondary" isTabular>
            {formatUploadStage(upload, isOnline)}
          </AppText>
        ) : (
          <TrimmedDuration trim={errorCode ? null : item.trim} drag={drag} />
        )}
        <Touchable
          aria-label={t('footage.remove', { name })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <X size={18} color={colors.textSecondary} />
        </Touchable>
      </View>
      {errorCode ? (
        <FootageFailure item={item} errorCode={errorCode} />
      ) : (
        <>
          <TrimBar item={item} width={barWidth} onDrag={setDrag}>
            <RecordingFrame clipId={selection.clipId} />
          </TrimBar>
          <View style={styles.progress}>
            {upload && (
              <ProgressBar
                progress={measureUploads([upload]).progress}
                label={t('footage.uploadProgress', { name })}
              />
            )}
          </View>
          {clip?.is_product_cropped && (
            <CropNotice
              clip={clip}
              followProduct={selection.followProduct}
              centerX={getCropCenterX(item)}
            />
          )}
          <SoundSwitches item={item} />
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
    paddingRight: spacing.sm,
  },
  playBadge: { padding: 7, borderRadius: radius.pill },
  name: { flexShrink: 1 },
  removeButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.md,
  },
  // Keeps its height after the upload, so that the tiles below do not move.
  progress: { height: 4, marginTop: 6 },
})
