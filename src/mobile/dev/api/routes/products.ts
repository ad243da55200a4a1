import { v4 as createUuid } from 'uuid'
import type {
  NewProductRequest,
  PaginatedProductList,
  Product,
  ProductLookupRequest,
  ProductPage,
} from '@/api/generated/model'
import { findRecord, getPage } from '../records'
import {
  type AccountData,
  type ApiRequest,
  HttpError,
  type Routes,
} from '../types'

/** The only shop whose links the lookup can read. */
const SAMPLE_SHOP_HOST = 'example.com'

export function insertProduct(
  data: AccountData,
  values: Partial<Product> = {}
): Product {
  const product: Product = {
    id: createUuid(),
    source_url: null,
    name: 'Stoneware Mug',
    short_name: '',
    spoken_name: '',
    description: '',
    key_points: [],
    price_text: null,
    image_url: null,
    has_uploaded_image: false,
    suggested_short_name: '',
    non_english_fields: [],
    clip_count: 0,
    finished_ad_count: 0,
    is_archived: false,
    created_at: new Date().toISOString(),
    updated_at: new Date().toISOString(),
    ...values,
  }
  data.products.unshift(product)
  return product
}

export const productRoutes: Routes = {
  'GET /products': ({ data, query }): PaginatedProductList => {
    const search = String(query.search ?? '').toLowerCase()
    const products = data.products
      .filter((product) =>
        query.has_clips ? product.clip_count > 0 : !product.is_archived
      )
      .filter((product) => product.name.toLowerCase().includes(search))
    return getPage(products, query)
  },

  'POST /products': ({
    data,
    body,
    options,
  }: ApiRequest<NewProductRequest>): Product => {
    const { image_upload_id, ...values } = body
    const product =
      data.products.find(({ id }) => id === values.id) ?? insertProduct(data)
    return Object.assign(
      product,
      values,
      image_upload_id && { image_url: options.media.clips[0].posterUrl }
    )
  },

  'POST /products/lookup': ({
    body,
    options,
  }: ApiRequest<ProductLookupRequest>): ProductPage => {
    if (!body.url.includes(SAMPLE_SHOP_HOST)) {
      throw new HttpError(422, 'lookup_failed')
    }
    return {
      source_url: body.url,
      name: 'Stoneware Mug',
      description: 'A hand-glazed mug that holds 350 ml.',
      price_text: '$24.00',
      image_url: options.media.clips[0].posterUrl,
      suggested_key_points: ['Dishwasher safe', 'Glazed by hand'],
    }
  },

  'GET /products/:id': ({ data, params }): Product =>
    findRecord(data.products, params.id),

  'DELETE /products/:id': ({ data, params }): void => {
    findRecord(data.products, params.id).is_archived = true
  },
}
