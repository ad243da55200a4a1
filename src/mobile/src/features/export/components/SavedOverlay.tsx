import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { AppText } from '@/components/AppText'
import { MOTION_TIMING } from '@/components/motion'
import { radius, spacing } from '@/components/theme'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useColors } from '@/components/useColors'
import { SavedCheck } from './SavedCheck'

const VISIBLE_DURATION_MS = 3000

/** Confirms a save over the player when it mounts, then fades out. */
export function SavedOverlay() {
  const { t } = useTranslation('finish')
  const colors = useColors()
  const [isVisible, setIsVisible] = useState(true)
  const opacity = useSharedValue(0)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  useAnnouncement(t('saved'))

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), VISIBLE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [])

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, MOTION_TIMING))
  }, [isVisible, opacity])

  return (
    <Animated.View
      role="alert"
      aria-live="polite"
      aria-hidden={!isVisible}
      style={[styles.overlay, { backgroundColor: colors.scrim }, fadeStyle]}
    >
      <SavedCheck size={56} />
      <AppText variant="bodyStrong" color="onScrim" align="center">
        {t('saved')}
      </AppText>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
})
