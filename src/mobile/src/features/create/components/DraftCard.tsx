import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { IconButton } from '@/components/IconButton'
import { radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { ProductImage } from '@/features/products/components/ProductImage'
import { useServices } from '@/services/ServicesContext'
import { resetDraft } from '../draftActions'
import { CREATE_STEPS, useDraftStore } from '../draftStore'
import { useDraftProduct } from '../hooks/useDraftProduct'
import { isDraftEmpty } from '../utils/draftStatus'
import { openDraft } from '../utils/draftNavigation'

/** Offers to continue or discard the draft. Renders nothing while it is empty. */
export function DraftCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('create')
  const { files } = useServices()
  const draft = useDraftStore((state) => state.draft)
  const { image } = useDraftProduct()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  if (isDraftEmpty(draft)) {
    return null
  }
  const { status } = draft.submission

  return (
    <Card style={[styles.card, style]}>
      <Touchable onPress={() => openDraft()} style={styles.link}>
        <ProductImage image={image} style={styles.image} />
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={status === 'failed' ? 'error' : 'text'}
          >
            {t(`draft.status.${status}`)}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {t('draft.progress', {
              stepNumber: CREATE_STEPS.indexOf(draft.step) + 1,
              stepCount: CREATE_STEPS.length,
              name: draft.productValues.name || t('draft.unnamedProduct'),
            })}
          </AppText>
        </View>
      </Touchable>

      <IconButton
        icon={X}
        label={t('draft.discard.confirm')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('draft.discard.title')}
        message={t('draft.loss', { context: status })}
        confirmLabel={t('draft.discard.confirm')}
        onConfirm={() => {
          setIsSheetVisible(false)
          resetDraft(files)
        }}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: spacing.xs,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  image: { width: 40, height: 40, borderRadius: radius.thumbnail },
  text: { flex: 1 },
})
