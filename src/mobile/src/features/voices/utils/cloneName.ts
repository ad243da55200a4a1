import type { Voice } from '@/api/generated/model'
import { i18n } from '@/i18n'

/** Returns "My voice", or the first of "My voice 2", "My voice 3"… that is free. */
export function createCloneName(voices: Voice[]): string {
  const usedNames = voices
    .filter((voice) => voice.status === 'ready')
    .map((voice) => voice.name)
  let name: string = i18n.t('cloneName', { ns: 'voices' })
  for (let number = 2; usedNames.includes(name); number++) {
    name = i18n.t('numberedCloneName', { ns: 'voices', number })
  }
  return name
}
