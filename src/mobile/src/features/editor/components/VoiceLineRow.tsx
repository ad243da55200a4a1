import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/components/theme'
import { useToastStore } from '@/components/toast'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import type { AdDraft } from '../hooks/useAdDraft'
import type { LineTarget } from '../hooks/useLineForm'
import { useLineIndex } from '../hooks/useLineIndex'
import type { Playback } from '../hooks/usePlayback'
import type { TakePlayback } from '../hooks/useTakePlayback'
import { TakeButton } from './TakeButton'

export const VOICE_LINE_ROW_HEIGHT = 62

type VoiceLineRowProps = {
  draft: AdDraft
  playback: Playback
  takePlayback: TakePlayback
  onEdit: (target: LineTarget) => void
  onAdd: () => void
}

/** Shows the last line that has started at the playhead. */
export function VoiceLineRow({
  draft,
  playback,
  takePlayback,
  onEdit,
  onAdd,
}: VoiceLineRowProps) {
  const { t } = useTranslation('editor')
  const colors = useColors()
  const lineIndex = useLineIndex(playback, draft.schedule)
  const isToastVisible = useToastStore(({ isVisible }) => isVisible)
  const rowStyle = [styles.row, isToastVisible && styles.underToast]

  if (lineIndex === -1) {
    return (
      <Card style={rowStyle}>
        <Button
          label={t('line.addHere')}
          icon={Plus}
          variant="text"
          size="small"
          onPress={onAdd}
          style={styles.addButton}
        />
      </Card>
    )
  }
  const { line } = draft.schedule.lines[lineIndex]
  return (
    <Card style={rowStyle}>
      <TakeButton
        line={line}
        isPending={draft.pendingLineIds.includes(line.id)}
        playback={takePlayback}
        onEdit={() => onEdit(line)}
      />
      <Touchable
        aria-label={t('line.edit', { text: line.text })}
        onPress={() => onEdit(line)}
        style={styles.editButton}
      >
        <AppText
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.text}
        >
          {line.text}
        </AppText>
        <Pencil size={18} color={colors.textSecondary} />
      </Touchable>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: {
    height: VOICE_LINE_ROW_HEIGHT - spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
  },
  // A toast overlaps the upper half of the row, which would cut its text.
  underToast: { opacity: 0 },
  editButton: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  addButton: { flex: 1 },
  // Two lines fit the row at the largest text size.
  text: { flex: 1, lineHeight: 18 },
})
