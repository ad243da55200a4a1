import Share from 'react-native-share'
import type { ShareService } from '../types'
import { getFileUri } from './paths'

export const share: ShareService = {
  async shareVideo(path) {
    await Share.open({
      url: getFileUri(path),
      type: 'video/mp4',
      failOnCancel: false,
    })
  },
}
