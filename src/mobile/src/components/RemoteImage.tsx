import type { LucideIcon } from 'lucide-react-native'
import Film from 'lucide-react-native/icons/film'
import { type PropsWithChildren, useState } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { useCachedMedia } from '@/api/mediaCache'
import { MOTION_DURATION_MS } from './theme'
import { useColors } from './useColors'

type RemoteImageProps = PropsWithChildren<{
  /** A signed URL from the server. */
  url: string | null | undefined
  placeholderIcon?: LucideIcon
  style?: StyleProp<ViewStyle>
}>

/** A decorative picture, cached for offline use. `children` are drawn over it. */
export function RemoteImage({
  url,
  placeholderIcon: Icon = Film,
  style,
  children,
}: RemoteImageProps) {
  const colors = useColors()
  const { uri, hasFailed } = useCachedMedia(url)
  return (
    <View
      style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.center]}>
        {uri ? <FadingImage uri={uri} /> : null}
        {!uri && (!url || hasFailed) && (
          <Icon size={20} color={colors.textSecondary} />
        )}
      </View>
      {children}
    </View>
  )
}

/** Fades in at its first load, so that a recycled list cell swaps `uri` at once. */
function FadingImage({ uri }: { uri: string }) {
  const isMotionReduced = useReducedMotion()
  const [isLoaded, setIsLoaded] = useState(false)
  return (
    <Animated.Image
      source={{ uri }}
      resizeMode="cover"
      // Turns off Android's own fade.
      fadeDuration={0}
      onLoad={() => setIsLoaded(true)}
      style={[
        StyleSheet.absoluteFill,
        {
          opacity: isLoaded || isMotionReduced ? 1 : 0,
          transitionProperty: 'opacity',
          transitionDuration: MOTION_DURATION_MS,
        },
      ]}
    />
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  center: { alignItems: 'center', justifyContent: 'center' },
})
