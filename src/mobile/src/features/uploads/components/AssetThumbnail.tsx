import type { PropsWithChildren } from 'react'
import { Image, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { RemoteImage } from '@/components/RemoteImage'
import type { LibraryAsset } from '@/services/types'

type AssetThumbnailProps = PropsWithChildren<{
  asset: LibraryAsset | null
  style?: StyleProp<ViewStyle>
}>

/** The photo library's picture of `asset`, over the usual placeholder. */
export function AssetThumbnail({
  asset,
  style,
  children,
}: AssetThumbnailProps) {
  return (
    <RemoteImage url={null} style={style}>
      {asset?.thumbnailUri ? (
        <Image
          aria-hidden
          source={{ uri: asset.thumbnailUri }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </RemoteImage>
  )
}
