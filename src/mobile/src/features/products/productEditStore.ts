import { z } from 'zod'
import { defineAccountStore } from '@/features/auth/accountStore'
import { localFileSchema } from '@/features/uploads/uploadStore'
import { productValuesSchema } from './productValues'

const imageChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('none') }),
  z.object({ type: z.literal('linked'), url: z.string() }),
  z.object({ type: z.literal('local'), file: localFileSchema }),
])

const productEditSchema = z.object({
  productId: z.string(),
  /** The latest valid values. An edit without them is held back. */
  values: productValuesSchema.nullable(),
  /** Null when the image is unchanged. */
  image: imageChangeSchema.nullable(),
  /** Set when the server refused the edit. The next change clears it. */
  errorCode: z.string().nullable(),
})

export type ImageChange = z.infer<typeof imageChangeSchema>
export type ProductEdit = z.infer<typeof productEditSchema>

/** Changes that the server does not have yet, one entry per product. */
const useProductEditStore = defineAccountStore<{ edits: ProductEdit[] }>({
  name: 'productEdits',
  schema: z.object({ edits: z.array(productEditSchema) }),
  initialState: { edits: [] },
})

export function useProductEdits(): ProductEdit[] {
  return useProductEditStore((state) => state.edits)
}

export function findProductEdit(productId: string): ProductEdit | undefined {
  const { edits } = useProductEditStore.getState()
  return edits.find((edit) => edit.productId === productId)
}

export function queueProductEdit(
  productId: string,
  changes: Partial<Omit<ProductEdit, 'productId'>>
): void {
  const previousEdit = findProductEdit(productId)
  const newEdit = {
    productId,
    values: null,
    image: null,
    ...previousEdit,
    errorCode: null,
    ...changes,
  }
  useProductEditStore.setState(({ edits }) => ({
    edits: [...edits.filter((edit) => edit !== previousEdit), newEdit],
  }))
}

export function removeProductEdit(productId: string): void {
  useProductEditStore.setState(({ edits }) => ({
    edits: edits.filter((edit) => edit.productId !== productId),
  }))
}
