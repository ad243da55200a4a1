import { useEffect } from 'react'
import { useIsOnline } from '@/api/connectivity'
import { useServices } from '@/services/ServicesContext'
import { resetDeliveries, setDelivery } from '../deliveryStore'
import { deliverTransaction, retryDeliveries } from '../transactions'

const RETRY_INTERVAL_MS = 15_000

/** Sends each transaction of the store to the server until it is granted. */
export function TransactionListener() {
  const { billing } = useServices()
  const isOnline = useIsOnline()

  useEffect(() => {
    const unsubscribe = billing.onTransaction((transaction) => {
      setDelivery({ transaction, error: null })
      void deliverTransaction(billing, transaction)
    })
    return () => {
      unsubscribe()
      resetDeliveries()
    }
  }, [billing])

  useEffect(() => {
    if (!isOnline) {
      return
    }
    retryDeliveries(billing)
    const timer = setInterval(() => retryDeliveries(billing), RETRY_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [billing, isOnline])

  return null
}
