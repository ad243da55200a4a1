import { Children, type PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { CardListItem } from '@/components/CardListItem'
import { SectionHeader } from '@/components/SectionHeader'
import { spacing } from '@/components/theme'

/** A card with one row per child. */
export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  return (
    <View style={styles.section}>
      {title ? <SectionHeader title={title} /> : null}
      <View>
        {Children.map(children, (row, index) => (
          <CardListItem index={index} itemCount={Children.count(children)}>
            {row}
          </CardListItem>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
})
