import X from 'lucide-react-native/icons/x'
import { useId, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { OverlayPosition } from '@/api/generated/model'
import { IconButton } from '@/components/IconButton'
import { SegmentedControl } from '@/components/SegmentedControl'
import { TextField } from '@/components/TextField'
import { isEndCard } from '../../timeline/textLayout'
import { TextStylePicker } from './TextStylePicker'
import type { SegmentToolProps } from './types'

export function TextTool({ draft, segment, clip, onChange }: SegmentToolProps) {
  const { t } = useTranslation('editor')
  const typingKey = useId()
  const savedText = segment.overlay_text ?? ''
  // The segment holds the trimmed text, and undo can replace it while typing.
  const [typedText, setTypedText] = useState(savedText)
  const text = typedText.trim() === savedText ? typedText : savedText
  const hasEndCard = isEndCard(draft.timeline.segments, segment)

  const changeText = (newText: string) => {
    setTypedText(newText)
    onChange({ overlay_text: newText.trim() || null }, typingKey)
  }

  return (
    <>
      <TextField
        multiline
        isLabelHidden
        autoFocus={!savedText}
        label={t('text.field')}
        placeholder={t('text.placeholder')}
        hint={hasEndCard ? t('text.endCardHint') : undefined}
        value={text}
        onChangeText={changeText}
        maxLength={draft.context.limits.overlay_text_max_length}
        style={text.includes('\n') ? styles.tallInput : styles.input}
        trailing={
          text ? (
            <IconButton
              icon={X}
              label={t('text.remove')}
              onPress={() => changeText('')}
            />
          ) : null
        }
      />
      <SegmentedControl
        label={t('text.position')}
        options={Object.values(OverlayPosition).map((position) => ({
          value: position,
          label: t(`text.positions.${position}`),
        }))}
        value={segment.overlay_position}
        onChange={(position) => onChange({ overlay_position: position })}
      />
      <TextStylePicker
        value={segment.overlay_style}
        onChange={(styleName) => onChange({ overlay_style: styleName })}
        backgroundClip={clip}
        tileHeight={56}
      />
    </>
  )
}

const styles = StyleSheet.create({
  input: { height: 68 },
  tallInput: { height: 88 },
})
