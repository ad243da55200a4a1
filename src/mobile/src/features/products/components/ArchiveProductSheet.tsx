import { useTranslation } from 'react-i18next'
import { useArchiveProduct } from '@/api/generated/endpoints'
import { invalidateUrls } from '@/api/queryClient'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { showToast } from '@/components/toast'
import type { SavedProduct } from '../hooks/useSavedProducts'

type ArchiveProductSheetProps = {
  product: SavedProduct
  isVisible: boolean
  onArchived: (productId: string) => void
  onClose: () => void
}

export function ArchiveProductSheet({
  product,
  isVisible,
  onArchived,
  onClose,
}: ArchiveProductSheetProps) {
  const { t } = useTranslation('products')
  const archival = useArchiveProduct({
    mutation: {
      onSuccess: async () => {
        await invalidateUrls('/products')
        showToast(t('archive.done'))
        onArchived(product.id)
        onClose()
      },
    },
  })
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('archive.title')}
      message={t('archive.message', { name: product.values.name })}
      confirmLabel={t('archive.confirm')}
      requiresNetwork
      isLoading={archival.isPending}
      error={archival.error}
      onConfirm={() => archival.mutate({ productId: product.id })}
      onClose={onClose}
    />
  )
}
