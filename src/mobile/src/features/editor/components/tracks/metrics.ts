import { MIN_TOUCH_SIZE } from '@/components/theme'

/** The touch target of a track's blocks, which are drawn inside its padding. */
export type Track = {
  top: number
  height: number
  paddingTop?: number
  paddingBottom?: number
}

export const RULER_HEIGHT = 26
export const VIDEO_TRACK: Track = { top: 56, height: 56 }
export const TEXT_TRACK: Track = {
  top: VIDEO_TRACK.top - MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  paddingTop: 14,
  paddingBottom: 4,
}
export const VOICE_TRACK: Track = {
  top: VIDEO_TRACK.top + VIDEO_TRACK.height,
  height: MIN_TOUCH_SIZE,
  paddingTop: 4,
  paddingBottom: 6,
}
export const TIMELINE_HEIGHT = VOICE_TRACK.top + VOICE_TRACK.height

/** The space between two blocks of a track. */
export const BLOCK_GAP = 2
export const BLOCK_RADIUS = 6

export const trackColors = {
  background: '#121214',
  text: '#4A3B82',
  voice: '#14403A',
  waveform: '#5FE0C4',
}
