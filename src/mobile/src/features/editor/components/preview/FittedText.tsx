import { useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { buildFont, StyledText, type StyledTextProps } from '../StyledText'

// Keeps rounding from breaking a word that only just fits.
const USABLE_WIDTH_RATIO = 0.97

type FittedTextProps = StyledTextProps & {
  maxWidth: number
  /** A word that needs a smaller scale is broken across lines instead. */
  minScale: number
}

/**
 * Shrinks the text until its widest word fits `maxWidth`, as the renderer does.
 * The estimate in `scale` is too large for words of wide letters.
 */
export function FittedText({ minScale, ...props }: FittedTextProps) {
  const { text, textStyle, scale, maxWidth } = props
  const [wordWidth, setWordWidth] = useState(0)
  const wrapWidth = maxWidth - 2 * textStyle.padding_x * scale
  const ratio = (USABLE_WIDTH_RATIO * wrapWidth) / wordWidth
  const isShrunk = ratio < 1 && scale * ratio >= minScale

  return (
    <>
      <View aria-hidden style={[styles.probe, { width: 4 * maxWidth }]}>
        <Text
          allowFontScaling={false}
          onLayout={({ nativeEvent }) => setWordWidth(nativeEvent.layout.width)}
          style={buildFont(textStyle, scale)}
        >
          {text.replaceAll(' ', '\n')}
        </Text>
      </View>
      <StyledText {...props} scale={isShrunk ? scale * ratio : scale} />
    </>
  )
}

const styles = StyleSheet.create({
  probe: {
    position: 'absolute',
    right: 0,
    alignItems: 'flex-end',
    opacity: 0,
  },
})
