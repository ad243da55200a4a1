import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

const DOUBLE_TAP_INTERVAL_MS = 350

/**
 * Covers its parent for a moment after mounting, so that the second tap of a
 * double tap cannot press a button that has just replaced the first one.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true)

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [])

  return isActive && <View style={[StyleSheet.absoluteFill, styles.cover]} />
}

const styles = StyleSheet.create({
  cover: { pointerEvents: 'box-only' },
})
