import { Fragment, useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import type { TextStyle } from '@/api/generated/model'
import { fonts } from '@/components/theme'
import { LineWidthProbe } from './LineWidthProbe'

const LINE_HEIGHT_EM = 1.21
// React Native cannot stroke text, so copies offset at these angles draw the outline.
const OUTLINE_ANGLES = [0, 1, 2, 3, 4, 5, 6, 7].map((i) => (i * Math.PI) / 4)

export type StyledTextProps = {
  text: string
  textStyle: TextStyle
  /** View pixels per pixel of the 1080×1920 output. */
  scale: number
  highlightedWordIndex?: number
  /** In view pixels. Given it, a background hugs the longest wrapped line. */
  maxWidth?: number
}

export function StyledText({
  text,
  textStyle,
  scale,
  highlightedWordIndex,
  maxWidth,
}: StyledTextProps) {
  const [measured, setMeasured] = useState({ layoutKey: '', lineWidth: 0 })
  const { background_color: backgroundColor, outline_color: outlineColor } =
    textStyle
  const fontSize = textStyle.font_size * scale
  const font = {
    fontFamily: textStyle.font_weight > 700 ? fonts.extraBold : fonts.bold,
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_EM,
  }
  const paddingHorizontal = textStyle.padding_x * scale
  const outlineWidth = textStyle.outline_width * scale
  const shadowOffset = textStyle.shadow_offset_y * scale
  const shadowBlur = textStyle.shadow_blur * scale
  const layoutKey = [text, fontSize, maxWidth].join()

  return (
    <View
      style={[
        {
          paddingHorizontal,
          paddingVertical: textStyle.padding_y * scale,
          maxWidth,
        },
        backgroundColor !== null && {
          backgroundColor,
          borderRadius: textStyle.corner_radius * scale,
          boxShadow: `0 ${shadowOffset}px ${shadowBlur}px ${textStyle.shadow_color}`,
        },
      ]}
    >
      {backgroundColor !== null && maxWidth !== undefined && (
        <LineWidthProbe
          key={layoutKey}
          text={text}
          font={font}
          wrapWidth={maxWidth - 2 * paddingHorizontal}
          onMeasure={(lineWidth) => setMeasured({ layoutKey, lineWidth })}
        />
      )}
      <View
        style={
          measured.layoutKey === layoutKey && { maxWidth: measured.lineWidth }
        }
      >
        {outlineColor !== null &&
          OUTLINE_ANGLES.map((angle) => (
            <Text
              key={angle}
              aria-hidden
              allowFontScaling={false}
              textBreakStrategy="simple"
              style={[
                StyleSheet.absoluteFill,
                styles.text,
                font,
                {
                  color: outlineColor,
                  transform: [
                    { translateX: Math.cos(angle) * outlineWidth },
                    { translateY: Math.sin(angle) * outlineWidth },
                  ],
                },
              ]}
            >
              {text}
            </Text>
          ))}
        <Text
          allowFontScaling={false}
          textBreakStrategy="simple"
          style={[
            styles.text,
            styles.foreground,
            font,
            { color: textStyle.color },
            !backgroundColor &&
              !outlineColor && {
                textShadowColor: textStyle.shadow_color,
                textShadowOffset: { width: 0, height: shadowOffset },
                textShadowRadius: shadowBlur,
              },
          ]}
        >
          {text.split(' ').map((word, index) => (
            <Fragment key={index}>
              {index > 0 && ' '}
              {index === highlightedWordIndex ? (
                <Text
                  style={{
                    color: textStyle.highlight_color ?? textStyle.color,
                    backgroundColor:
                      textStyle.highlight_background_color ?? undefined,
                  }}
                >
                  {word}
                </Text>
              ) : (
                word
              )}
            </Fragment>
          ))}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', includeFontPadding: false },
  foreground: { position: 'relative' },
})
