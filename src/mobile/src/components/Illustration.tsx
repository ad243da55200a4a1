import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'
import { AdsArtwork } from './artwork/AdsArtwork'
import { CameraArtwork } from './artwork/CameraArtwork'
import { ClipsArtwork } from './artwork/ClipsArtwork'
import { PhotoLibraryArtwork } from './artwork/PhotoLibraryArtwork'
import { SearchArtwork } from './artwork/SearchArtwork'
import { TimelineArtwork } from './artwork/TimelineArtwork'
import { VoiceArtwork } from './artwork/VoiceArtwork'
import { radius } from './theme'
import { useColors } from './useColors'
import { useIsShortWindow } from './useIsShortWindow'

const ARTWORK_WIDTH = 240
const ARTWORK_HEIGHT = 170

const ARTWORKS = {
  ads: AdsArtwork,
  camera: CameraArtwork,
  clips: ClipsArtwork,
  photoLibrary: PhotoLibraryArtwork,
  search: SearchArtwork,
  timeline: TimelineArtwork,
  voice: VoiceArtwork,
}

export type IllustrationName = keyof typeof ARTWORKS

type IllustrationProps = {
  name: IllustrationName
  /** Drawn in a corner to show a status, such as locked or done. */
  badgeIcon?: LucideIcon
}

export function Illustration({ name, badgeIcon: Icon }: IllustrationProps) {
  const colors = useColors()
  const scale = useIsShortWindow() ? 0.66 : 1.05
  const Artwork = ARTWORKS[name]
  return (
    <View aria-hidden>
      <Svg
        width={ARTWORK_WIDTH * scale}
        height={ARTWORK_HEIGHT * scale}
        viewBox={`0 0 ${ARTWORK_WIDTH} ${ARTWORK_HEIGHT}`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Artwork />
      </Svg>
      {Icon && (
        <View
          style={[
            styles.badge,
            {
              padding: 14 * scale,
              backgroundColor: colors.text,
              borderColor: colors.background,
            },
          ]}
        >
          <Icon size={24 * scale} color={colors.background} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: '12%',
    bottom: 0,
    borderWidth: 4,
    borderRadius: radius.pill,
  },
})
