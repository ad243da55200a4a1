import { FlashList } from '@shopify/flash-list'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from '@/components/AppText'
import { CardListItem } from '@/components/CardListItem'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { Sheet } from '@/components/Sheet'
import { spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import licenses from '@/features/settings/licenses.json'

export function LicensesScreen() {
  const { t } = useTranslation('settings')
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const [selectedPackage, setSelectedPackage] = useState(licenses.packages[0])
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const licenseText = selectedPackage.paragraphIndexes
    .map((index) => licenses.paragraphs[index])
    .join('\n\n')

  return (
    <Screen
      header={<ScreenHeader title={t('about.licenses')} />}
      isScrollable={false}
      isEdgeToEdge
    >
      <FlashList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.lg + insets.bottom },
        ]}
        ListHeaderComponent={
          <AppText color="textSecondary" style={styles.introduction}>
            {t('licenses.introduction')}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <CardListItem index={index} itemCount={licenses.packages.length}>
            <ListRow
              title={item.name}
              description={item.license}
              trailing={<ChevronRight size={18} color={colors.textSecondary} />}
              onPress={() => {
                setSelectedPackage(item)
                setIsSheetVisible(true)
              }}
            />
          </CardListItem>
        )}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={selectedPackage.name}
      >
        <AppText variant="secondary" color="textSecondary" selectable>
          {licenseText ||
            t('licenses.noText', { license: selectedPackage.license })}
        </AppText>
      </Sheet>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  introduction: { paddingTop: spacing.xs, paddingBottom: spacing.md },
})
