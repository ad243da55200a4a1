import Plus from 'lucide-react-native/icons/plus'
import {
  type ComponentRef,
  type PropsWithChildren,
  useEffect,
  useRef,
  useState,
} from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { spacing } from '@/components/theme'
import type { LineInput } from '../../edits/lineEdits'
import type { AdDraft } from '../../hooks/useAdDraft'
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible'
import type { TakePlayback } from '../../hooks/useTakePlayback'
import { ScriptLineCard } from './ScriptLineCard'

type ScriptLineListProps = PropsWithChildren<{
  draft: AdDraft
  takePlayback: TakePlayback
  onAdd: () => void
  onRemove: (line: LineInput) => void
}>

/** Keeps the card being edited above the keyboard. `children` precede the lines. */
export function ScriptLineList({
  draft,
  takePlayback,
  onAdd,
  onRemove,
  children,
}: ScriptLineListProps) {
  const { t } = useTranslation('editor')
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null)
  const cardOffsets = useRef(new Map<string, number>())
  const [focusedLineId, setFocusedLineId] = useState<string | null>(null)
  const isKeyboardVisible = useIsKeyboardVisible()
  const { lines } = draft.schedule
  const canAddLine =
    !draft.isVoiceDeleted &&
    lines.length < draft.context.limits.voice_line_max_count

  useEffect(() => {
    if (isKeyboardVisible && focusedLineId) {
      const offset = cardOffsets.current.get(focusedLineId) ?? 0
      scrollView.current?.scrollTo({ y: offset - spacing.sm })
    }
  }, [isKeyboardVisible, focusedLineId])

  const addButton = canAddLine && (
    <Button
      label={t('line.add')}
      icon={Plus}
      variant={lines.length > 0 ? 'text' : 'secondary'}
      size="small"
      onPress={onAdd}
    />
  )
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
      {lines.map((scheduledLine) => {
        const { line } = scheduledLine
        return (
          <View
            key={line.id}
            onLayout={({ nativeEvent }) =>
              cardOffsets.current.set(line.id, nativeEvent.layout.y)
            }
          >
            <ScriptLineCard
              draft={draft}
              scheduledLine={scheduledLine}
              takePlayback={takePlayback}
              onFocus={() => setFocusedLineId(line.id)}
              onRemove={() => onRemove(line)}
            />
          </View>
        )
      })}
      {lines.length > 0 ? (
        addButton
      ) : (
        <EmptyState
          illustration="voice"
          title={t('review.noLines.title')}
          message={t('review.noLines.message')}
        >
          {addButton}
        </EmptyState>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
})
