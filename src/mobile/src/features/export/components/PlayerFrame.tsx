import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

/** A centred 9:16 frame that takes the height that its siblings leave. */
export function PlayerFrame({ children }: PropsWithChildren) {
  return (
    <View style={styles.area}>
      <View style={styles.frame}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 184, alignItems: 'center' },
  frame: { position: 'absolute', height: '100%', aspectRatio: 9 / 16 },
})
