import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { followProduct } from '../draftClipActions'
import { type FootageItem, getCropCenterX } from '../utils/footage'
import { CropPreview } from './CropPreview'

const FRAME_HEIGHT = 120

type CropSheetProps = {
  croppedItems: FootageItem[]
  creditAmount: number
  isVisible: boolean
  onCreate: () => void
  onClose: () => void
}

/** Asks for the crop of `croppedItems` before Create charges for them. */
export function CropSheet({
  croppedItems,
  creditAmount,
  isVisible,
  onCreate,
  onClose,
}: CropSheetProps) {
  const { t } = useTranslation('create')
  const firstItem = croppedItems.at(0)
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('options.crop.title')}
      footer={
        <>
          <Button
            label={t('options.crop.keepCenter')}
            creditAmount={creditAmount}
            requiresNetwork
            variant="secondary"
            onPress={onCreate}
          />
          <Button
            label={t('options.crop.follow')}
            creditAmount={creditAmount}
            requiresNetwork
            onPress={() => {
              followProduct(croppedItems)
              onCreate()
            }}
          />
        </>
      }
    >
      {firstItem?.clip && (
        <CropPreview
          clip={firstItem.clip}
          centerX={getCropCenterX(firstItem)}
          height={FRAME_HEIGHT}
        />
      )}
      <AppText color="textSecondary">
        {t('options.crop.message', { count: croppedItems.length })}
      </AppText>
    </Sheet>
  )
}
