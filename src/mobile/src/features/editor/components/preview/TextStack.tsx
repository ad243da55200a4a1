import { StyleSheet, View } from 'react-native'
import type { TextBox } from '@/api/generated/model'
import { useConfig } from '@/api/useConfig'
import { MIN_WHOLE_WORD_SCALE, type TextBlock } from '../../timeline/textLayout'
import { FittedText } from './FittedText'

type TextStackProps = {
  blocks: TextBlock[]
  box: TextBox
  /** View pixels per output pixel. */
  scale: number
  highlightedWordIndex?: number
}

export function TextStack({
  blocks,
  box,
  scale,
  highlightedWordIndex,
}: TextStackProps) {
  const { gap } = useConfig().end_card_style
  return (
    <View
      style={[
        styles.box,
        box.anchor === 'bottom' && styles.anchoredAtBottom,
        {
          left: box.x * scale,
          top: box.y * scale,
          width: box.width * scale,
          height: box.height * scale,
          gap: gap * scale,
        },
      ]}
    >
      {blocks.map((block, index) => (
        <FittedText
          key={`${index}:${block.text}`}
          text={block.text}
          textStyle={block.style}
          scale={block.scale * scale}
          minScale={MIN_WHOLE_WORD_SCALE * scale}
          maxWidth={box.width * scale}
          highlightedWordIndex={highlightedWordIndex}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'center' },
  anchoredAtBottom: { justifyContent: 'flex-end' },
})
