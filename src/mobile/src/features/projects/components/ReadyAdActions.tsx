import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { AdSummary } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { FadeIn } from '@/components/FadeIn'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { formatRelativeDate } from '@/utils/formatTime'

export function ReadyAdActions({ ad }: { ad: AdSummary }) {
  const { t } = useTranslation(['projects', 'common'])
  const navigation = useAppNavigation()
  const isShortWindow = useIsShortWindow()
  const compactStyle = isShortWindow && styles.compactButton
  const params = { adId: ad.id }

  return (
    <FadeIn style={styles.container}>
      {ad.error_code ? (
        <View>
          <AppText variant="secondary" color="error">
            {t('rerenderFailed')}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {ad.error_code}
          </AppText>
        </View>
      ) : null}
      {ad.exported_at ? (
        <AppText variant="secondary" color="textSecondary">
          {t('exported', { date: formatRelativeDate(ad.exported_at) })}
        </AppText>
      ) : null}
      <View style={styles.row}>
        <View style={styles.badge}>
          <ReadyAdBadge ad={ad} hasIcon={!isShortWindow} />
        </View>
        <View style={styles.buttons}>
          <Button
            label={t('common:edit')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Editor', params)}
            style={[styles.editButton, compactStyle]}
          />
          {ad.script_approved ? (
            <Button
              label={t('share')}
              size="small"
              onPress={() => navigation.navigate('Finish', params)}
              style={[styles.mainButton, compactStyle]}
            />
          ) : (
            <Button
              label={t(isShortWindow ? 'review' : 'reviewScript')}
              accessibilityLabel={t('reviewScript')}
              size="small"
              onPress={() => navigation.navigate('ScriptReview', params)}
              style={[styles.mainButton, compactStyle]}
            />
          )}
        </View>
      </View>
    </FadeIn>
  )
}

function ReadyAdBadge({ ad, hasIcon }: { ad: AdSummary; hasIcon: boolean }) {
  const { t } = useTranslation('projects')
  if (ad.is_render_outdated) {
    return <Badge tone="warning" label={t('edited')} />
  }
  if (ad.script_approved) {
    return (
      <Badge
        tone="accent"
        icon={hasIcon ? Check : undefined}
        label={t('approved')}
      />
    )
  }
  return <Badge label={t('states.ready')} />
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  // The badge takes the spare width, so the buttons grow only once they wrap.
  badge: { flexGrow: 100, flexDirection: 'row' },
  buttons: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 6 },
  editButton: { flexGrow: 1, flexShrink: 0 },
  mainButton: { flexGrow: 1 },
  compactButton: { paddingHorizontal: 9 },
})
