import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { fonts } from './theme'
import { useColors } from './useColors'

export function Wordmark() {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <View accessible role="img" aria-label={t('appName')} style={styles.row}>
      <AppText allowFontScaling={false} style={styles.text}>
        hook
      </AppText>
      <View style={[styles.block, { backgroundColor: colors.accent }]}>
        <AppText allowFontScaling={false} color="onAccent" style={styles.text}>
          line
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  block: { paddingLeft: 3, paddingRight: 5, borderRadius: 7 },
  text: {
    fontFamily: fonts.extraBold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -1,
  },
})
