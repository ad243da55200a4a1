import Package from 'lucide-react-native/icons/package'
import { Image, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { RemoteImage } from '@/components/RemoteImage'
import { useServices } from '@/services/ServicesContext'
import type { ProductImageSource } from '../productImage'

type ProductImageProps = {
  image: ProductImageSource
  style?: StyleProp<ViewStyle>
}

export function ProductImage({ image, style }: ProductImageProps) {
  const { files } = useServices()
  return (
    <RemoteImage
      url={image.type === 'uploaded' ? image.url : null}
      placeholderIcon={Package}
      style={style}
    >
      {image.type === 'linked' && <CoverImage uri={image.url} />}
      {image.type === 'local' && (
        <CoverImage uri={files.getUri(image.file.path)} />
      )}
    </RemoteImage>
  )
}

function CoverImage({ uri }: { uri: string }) {
  return <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
}
