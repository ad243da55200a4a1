import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Config } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { Wordmark } from '@/components/Wordmark'
import { openLink } from '@/utils/openLink'

/** The wordmark, and the operator's legal links once `config` has loaded. */
export function SignInHeader({ config }: { config: Config | undefined }) {
  const { t } = useTranslation('auth')
  return (
    <View style={styles.row}>
      <View style={styles.wordmark}>
        <Wordmark />
      </View>
      <LegalLink label={t('terms')} url={config?.terms_url} />
      <LegalLink label={t('privacy')} url={config?.privacy_url} />
    </View>
  )
}

function LegalLink({ label, url }: { label: string; url?: string | null }) {
  if (!url) {
    return null
  }
  return (
    <Touchable role="link" onPress={() => openLink(url)} style={styles.link}>
      <AppText
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  wordmark: { alignSelf: 'center', marginRight: 'auto' },
  link: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
