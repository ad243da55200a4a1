import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { getErrorMessage } from '@/api/errorMessages'
import { getProduct } from '@/api/generated/endpoints'
import type { Product, Project } from '@/api/generated/model'
import { showToast } from '@/components/toast'
import { cacheProduct } from '@/features/products/productCache'
import { findProductEdit } from '@/features/products/productEditStore'
import { getProductValues } from '@/features/products/productValues'
import { useServices } from '@/services/ServicesContext'
import {
  resetDraft,
  setDraftProduct,
  updateDraft,
  updateOptions,
} from '../draftActions'
import { openDraft } from '../utils/draftNavigation'
import { getProjectClips, getProjectOptions } from '../utils/projectRequest'
import { useDraftReplacement } from './useDraftReplacement'

/**
 * Opens step 3 with the product, clips and options of `project`. The caller
 * renders a `ReplaceDraftSheet` with `sheetProps`.
 */
export function useRepeatProject(project: Project) {
  const { t } = useTranslation('create')
  const { files } = useServices()
  const { mutate: fetchProduct, isPending } = useMutation({
    mutationFn: () => getProduct(project.product_id),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  })

  function startDraft(product: Product): void {
    cacheProduct(product)
    resetDraft(files)
    setDraftProduct(files, {
      id: product.id,
      values: findProductEdit(product.id)?.values ?? getProductValues(product),
    })
    const clips = getProjectClips(project)
    if (clips.length > 0) {
      updateDraft({ clips, step: 'CreateOptions' })
    } else {
      updateDraft({ step: 'CreateFootage' })
      showToast(t('footage.projectClipsDeleted'), 'info')
    }
    updateOptions(getProjectOptions(project))
    openDraft()
  }

  const { requestReplacement, sheetProps } = useDraftReplacement(() =>
    fetchProduct(undefined, { onSuccess: startDraft })
  )
  return { repeatProject: requestReplacement, isPending, sheetProps }
}
