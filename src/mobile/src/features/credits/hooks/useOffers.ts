import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { Platform } from 'react-native'
import { listStoreProducts } from '@/api/generated/endpoints'
import type { StoreProduct } from '@/api/generated/model'
import { useServices } from '@/services/ServicesContext'
import type { BillingProduct, BillingService } from '@/services/types'

/** A product of the server's catalogue, with the store's price. */
export type Offer = StoreProduct & BillingProduct

async function listOffers(billing: BillingService): Promise<Offer[]> {
  const [catalog, billingProducts] = await Promise.all([
    listStoreProducts({ platform: Platform.OS }),
    billing.getProducts(),
  ])
  return catalog.results.flatMap((product) => {
    const billingProduct = billingProducts.find(
      ({ code }) => code === product.code
    )
    return billingProduct ? [{ ...product, ...billingProduct }] : []
  })
}

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useServices()
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- `billing` never changes.
  return useQuery({ queryKey: ['offers'], queryFn: () => listOffers(billing) })
}
