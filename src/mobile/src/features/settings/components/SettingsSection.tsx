import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { SectionHeader } from '@/components/SectionHeader'
import { spacing } from '@/components/theme'

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  return (
    <View style={styles.section}>
      {title ? <SectionHeader title={title} /> : null}
      <Card style={styles.card}>{children}</Card>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  card: { paddingVertical: 6 },
})
