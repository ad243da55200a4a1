import Sparkles from 'lucide-react-native/icons/sparkles'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { ListRow } from '@/components/ListRow'
import { Sheet } from '@/components/Sheet'

type ProjectMenuSheetProps = {
  productName: string
  isVisible: boolean
  onRepeat: () => void
  onDelete: () => void
  onClose: () => void
}

export function ProjectMenuSheet({
  productName,
  isVisible,
  onRepeat,
  onDelete,
  onClose,
}: ProjectMenuSheetProps) {
  const { t } = useTranslation(['projects', 'common'])
  const isOnline = useIsOnline()
  return (
    <Sheet title={productName} isVisible={isVisible} onClose={onClose}>
      <View>
        <ListRow
          icon={Sparkles}
          title={t('makeMore')}
          description={t(isOnline ? 'menu.makeMore' : 'common:needsInternet')}
          isDisabled={!isOnline}
          onPress={() => {
            onClose()
            onRepeat()
          }}
        />
        <ListRow
          icon={Trash}
          title={t('deletion.action')}
          description={t('menu.delete')}
          isDestructive
          onPress={onDelete}
        />
      </View>
    </Sheet>
  )
}
