import { Image } from 'react-native'

const API_PORT = 8000

/**
 * Returns the API's address on the computer that runs Metro. Metro serves the
 * assets of a debug build, so an asset's URL holds that computer's host name.
 */
export function getDevServerUrl(): string {
  const asset =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves assets through `require`.
    require('../../android/app/src/main/res/mipmap-mdpi/ic_launcher.png') as number
  const { hostname } = new URL(Image.resolveAssetSource(asset)?.uri ?? '')
  return `http://${hostname}:${API_PORT}`
}
