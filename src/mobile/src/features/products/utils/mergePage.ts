import type { ProductPage } from '@/api/generated/model'
import { EMPTY_PRODUCT_VALUES, type ProductValues } from '../productValues'

const PAGE_FIELDS = ['name', 'price_text', 'description'] as const
/** Text that no page supplies, and that is wrong for another page's product. */
const TYPED_FIELDS = ['key_points', 'short_name', 'spoken_name'] as const

export type PageText = Pick<ProductPage, (typeof PAGE_FIELDS)[number]>
export type EditableField = Exclude<keyof ProductValues, 'source_url'>

export type PageMerge = {
  /** The fields whose edits `replacingEdits` loses. */
  overwrittenFields: EditableField[]
  replacingEdits: ProductValues
  keepingEdits: ProductValues
}

/** Merges `page` into `values`. Text that `previousPage` supplied is no edit. */
export function mergePage(
  values: ProductValues,
  page: ProductPage,
  previousPage: PageText | null
): PageMerge {
  const overwrittenFields: EditableField[] = []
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

  if (values.source_url !== '' && values.source_url !== page.source_url) {
    for (const field of TYPED_FIELDS.filter(
      (name) => values[name].length > 0
    )) {
      overwrittenFields.push(field)
      Object.assign(replacingEdits, { [field]: EMPTY_PRODUCT_VALUES[field] })
    }
  }
  return { overwrittenFields, replacingEdits, keepingEdits }
}
