import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { AppText } from '@/components/AppText'
import { FadeIn } from '@/components/FadeIn'
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { useDraft } from '../draftStore'
import { useDraftProduct } from '../hooks/useDraftProduct'

/** Says whether the product form is saved. Offline, the queued edit counts. */
export function SaveStatus({ hasErrors }: { hasErrors: boolean }) {
  const { t } = useTranslation('products')
  const colors = useColors()
  const isOnline = useIsOnline()
  const isProductSaved = useDraft((draft) => draft.savedValues !== null)
  const { unsentEdit } = useDraftProduct()
  if (!isProductSaved) {
    return null
  }

  function getStatus(): 'failed' | 'saving' | 'saved' {
    if (hasErrors || unsentEdit?.errorCode) {
      return 'failed'
    }
    return unsentEdit && isOnline ? 'saving' : 'saved'
  }
  const status = getStatus()

  return (
    <FadeIn style={styles.row}>
      {status === 'saved' && <Check size={14} color={colors.textSecondary} />}
      <AppText
        variant="secondary"
        color={status === 'failed' ? 'error' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {t(`saveStatus.${status}`)}
      </AppText>
    </FadeIn>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
})
