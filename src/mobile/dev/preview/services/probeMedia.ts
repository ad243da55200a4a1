const THUMBNAIL_WIDTH = 270
const THUMBNAIL_POSITION_SECONDS = 0.5

export interface MediaProbe {
  durationMs: number | null
  width: number | null
  height: number | null
  thumbnailUri: string | null
}

const UNDECODABLE_PROBE: MediaProbe = {
  durationMs: null,
  width: null,
  height: null,
  thumbnailUri: null,
}

function drawThumbnail(
  source: CanvasImageSource,
  width: number,
  height: number
): string {
  const canvas = document.createElement('canvas')
  canvas.width = THUMBNAIL_WIDTH
  canvas.height = (THUMBNAIL_WIDTH * height) / width
  canvas.getContext('2d')?.drawImage(source, 0, 0, canvas.width, canvas.height)
  return canvas.toDataURL('image/jpeg', 0.8)
}

function describeVideo(video: HTMLVideoElement): MediaProbe {
  const { duration, videoWidth: width, videoHeight: height } = video
  const durationMs = Number.isFinite(duration)
    ? Math.round(duration * 1000)
    : null
  // With HEVC, the browser decodes only the audio track.
  if (width === 0) {
    return { ...UNDECODABLE_PROBE, durationMs }
  }
  const thumbnailUri = drawThumbnail(video, width, height)
  return { durationMs, width, height, thumbnailUri }
}

async function probeVideo(blob: Blob): Promise<MediaProbe> {
  const video = document.createElement('video')
  const uri = URL.createObjectURL(blob)
  try {
    await new Promise((resolve, reject) => {
      video.onloadedmetadata = () => {
        video.currentTime = THUMBNAIL_POSITION_SECONDS
      }
      video.onseeked = resolve
      video.onerror = reject
      video.src = uri
    })
    return describeVideo(video)
  } finally {
    video.removeAttribute('src')
    video.load()
    URL.revokeObjectURL(uri)
  }
}

async function probePhoto(blob: Blob): Promise<MediaProbe> {
  const bitmap = await createImageBitmap(blob)
  const { width, height } = bitmap
  const thumbnailUri = drawThumbnail(bitmap, width, height)
  return { durationMs: null, width, height, thumbnailUri }
}

export function isPhoto(blob: Blob): boolean {
  return blob.type.startsWith('image/')
}

/** A file that the browser cannot decode gets nulls. The server may still read it. */
export function probeMedia(blob: Blob): Promise<MediaProbe> {
  const probe = isPhoto(blob) ? probePhoto(blob) : probeVideo(blob)
  return probe.catch(() => UNDECODABLE_PROBE)
}
