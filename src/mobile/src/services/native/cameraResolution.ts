import type { Size } from 'react-native-vision-camera'
import type { CameraCapabilities } from '../types'

type Resolution = CameraCapabilities['resolution']

/** Requires 16:9: a 1920×1440 format is no sharper than 1080p once cropped to 9:16. */
export function chooseResolution(supportedSizes: Size[]): Resolution {
  const hasQuadHd = supportedSizes.some(
    ({ width, height }) =>
      Math.min(width, height) === 1440 && Math.max(width, height) === 2560
  )
  return hasQuadHd ? '1440p' : '1080p'
}

/** Labels the size that the camera session negotiated. */
export function describeResolution(size: Size | undefined): Resolution {
  return size && Math.max(size.width, size.height) >= 2560 ? '1440p' : '1080p'
}
