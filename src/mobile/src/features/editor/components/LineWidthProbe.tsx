import { useRef } from 'react'
import { StyleSheet, Text, View } from 'react-native'

const SPACE_WIDTH_EM = 0.22
// Keeps rounding from pushing a word to the next line.
const TOLERANCE_EM = 0.15

type LineWidthProbeProps = {
  text: string
  font: { fontFamily: string; fontSize: number }
  wrapWidth: number
  onMeasure: (longestLineWidth: number) => void
}

/**
 * Measures the longest line of `text`, by wrapping invisible words. A wrapped
 * `Text` reports the whole `wrapWidth`. Remount it when a prop changes.
 */
export function LineWidthProbe({
  text,
  font,
  wrapWidth,
  onMeasure,
}: LineWidthProbeProps) {
  const longestLineWidth = useRef(0)

  const recordWordEnd = (endX: number) => {
    longestLineWidth.current = Math.max(longestLineWidth.current, endX)
    onMeasure(longestLineWidth.current + TOLERANCE_EM * font.fontSize)
  }

  return (
    <View aria-hidden style={[styles.probe, { width: wrapWidth }]}>
      {text.split('\n').map((paragraph, paragraphIndex) => (
        <View
          key={paragraphIndex}
          style={[
            styles.paragraph,
            { columnGap: SPACE_WIDTH_EM * font.fontSize },
          ]}
        >
          {paragraph.split(' ').map((word, wordIndex) => (
            <Text
              key={wordIndex}
              allowFontScaling={false}
              onLayout={({ nativeEvent: { layout } }) =>
                recordWordEnd(layout.x + layout.width)
              }
              style={font}
            >
              {word}
            </Text>
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  probe: { position: 'absolute', opacity: 0 },
  paragraph: { flexDirection: 'row', flexWrap: 'wrap' },
})
