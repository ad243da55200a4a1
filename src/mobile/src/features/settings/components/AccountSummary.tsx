import { format } from 'date-fns/format'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Account } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import {
  MAX_CONTROL_FONT_SCALE,
  pastels,
  radius,
  spacing,
} from '@/components/theme'

export function AccountSummary({ account }: { account: Account }) {
  const { t } = useTranslation('settings')
  const month = format(account.created_at, 'MMMM yyyy')
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.avatar}>
        <AppText
          variant="subtitle"
          color="onAccent"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {account.email[0].toUpperCase()}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {account.email}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('account.memberSince', { month })}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: pastels.lilac,
  },
  text: { flex: 1, gap: 2 },
})
