import { z } from 'zod'
import type { Limits, Product } from '@/api/generated/model'
import { i18n } from '@/i18n'

/** The product form's text, valid or not. The field names are the API's. */
export const productValuesSchema = z.object({
  source_url: z.string(),
  name: z.string(),
  price_text: z.string(),
  description: z.string(),
  key_points: z.array(z.string()),
  short_name: z.string(),
  spoken_name: z.string(),
})

export type ProductValues = z.infer<typeof productValuesSchema>

export const EMPTY_PRODUCT_VALUES: ProductValues = {
  source_url: '',
  name: '',
  price_text: '',
  description: '',
  key_points: [],
  short_name: '',
  spoken_name: '',
}

export function getProductValues(product: Product): ProductValues {
  return productValuesSchema.parse({
    ...product,
    source_url: product.source_url ?? '',
    price_text: product.price_text ?? '',
  })
}

function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      // The server counts code points, and `length` counts UTF-16 units.
      (text) => [...text].length <= maxLength,
      i18n.t('products:tooLong', { maxLength })
    )
}

/** Joins pasted lines, because the field holds one line of text. */
function buildLineSchema(maxLength: number): z.ZodString {
  return buildTextSchema(maxLength).overwrite((text) =>
    text.replace(/\s+/g, ' ')
  )
}

/** Returns the schema of a product that the server accepts. It trims the text. */
export function buildProductSchema(
  limits: Limits
): z.ZodType<ProductValues, ProductValues> {
  return z.object({
    source_url: z.string(),
    name: buildLineSchema(limits.product_name_max_length).min(
      1,
      i18n.t('products:nameRequired')
    ),
    price_text: buildLineSchema(limits.price_text_max_length),
    description: buildTextSchema(limits.description_max_length),
    key_points: z
      .array(buildLineSchema(limits.key_point_max_length))
      .max(limits.key_point_max_count)
      .transform((keyPoints) => keyPoints.filter(Boolean)),
    short_name: buildLineSchema(limits.short_name_max_length),
    spoken_name: buildLineSchema(limits.spoken_name_max_length),
  })
}
