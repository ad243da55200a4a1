import { useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useLookUpProduct } from '@/api/generated/endpoints'
import type { ProductPage } from '@/api/generated/model'
import type { ProductValues } from '@/features/products/productValues'
import {
  type EditableField,
  mergePage,
  type PageMerge,
} from '@/features/products/utils/mergePage'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useServices } from '@/services/ServicesContext'
import { setDraftImage, updateDraft } from '../draftActions'
import { getDraft } from '../draftStore'
import { useDraftProduct } from './useDraftProduct'

/** Fills `form` from a shop page, and first asks if that would overwrite edits. */
export function useProductLookup(form: UseFormReturn<ProductValues>) {
  const { files } = useServices()
  const navigation = useAppNavigation()
  const { image } = useDraftProduct()
  const [isPromptVisible, setIsPromptVisible] = useState(false)
  const [conflicts, setConflicts] = useState<(EditableField | 'image')[]>([])
  const hasOwnImage = image.type === 'local' || image.type === 'uploaded'

  function mergeIntoForm(page: ProductPage): PageMerge {
    return mergePage(form.getValues(), page, getDraft().page)
  }

  function applyPage(page: ProductPage, replacesEdits: boolean): void {
    const { replacingEdits, keepingEdits } = mergeIntoForm(page)
    const url = page.image_url
    if (!hasOwnImage || (replacesEdits && url)) {
      setDraftImage(files, url ? { type: 'linked', url } : { type: 'none' })
    }
    form.reset(replacesEdits ? replacingEdits : keepingEdits)
    updateDraft({ page })
    setIsPromptVisible(false)
  }

  function handlePage(page: ProductPage): void {
    // A user who has gone on to step 2 has accepted the product as it was.
    if (!navigation.isFocused()) {
      return
    }
    const { overwrittenFields } = mergeIntoForm(page)
    const overwritesImage = hasOwnImage && page.image_url !== null
    if (overwrittenFields.length === 0 && !overwritesImage) {
      applyPage(page, true)
      return
    }
    setConflicts(
      overwritesImage ? [...overwrittenFields, 'image'] : overwrittenFields
    )
    setIsPromptVisible(true)
  }

  const lookup = useLookUpProduct()
  return {
    lookUpLink: (url: string) =>
      lookup.mutate({ data: { url } }, { onSuccess: handlePage }),
    isPending: lookup.isPending,
    error: lookup.error,
    isPromptVisible,
    conflicts,
    resolveConflicts: (replacesEdits: boolean) =>
      lookup.data && applyPage(lookup.data, replacesEdits),
    discardPage: () => setIsPromptVisible(false),
  }
}
