import { v4 as createUuid } from 'uuid'
import type { Voice } from '@/api/generated/model'
import type { AccountData } from '../api/types'
import { TEST_MEDIA } from './testMedia'

/** Adds a ready clone named "My voice". */
export function addClone(
  data: AccountData,
  fields: Partial<Voice> = {}
): Voice {
  const voice: Voice = {
    id: createUuid(),
    kind: 'clone',
    name: 'My voice',
    description: '',
    status: 'ready',
    error_code: null,
    consent_at: new Date().toISOString(),
    preview_url: TEST_MEDIA.takeUrl,
    ...fields,
  }
  data.voices.push(voice)
  return voice
}
