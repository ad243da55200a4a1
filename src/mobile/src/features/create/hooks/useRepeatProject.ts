import { useMutation } from '@tanstack/react-query'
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
    // A project whose clips have all been deleted needs footage first.
    const clips = getProjectClips(project)
    const step = clips.length > 0 ? 'CreateOptions' : 'CreateFootage'
    updateDraft({ clips, step })
    updateOptions(getProjectOptions(project))
    openDraft()
  }

  const { requestReplacement, sheetProps } = useDraftReplacement(() =>
    fetchProduct(undefined, { onSuccess: startDraft })
  )
  return { repeatProject: requestReplacement, isPending, sheetProps }
}
