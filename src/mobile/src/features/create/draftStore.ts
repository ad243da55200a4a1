import { v4 as createUuid } from 'uuid'
import { z } from 'zod'
import { type NewProjectRequest, TextStyleName } from '@/api/generated/model'
import { defineAccountStore } from '@/features/auth/accountStore'
import {
  EMPTY_PRODUCT_VALUES,
  productValuesSchema,
} from '@/features/products/productValues'

export const CREATE_STEPS = [
  'CreateProduct',
  'CreateFootage',
  'CreateOptions',
] as const

const draftClipSchema = z.object({
  clipId: z.string(),
  /** The photo library's item, if the clip was imported into this draft. */
  assetId: z.string().optional(),
  /** Set by a switch of product, until the user keeps the clip for the new one. */
  previousProduct: z.object({ id: z.string(), name: z.string() }).optional(),
  inMs: z.number(),
  /** Null means the end of the clip, whose exact duration may not be known yet. */
  outMs: z.number().nullable(),
  keepOriginalSound: z.boolean(),
  isTalking: z.boolean(),
  followProduct: z.boolean(),
})

const submissionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('idle') }),
  // Create was pressed, and uploads or edits are still unsent. Nothing is charged.
  z.object({
    status: z.literal('waiting'),
    voiceId: z.string(),
    /** The clips that could not show a crop warning when Create was pressed. */
    unprocessedClipIds: z.array(z.string()),
  }),
  // A waiting Create stopped, because the crop cuts the product in one of those clips.
  z.object({ status: z.literal('cropFound') }),
  // The server may have the request, so it is repeated until an answer arrives.
  z.object({
    status: z.literal('sending'),
    idempotencyKey: z.string(),
    request: z.custom<NewProjectRequest>(),
  }),
  z.object({ status: z.literal('failed'), errorCode: z.string() }),
])

const draftSchema = z.object({
  step: z.enum(CREATE_STEPS),
  productId: z.string(),
  productValues: productValuesSchema,
  /** The last valid values, which are on the server or queued for it. */
  savedValues: productValuesSchema.nullable(),
  linkText: z.string(),
  /** The text that the last lookup found. */
  page: z
    .object({
      name: z.string(),
      description: z.string(),
      price_text: z.string().nullable(),
      suggested_key_points: z.array(z.string()),
    })
    .nullable(),
  clips: z.array(draftClipSchema),
  submission: submissionSchema,
})

const optionsSchema = z.object({
  variantCount: z.number(),
  targetLengthSec: z.number(),
  /** Null means the first studio voice. */
  voiceId: z.string().nullable(),
  includeSubtitles: z.boolean(),
  subtitleStyle: z.enum(TextStyleName),
})

const stateSchema = z.object({
  draft: draftSchema,
  /** Outlives the draft, so that the next one starts with the last choices. */
  options: optionsSchema,
  hasConfirmedOwnership: z.boolean(),
})

export type CreateStep = (typeof CREATE_STEPS)[number]
export type Draft = z.infer<typeof draftSchema>
export type DraftClip = z.infer<typeof draftClipSchema>
export type DraftOptions = z.infer<typeof optionsSchema>
export type Submission = z.infer<typeof submissionSchema>

export function createEmptyDraft(): Draft {
  return {
    step: 'CreateProduct',
    productId: createUuid(),
    productValues: EMPTY_PRODUCT_VALUES,
    savedValues: null,
    linkText: '',
    page: null,
    clips: [],
    submission: { status: 'idle' },
  }
}

export const useDraftStore = defineAccountStore<z.infer<typeof stateSchema>>({
  name: 'createDraft',
  schema: stateSchema,
  initialState: {
    draft: createEmptyDraft(),
    options: {
      variantCount: 3,
      targetLengthSec: 15,
      voiceId: null,
      includeSubtitles: true,
      subtitleStyle: 'pop',
    },
    hasConfirmedOwnership: false,
  },
})

export function getDraft(): Draft {
  return useDraftStore.getState().draft
}

export function useDraft<Value>(select: (draft: Draft) => Value): Value {
  return useDraftStore((state) => select(state.draft))
}

export function useDraftOptions(): DraftOptions {
  return useDraftStore((state) => state.options)
}
