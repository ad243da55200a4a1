import Focus from 'lucide-react-native/icons/focus'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { followProduct } from '../draftClipActions'
import { type FootageItem, isProductCropped } from '../utils/footage'

/** Repeats the crop warnings of step 2, which can arrive after the user has left it. */
export function CropWarning({ footage }: { footage: FootageItem[] }) {
  const { t } = useTranslation('create')
  const croppedItems = footage.filter(isProductCropped)
  if (croppedItems.length === 0) {
    return null
  }
  return (
    <Banner
      icon={Focus}
      message={t('warnings.cropped', { count: croppedItems.length })}
      action={{
        label: t('footage.crop.follow'),
        onPress: () => followProduct(croppedItems),
      }}
    />
  )
}
