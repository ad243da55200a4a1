import { useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { v4 as createUuid } from 'uuid'
import { useLookUpProduct } from '@/api/generated/endpoints'
import type { ProductPage } from '@/api/generated/model'
import { showToast } from '@/components/toast'
import type { ImageChange } from '@/features/products/productEditStore'
import {
  EMPTY_PRODUCT_VALUES,
  type ProductValues,
} from '@/features/products/productValues'
import {
  isOtherProductPage,
  mergePage,
  type PageField,
} from '@/features/products/utils/mergePage'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useServices } from '@/services/ServicesContext'
import { setDraftImage, setDraftProduct, updateDraft } from '../draftActions'
import { getDraft } from '../draftStore'
import { useDraftProduct } from './useDraftProduct'

export type ConflictField = PageField | 'image'
export type ConflictResolution = 'keepEdits' | 'replaceEdits' | 'addProduct'

function getPageImage({ image_url: url }: ProductPage): ImageChange {
  return url ? { type: 'linked', url } : { type: 'none' }
}

/**
 * Fills `form` from a shop page. If that would overwrite edits, it first asks
 * in a `LookupConflictSheet` that takes `sheetProps`.
 */
export function useProductLookup(form: UseFormReturn<ProductValues>) {
  const { t } = useTranslation('products')
  const { files } = useServices()
  const navigation = useAppNavigation()
  const { image } = useDraftProduct()
  const lookup = useLookUpProduct()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const [conflictFields, setConflictFields] = useState<ConflictField[]>([])
  const hasOwnImage = image.type === 'local' || image.type === 'uploaded'

  function addProduct(page: ProductPage): void {
    const values = mergePage(EMPTY_PRODUCT_VALUES, page, null).replacingEdits
    setDraftProduct(files, { id: createUuid(), values })
    setDraftImage(files, getPageImage(page))
    updateDraft({ page })
    showToast(t('link.added'))
  }

  function applyPage(page: ProductPage, replacesEdits: boolean): void {
    const merge = mergePage(form.getValues(), page, getDraft().page)
    if (!hasOwnImage || (replacesEdits && page.image_url)) {
      setDraftImage(files, getPageImage(page))
    }
    form.reset(replacesEdits ? merge.replacingEdits : merge.keepingEdits)
    updateDraft({ page })
  }

  function findConflictFields(page: ProductPage): ConflictField[] {
    const merge = mergePage(form.getValues(), page, getDraft().page)
    return hasOwnImage && page.image_url
      ? [...merge.overwrittenFields, 'image']
      : merge.overwrittenFields
  }

  function handlePage(page: ProductPage): void {
    // A user who has gone on to step 2 has accepted the product as it was.
    if (!navigation.isFocused()) {
      return
    }
    const fields = findConflictFields(page)
    if (isOtherProductPage(form.getValues(), page)) {
      addProduct(page)
    } else if (fields.length === 0) {
      applyPage(page, true)
    } else {
      setConflictFields(fields)
      setIsSheetVisible(true)
    }
  }

  function resolveConflict(resolution: ConflictResolution): void {
    setIsSheetVisible(false)
    if (!lookup.data) {
      return
    }
    if (resolution === 'addProduct') {
      addProduct(lookup.data)
    } else {
      applyPage(lookup.data, resolution === 'replaceEdits')
    }
  }

  return {
    lookUpLink: (url: string) =>
      lookup.mutate({ data: { url } }, { onSuccess: handlePage }),
    /** Clears the error, and ignores the answer to a pending lookup. */
    resetLookup: lookup.reset,
    isPending: lookup.isPending,
    error: lookup.error,
    sheetProps: {
      isVisible: isSheetVisible,
      pageName: lookup.data?.name ?? '',
      conflictFields,
      onResolve: resolveConflict,
      onClose: () => setIsSheetVisible(false),
    },
  }
}
