import { format } from 'date-fns/format'
import ExternalLink from 'lucide-react-native/icons/external-link'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { DarkTheme } from '@/components/DarkTheme'
import { MIN_TOUCH_SIZE, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useLegalLinks } from '@/features/settings/hooks/useLegalLinks'
import { openLink } from '@/utils/openLink'
import { openPlanManagement } from '../utils/openPlanManagement'
import type { OfferCardProps } from './PackCard'

type PlanCardProps = PropsWithChildren<{
  description: string
  trailing: ReactNode
}>

function PlanCard({ description, trailing, children }: PlanCardProps) {
  const { t } = useTranslation('credits')
  return (
    <DarkTheme>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <View style={styles.text}>
            <AppText role="heading" variant="heading">
              {t('plan.name')}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {description}
            </AppText>
          </View>
          {trailing}
        </View>
        {children}
      </Card>
    </DarkTheme>
  )
}

export function PlanOfferCard({
  offer,
  isPurchasing,
  isDisabled,
  onPress,
}: OfferCardProps) {
  const { t } = useTranslation('credits')
  const legalLinks = useLegalLinks()
  return (
    <PlanCard
      description={t('plan.offer', { count: offer.credit_amount })}
      trailing={<AppText variant="heading">{offer.priceText}</AppText>}
    >
      <Button
        label={t('plan.subscribe')}
        size="small"
        isLoading={isPurchasing}
        isDisabled={isDisabled}
        onPress={onPress}
        requiresNetwork
      />
      <View>
        <AppText variant="secondary" color="textSecondary" style={styles.terms}>
          {t('plan.terms', { price: offer.priceText })}
        </AppText>
        <View style={styles.links}>
          {legalLinks.map(({ title, url }) => (
            <Touchable
              key={title}
              role="link"
              onPress={() => openLink(url)}
              style={styles.link}
            >
              <AppText variant="secondaryStrong" style={styles.terms}>
                {title}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </PlanCard>
  )
}

type ActivePlanCardProps = { expiresAt: string; willRenew: boolean }

export function ActivePlanCard({ expiresAt, willRenew }: ActivePlanCardProps) {
  const { t } = useTranslation('credits')
  const date = format(expiresAt, 'd\u00a0MMMM\u00a0yyyy')
  return (
    <PlanCard
      description={t(willRenew ? 'plan.renews' : 'plan.ends', { date })}
      trailing={<Badge label={t('plan.active')} tone="accent" />}
    >
      <Button
        label={t('plan.manage')}
        icon={ExternalLink}
        variant="secondary"
        size="small"
        onPress={openPlanManagement}
      />
    </PlanCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  terms: { fontSize: 12, lineHeight: 16 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginBottom: -spacing.md,
  },
})
