import { useTranslation } from 'react-i18next'
import { getErrorCodeMessage } from '@/api/errorMessages'
import { Banner } from '@/components/Banner'
import { queueProductEdit } from '@/features/products/productEditStore'
import { useDraftProduct } from '../hooks/useDraftProduct'

/** Renders nothing unless the server has refused the draft's product. */
export function ProductErrorBanner() {
  const { t } = useTranslation(['products', 'common'])
  const { productId, unsentEdit } = useDraftProduct()
  if (!unsentEdit?.errorCode) {
    return null
  }
  const { errorCode } = unsentEdit
  return (
    <Banner
      tone="error"
      message={t('notSaved', { reason: getErrorCodeMessage(errorCode) })}
      errorCode={errorCode}
      action={{
        label: t('common:tryAgain'),
        onPress: () => queueProductEdit(productId, { errorCode: null }),
      }}
    />
  )
}
