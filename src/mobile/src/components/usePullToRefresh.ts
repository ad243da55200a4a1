import { useState } from 'react'

/** Returns the list props that show a spinner until `refreshData` resolves. */
export function usePullToRefresh(refreshData: () => Promise<void>): {
  refreshing: boolean
  onRefresh: () => Promise<void>
} {
  const [isRefreshing, setIsRefreshing] = useState(false)

  return {
    refreshing: isRefreshing,
    onRefresh: async () => {
      setIsRefreshing(true)
      await refreshData()
      setIsRefreshing(false)
    },
  }
}
