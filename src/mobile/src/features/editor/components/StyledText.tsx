import { Fragment, type ReactNode, useState } from 'react'
import {
  type StyleProp,
  StyleSheet,
  Text,
  type TextStyle as NativeTextStyle,
  View,
} from 'react-native'
import type { TextStyle } from '@/api/generated/model'
import { fonts } from '@/components/theme'
import { LineWidthProbe } from './LineWidthProbe'

const LINE_HEIGHT_EM = 1.21
const OUTLINE_COPY_COUNT = 8

export type StyledTextProps = {
  text: string
  textStyle: TextStyle
  /** View pixels per pixel of the 1080×1920 output. */
  scale: number
  highlightedWordIndex?: number
  /** In view pixels. When set, a background shrinks to the longest wrapped line. */
  maxWidth?: number
}

export function buildFont(
  style: TextStyle,
  scale: number
): { fontFamily: string; fontSize: number } {
  return {
    fontFamily: style.font_weight > 700 ? fonts.extraBold : fonts.bold,
    fontSize: style.font_size * scale,
  }
}

/** React Native cannot stroke text, so offset copies under it draw the outline. */
function buildUnderlayStyles(
  style: TextStyle,
  scale: number
): NativeTextStyle[] {
  const underlays: NativeTextStyle[] = []
  if (!style.background_color) {
    underlays.push({
      color: style.shadow_color,
      textShadowColor: style.shadow_color,
      textShadowOffset: { width: 0, height: style.shadow_offset_y * scale },
      textShadowRadius: style.shadow_blur * scale,
    })
  }
  if (style.outline_color) {
    const distance = style.outline_width * scale
    for (let index = 0; index < OUTLINE_COPY_COUNT; index += 1) {
      const angle = (2 * Math.PI * index) / OUTLINE_COPY_COUNT
      underlays.push({
        color: style.outline_color,
        transform: [
          { translateX: Math.cos(angle) * distance },
          { translateY: Math.sin(angle) * distance },
        ],
      })
    }
  }
  return underlays
}

function highlightWord(
  text: string,
  wordIndex: number,
  style: TextStyle
): ReactNode {
  const highlight = {
    color: style.highlight_color ?? style.color,
    backgroundColor: style.highlight_background_color ?? undefined,
  }
  return text.split(' ').map((word, index) => (
    <Fragment key={index}>
      {index > 0 && ' '}
      {index === wordIndex ? <Text style={highlight}>{word}</Text> : word}
    </Fragment>
  ))
}

export function StyledText({
  text,
  textStyle,
  scale,
  highlightedWordIndex,
  maxWidth,
}: StyledTextProps) {
  const [measured, setMeasured] = useState({ layoutKey: '', lineWidth: 0 })
  const backgroundColor = textStyle.background_color
  const paddingHorizontal = textStyle.padding_x * scale
  const paddingVertical = textStyle.padding_y * scale
  const font = buildFont(textStyle, scale)
  const layoutKey = [text, font.fontSize, maxWidth].join()
  const buildTextProps = (style: StyleProp<NativeTextStyle>) => ({
    allowFontScaling: false,
    textBreakStrategy: 'simple' as const,
    style: [
      styles.text,
      font,
      { lineHeight: font.fontSize * LINE_HEIGHT_EM },
      style,
    ],
  })

  return (
    <View
      style={[
        { paddingHorizontal, paddingVertical, maxWidth },
        backgroundColor !== null && {
          backgroundColor,
          borderRadius: textStyle.corner_radius * scale,
          boxShadow: `0 ${textStyle.shadow_offset_y * scale}px ${textStyle.shadow_blur * scale}px ${textStyle.shadow_color}`,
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
        {buildUnderlayStyles(textStyle, scale).map((style, index) => (
          <Text
            key={index}
            aria-hidden
            {...buildTextProps([StyleSheet.absoluteFill, style])}
          >
            {text}
          </Text>
        ))}
        <Text {...buildTextProps({ color: textStyle.color })}>
          {highlightedWordIndex === undefined
            ? text
            : highlightWord(text, highlightedWordIndex, textStyle)}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', includeFontPadding: false },
})
