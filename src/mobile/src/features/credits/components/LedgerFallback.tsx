import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { getErrorCode } from '@/api/errorMessages'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { LoadingLabel } from '@/components/LoadingLabel'
import { Skeleton } from '@/components/Skeleton'

/** Replaces the ledger's rows when it is empty, offline, failed or loading. */
export function LedgerFallback({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation(['credits', 'common'])
  const isOnline = useIsOnline()
  if (query.data || !isOnline) {
    return (
      <Card>
        <AppText color="textSecondary">
          {t(query.data ? 'history.empty' : 'common:loadsWhenOnline')}
        </AppText>
      </Card>
    )
  }
  if (query.error) {
    return (
      <Banner
        tone="error"
        message={t('history.failed')}
        errorCode={getErrorCode(query.error)}
        action={{
          label: t('common:tryAgain'),
          onPress: () => void query.refetch(),
        }}
      />
    )
  }
  return (
    <View>
      <Skeleton style={styles.skeleton} />
      <LoadingLabel />
    </View>
  )
}

const styles = StyleSheet.create({
  skeleton: { height: 176 },
})
