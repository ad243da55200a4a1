import { useBackgroundTask } from '@/api/useBackgroundTask'
import { showToast } from '@/components/toast'
import { i18n } from '@/i18n'
import { useServices } from '@/services/ServicesContext'
import { queueProductEdit, useProductEdits } from '../productEditStore'
import { setUnsentImage } from '../productImage'
import { type SendableEdit, sendProductEdit } from '../sendProductEdit'

const SEND_INTERVAL_MS = 600

/** Sends product edits, at most one per `SEND_INTERVAL_MS` while the user types. */
export function useProductEditQueue(): void {
  const { files } = useServices()
  useBackgroundTask({
    item: useProductEdits().find(
      (edit): edit is SendableEdit => edit.values !== null && !edit.errorCode
    ),
    getKey: (edit) => edit.productId,
    processItem: (edit, signal) => sendProductEdit(files, edit, signal),
    onFailure: ({ productId, image }, errorCode) => {
      if (image) {
        // The text is sent again without the image, so that it is not lost too.
        setUnsentImage(files, productId, null)
        showToast(i18n.t('products:image.notSaved'), 'error')
      } else {
        queueProductEdit(productId, { errorCode })
      }
    },
    delayMs: SEND_INTERVAL_MS,
  })
}
