import { useQuery } from '@tanstack/react-query'
import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { useGetAccount } from '@/api/generated/endpoints'
import { configQueryOptions } from '@/api/useConfig'
import { QueryFallback } from '@/components/QueryFallback'
import { spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { Wordmark } from '@/components/Wordmark'

/** Renders `children` once the account and the config are cached or loaded. */
export function AccountGate({ children }: PropsWithChildren) {
  const colors = useColors()
  const accountQuery = useGetAccount()
  const configQuery = useQuery(configQueryOptions)
  const emptyQuery = [accountQuery, configQuery].find((query) => !query.data)
  if (!emptyQuery) {
    return children
  }
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <QueryFallback query={emptyQuery} skeleton={<Wordmark />} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
})
