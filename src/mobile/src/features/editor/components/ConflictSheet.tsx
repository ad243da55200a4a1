import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { keepLocalTimeline, keepServerTimeline } from '../drafts/replaceDraft'
import type { AdDraft } from '../hooks/useAdDraft'

/** Dismissing it leaves the screen, and keeps both versions for the next visit. */
export function ConflictSheet({ draft }: { draft: AdDraft }) {
  const { t } = useTranslation('editor')
  const navigation = useAppNavigation()
  const isFocused = useIsFocused()
  return (
    <Sheet
      isVisible={isFocused && draft.status === 'conflict'}
      title={t('conflict.title')}
      onClose={navigation.goBack}
      footer={
        <>
          <Button
            label={t('conflict.keepLocal')}
            onPress={() => keepLocalTimeline(draft.ad)}
          />
          <Button
            label={t('conflict.keepServer')}
            variant="secondary"
            onPress={() => keepServerTimeline(draft.ad)}
          />
        </>
      }
    >
      <AppText color="textSecondary">{t('conflict.message')}</AppText>
    </Sheet>
  )
}
