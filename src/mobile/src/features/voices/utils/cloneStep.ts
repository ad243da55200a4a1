import type { Voice } from '@/api/generated/model'

export type CloneStep =
  'consent' | 'checkingConsent' | 'passage' | 'building' | 'ready'

/** Returns what comes next for a clone. Without a clone, consent comes first. */
export function getCloneStep(voice: Voice | undefined): CloneStep {
  if (voice?.status === 'ready') {
    return 'ready'
  }
  if (voice?.status === 'processing') {
    return voice.consent_at ? 'building' : 'checkingConsent'
  }
  return voice?.consent_at ? 'passage' : 'consent'
}
