import type { LucideIcon } from 'lucide-react-native'
import Film from 'lucide-react-native/icons/film'
import type { PropsWithChildren } from 'react'
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'
import { useCachedMedia } from '@/api/mediaCache'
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
        {uri ? (
          <Image
            source={{ uri }}
            resizeMode="cover"
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        {!uri && (!url || hasFailed) && (
          <Icon size={20} color={colors.textSecondary} />
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  center: { alignItems: 'center', justifyContent: 'center' },
})
