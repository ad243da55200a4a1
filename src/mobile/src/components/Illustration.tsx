import type { LucideIcon } from 'lucide-react-native'
import Captions from 'lucide-react-native/icons/captions'
import Mic from 'lucide-react-native/icons/mic'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { CardFan } from './CardFan'
import { pastels } from './theme'
import { useColors } from './useColors'

export function Illustration({ icon: Icon }: { icon: LucideIcon }) {
  const colors = useColors()
  const height = useWindowDimensions().height * 0.21
  return (
    <CardFan
      height={height}
      left={
        <View style={[styles.face, styles.left]}>
          <Mic size={height / 6.5} color={colors.onAccent} />
        </View>
      }
      center={
        <View style={[styles.face, { backgroundColor: colors.accent }]}>
          <Icon size={height / 4.5} color={colors.onAccent} />
        </View>
      }
      right={
        <View style={[styles.face, styles.right]}>
          <Captions size={height / 6.5} color={colors.onAccent} />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  left: { backgroundColor: pastels.lilac, paddingRight: '26%' },
  right: { backgroundColor: pastels.peach, paddingLeft: '26%' },
})
