import type { LucideIcon } from 'lucide-react-native'
import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Illustration } from './Illustration'
import { spacing } from './theme'

type EmptyStateProps = PropsWithChildren<{
  icon: LucideIcon
  title: string
  message: string
}>

/** An illustration and one sentence. `children` holds the action. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} />
      <View style={styles.text}>
        <AppText variant="title" role="heading" align="center">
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
