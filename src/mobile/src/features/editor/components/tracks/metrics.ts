export const RULER_HEIGHT = 26
export const TEXT_TRACK = { top: 28, height: 24 }
export const VIDEO_TRACK = { top: 56, height: 56 }
export const VOICE_TRACK = { top: 118, height: 30 }
export const TIMELINE_HEIGHT = 156

/** The space between two blocks of a track. */
export const BLOCK_GAP = 2
export const BLOCK_RADIUS = 6

export const trackColors = {
  background: '#121214',
  text: '#4A3B82',
  voice: '#14403A',
  waveform: '#5FE0C4',
}
