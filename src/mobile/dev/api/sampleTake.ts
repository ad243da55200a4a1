import { chunk } from 'es-toolkit'
import { v4 as createUuid } from 'uuid'
import type { Take } from '@/api/generated/model'
import { config } from './records'
import type { SampleMedia } from './types'

const WORD_DURATION_MS = 400
const CUE_WORD_COUNT = 2

/** Builds a take of `text` with evenly timed words and the sample audio. */
export function buildTake(
  text: string,
  voiceId: string,
  media: SampleMedia
): Take {
  const words = text.split(/\s+/).map((word, index) => ({
    text: word,
    start_ms: index * WORD_DURATION_MS,
    end_ms: (index + 1) * WORD_DURATION_MS,
  }))
  const cues = chunk(words, CUE_WORD_COUNT).map((cueWords) => ({
    start_ms: cueWords[0].start_ms,
    end_ms: cueWords[cueWords.length - 1].end_ms,
    words: cueWords,
  }))
  const durationMs = words.length * WORD_DURATION_MS
  const waveform = Array.from(
    { length: durationMs / config.waveform_interval_ms },
    (_, index) => Math.abs(Math.sin(index * 0.9) * Math.cos(index * 0.23))
  )
  return {
    id: createUuid(),
    text,
    voice_id: voiceId,
    audio_url: media.takeUrl,
    duration_ms: durationMs,
    words,
    cues,
    waveform,
  }
}
