import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { useDraft } from '../draftStore'
import type {
  ConflictField,
  ConflictResolution,
} from '../hooks/useProductLookup'

type LookupConflictSheetProps = {
  isVisible: boolean
  pageName: string
  conflictFields: ConflictField[]
  onResolve: (resolution: ConflictResolution) => void
  onClose: () => void
}

export function LookupConflictSheet({
  isVisible,
  pageName,
  conflictFields,
  onResolve,
  onClose,
}: LookupConflictSheetProps) {
  const { t } = useTranslation('products')
  const isProductSaved = useDraft((draft) => draft.savedValues !== null)
  const fieldNames = conflictFields.map((field) => t(`fields.${field}`))

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('overwrite.title')}
      footer={
        <>
          <Button
            label={t('overwrite.keep')}
            onPress={() => onResolve('keepEdits')}
          />
          {isProductSaved && (
            <Button
              label={t('overwrite.addProduct')}
              variant="secondary"
              onPress={() => onResolve('addProduct')}
            />
          )}
          <Button
            label={t('overwrite.replace')}
            variant="danger"
            onPress={() => onResolve('replaceEdits')}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        {t('overwrite.message', {
          name: pageName,
          fields: fieldNames.join(', ').toLowerCase(),
        })}
      </AppText>
    </Sheet>
  )
}
