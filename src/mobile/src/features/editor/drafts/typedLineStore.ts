import { omit } from 'es-toolkit'
import { z } from 'zod'
import { defineAccountStore } from '@/features/auth/accountStore'

/**
 * Keeps words that were typed but neither submitted nor cancelled, so that
 * leaving a screen loses nothing. A new line is keyed by its ad's id.
 */
export const useTypedLineStore = defineAccountStore<{
  texts: Partial<Record<string, string>>
}>({
  name: 'typedLines',
  schema: z.object({ texts: z.record(z.string(), z.string()) }),
  initialState: { texts: {} },
})

export function setTypedText(key: string, text: string): void {
  useTypedLineStore.setState(({ texts }) => ({
    texts: { ...texts, [key]: text },
  }))
}

export function clearTypedText(key: string): void {
  useTypedLineStore.setState(({ texts }) => ({ texts: omit(texts, [key]) }))
}
