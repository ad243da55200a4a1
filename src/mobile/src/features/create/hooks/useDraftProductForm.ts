import { zodResolver } from '@hookform/resolvers/zod'
import { useIsFocused } from '@react-navigation/native'
import { isEqual } from 'es-toolkit'
import { useEffect, useMemo } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useConfig } from '@/api/useConfig'
import { queueProductEdit } from '@/features/products/productEditStore'
import {
  buildProductSchema,
  type ProductValues,
} from '@/features/products/productValues'
import { updateDraft } from '../draftActions'
import { getDraft, useDraft } from '../draftStore'

/** The product form. Each change goes to the draft and, if valid, to the server. */
export function useDraftProductForm(): UseFormReturn<ProductValues> {
  const { limits } = useConfig()
  const isFocused = useIsFocused()
  const productId = useDraft((draft) => draft.productId)
  const schema = useMemo(() => buildProductSchema(limits), [limits])
  const form = useForm<ProductValues>({
    defaultValues: getDraft().productValues,
    resolver: zodResolver(schema),
    mode: 'onChange',
  })

  // Steps 1 and 3 each hold a form, and the focused one owns the values.
  useEffect(() => {
    if (!isFocused) {
      return
    }
    form.reset(getDraft().productValues)
    // `reset` clears the errors of an invalid edit, which would then appear saved.
    if (getDraft().savedValues) {
      void form.trigger()
    }
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const { productValues } = getDraft()
        if (isEqual(values, productValues)) {
          return
        }
        const validValues = schema.safeParse(values).data
        if (validValues) {
          queueProductEdit(productId, { values: validValues })
          updateDraft({ savedValues: validValues })
        }
        updateDraft({ productValues: { ...values } })
      },
    })
  }, [form, isFocused, productId, schema])

  return form
}
