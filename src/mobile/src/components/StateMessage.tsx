import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { spacing } from './theme'
import { useIsShortWindow } from './useIsShortWindow'

export type StateMessageProps = PropsWithChildren<{
  picture: ReactNode
  title: string
  message: string
}>

/** Fills the space of missing content. `children` holds the action. */
export function StateMessage({
  picture,
  title,
  message,
  children,
}: StateMessageProps) {
  const titleVariant = useIsShortWindow() ? 'subtitle' : 'title'
  return (
    <View style={styles.container}>
      {picture}
      <View style={styles.text}>
        <AppText variant={titleVariant} role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  text: { maxWidth: 310, gap: spacing.sm, marginTop: spacing.sm },
})
