import Check from 'lucide-react-native/icons/check'
import { StyleSheet } from 'react-native'
import { FadeIn } from '@/components/FadeIn'
import { radius } from '@/components/theme'
import { useColors } from '@/components/useColors'

/** The check mark that zooms in over a saved ad. */
export function SavedCheck({ size }: { size: number }) {
  const colors = useColors()
  return (
    <FadeIn
      variant="zoom"
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.accent },
      ]}
    >
      <Check size={size * 0.55} strokeWidth={3} color={colors.onAccent} />
    </FadeIn>
  )
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
})
