import { FlashList } from '@shopify/flash-list'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { requestNextPage } from '@/api/pagination'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { CardListItem } from '@/components/CardListItem'
import { QueryFallback } from '@/components/QueryFallback'
import { SectionHeader } from '@/components/SectionHeader'
import { Skeleton } from '@/components/Skeleton'
import { Spinner } from '@/components/Spinner'
import { spacing } from '@/components/theme'
import { usePullToRefresh } from '@/components/usePullToRefresh'
import { useLedger } from '../hooks/useLedger'
import { refreshCredits } from '../transactions'
import { LedgerRow } from './LedgerRow'

/** The paged credit history. `children` scroll with it, above its heading. */
export function LedgerList({ children }: PropsWithChildren) {
  const { t } = useTranslation('credits')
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
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeader title={t('history.title')} style={styles.title} />
        </View>
      }
      ListEmptyComponent={
        query.data ? (
          <Card>
            <AppText color="textSecondary">{t('history.empty')}</AppText>
          </Card>
        ) : (
          <QueryFallback
            query={query}
            skeleton={<Skeleton style={styles.skeleton} />}
          />
        )
      }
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
  skeleton: { height: 176 },
  footer: { paddingVertical: spacing.md },
})
