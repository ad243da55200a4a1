import type { ProductPage } from '@/api/generated/model'
import type { ProductValues } from '../productValues'

const PAGE_FIELDS = ['name', 'price_text', 'description'] as const

export type PageField = (typeof PAGE_FIELDS)[number]

export type PageMerge = {
  /** The fields whose edits `replacingEdits` loses. */
  overwrittenFields: PageField[]
  replacingEdits: ProductValues
  keepingEdits: ProductValues
}

/** Whether `values` has a link, and `page` has both another link and another name. */
export function isOtherProductPage(
  values: ProductValues,
  page: ProductPage
): boolean {
  return (
    values.source_url !== '' &&
    values.source_url !== page.source_url &&
    values.name !== page.name
  )
}

/** Merges `page` into `values`. Text that `previousPage` supplied is no edit. */
export function mergePage(
  values: ProductValues,
  page: ProductPage,
  previousPage: Pick<ProductPage, PageField> | null
): PageMerge {
  const overwrittenFields: PageField[] = []
  const keepingEdits = { ...values, source_url: page.source_url }
  const replacingEdits = { ...keepingEdits }

  for (const field of PAGE_FIELDS) {
    const text = values[field].trim()
    const pageText = page[field] ?? ''
    const isEdited = text !== '' && text !== previousPage?.[field]
    if (!isEdited) {
      keepingEdits[field] = pageText
      replacingEdits[field] = pageText
    } else if (pageText !== '' && pageText !== text) {
      overwrittenFields.push(field)
      replacingEdits[field] = pageText
    }
  }
  return { overwrittenFields, replacingEdits, keepingEdits }
}
