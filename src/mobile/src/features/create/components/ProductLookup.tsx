import Link from 'lucide-react-native/icons/link'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { getErrorMessage } from '@/api/errorMessages'
import { Button } from '@/components/Button'
import { TextField } from '@/components/TextField'
import { radius } from '@/components/theme'
import type { ProductValues } from '@/features/products/productValues'
import { updateDraft } from '../draftActions'
import { useDraft } from '../draftStore'
import { useProductLookup } from '../hooks/useProductLookup'
import { LookupConflictSheet } from './LookupConflictSheet'

type ProductLookupProps = { form: UseFormReturn<ProductValues> }

export function ProductLookup({ form }: ProductLookupProps) {
  const { t } = useTranslation(['products', 'common'])
  const isOnline = useIsOnline()
  const linkText = useDraft((draft) => draft.linkText)
  const lookup = useProductLookup(form)
  const canLookUp = isOnline && linkText.trim() !== ''

  function changeLink(text: string): void {
    lookup.resetLookup()
    updateDraft({ linkText: text })
  }

  function submitLink(): void {
    if (canLookUp) {
      Keyboard.dismiss()
      lookup.lookUpLink(linkText)
    }
  }

  return (
    <>
      <TextField
        label={t('link.label')}
        isLabelHidden
        icon={Link}
        placeholder={t('link.placeholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="go"
        value={linkText}
        onChangeText={changeLink}
        onSubmitEditing={submitLink}
        error={
          lookup.error && isOnline ? getErrorMessage(lookup.error) : undefined
        }
        hint={isOnline ? undefined : t('common:needsInternet')}
        trailing={
          <Button
            label={t('link.lookUp')}
            size="small"
            isDisabled={!canLookUp}
            isLoading={lookup.isPending && isOnline}
            onPress={submitLink}
            style={styles.button}
          />
        }
      />
      <LookupConflictSheet {...lookup.sheetProps} />
    </>
  )
}

const styles = StyleSheet.create({
  button: { flexShrink: 0, borderRadius: radius.input - 3 },
})
