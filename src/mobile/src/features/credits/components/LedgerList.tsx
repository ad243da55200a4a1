import { FlashList } from '@shopify/flash-list'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { requestNextPage } from '@/api/pagination'
import { CardListItem } from '@/components/CardListItem'
import { SectionHeader } from '@/components/SectionHeader'
import { Spinner } from '@/components/Spinner'
import { spacing } from '@/components/theme'
import { usePullToRefresh } from '@/components/usePullToRefresh'
import { useLedger } from '../hooks/useLedger'
import { refreshCredits } from '../transactions'
import { LedgerFallback } from './LedgerFallback'
import { LedgerRow } from './LedgerRow'

/** The paged credit history. `children` scroll with it, above its heading. */
export function LedgerList({ children }: PropsWithChildren) {
  const { t } = useTranslation('credits')
  const insets = useSafeAreaInsets()
  const query = useLedger()
  const refreshProps = usePullToRefresh(refreshCredits)
  const entries = query.data ?? []

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <CardListItem index={index} itemCount={entries.length}>
          <LedgerRow entry={item} />
        </CardListItem>
      )}
      onEndReached={() => requestNextPage(query)}
      {...refreshProps}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeader title={t('history.title')} style={styles.title} />
        </View>
      }
      ListEmptyComponent={<LedgerFallback query={query} />}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <Spinner />}
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  title: { marginTop: spacing.xs },
  footer: { paddingVertical: spacing.md },
})
