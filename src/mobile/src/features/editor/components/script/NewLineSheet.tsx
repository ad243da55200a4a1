import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Sheet } from '@/components/Sheet'
import { radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import { formatClockTime } from '@/utils/formatTime'
import type { LineInput } from '../../edits/lineEdits'
import type { AdDraft } from '../../hooks/useAdDraft'
import { useLineForm } from '../../hooks/useLineForm'
import { convertFramesToMs } from '../../timeline/frames'
import { LineField } from '../LineField'
import { LineFormActions } from '../LineFormActions'
import { SegmentThumbnail } from '../SegmentThumbnail'

type NewLineSheetProps = {
  draft: AdDraft
  isVisible: boolean
  onRevoice: (line: LineInput) => void
  onClose: () => void
}

export function NewLineSheet({
  draft,
  isVisible,
  onRevoice,
  onClose,
}: NewLineSheetProps) {
  const { t } = useTranslation('editor')
  const colors = useColors()
  const [selectedSegmentId, setSelectedSegmentId] = useState<string>()
  const { segments, voice_lines: lines } = draft.timeline
  const selectedSegment =
    segments.find(({ id }) => id === selectedSegmentId) ??
    segments.find(({ id }) => !lines.some((line) => line.segment_id === id)) ??
    segments[0]
  const form = useLineForm(
    draft,
    { segment_id: selectedSegment.id, text: '' },
    { onRevoice, onClose }
  )

  return (
    <Sheet
      isVisible={isVisible}
      title={t('line.add')}
      onClose={onClose}
      footer={<LineFormActions form={form} />}
    >
      <LineField form={form} />
      <AppText variant="secondaryStrong">{t('review.startsWith')}</AppText>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('review.startsWith')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        {draft.schedule.segments.map(({ segment, startFrame }) => {
          const isSelected = segment === selectedSegment
          return (
            <Touchable
              key={segment.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setSelectedSegmentId(segment.id)}
              style={styles.option}
            >
              <View
                style={[
                  styles.ring,
                  isSelected && { borderColor: colors.primary },
                ]}
              >
                <SegmentThumbnail
                  segment={segment}
                  clip={draft.context.clips[segment.clip_id]}
                  width={42}
                  height={64}
                />
              </View>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                isTabular
              >
                {formatClockTime(convertFramesToMs(startFrame))}
              </AppText>
            </Touchable>
          )
        })}
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: spacing.xs },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.input,
  },
})
