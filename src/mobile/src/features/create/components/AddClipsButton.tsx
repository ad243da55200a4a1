import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { useAppNavigation } from '@/navigation/useAppNavigation'

type AddClipsButtonProps = { clipCount: number; onAdd: () => void }

/** Confirms a selection of clips and returns to step 2. */
export function AddClipsButton({ clipCount, onAdd }: AddClipsButtonProps) {
  const { t } = useTranslation('create')
  const navigation = useAppNavigation()
  return (
    <Button
      label={t('footage.addSelection', { count: clipCount })}
      isDisabled={clipCount === 0}
      onPress={() => {
        // A second press during the transition would add the clips twice.
        if (navigation.isFocused()) {
          onAdd()
          navigation.goBack()
        }
      }}
    />
  )
}
