import Mic from 'lucide-react-native/icons/mic'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { DarkTheme } from '@/components/DarkTheme'
import { spacing } from '@/components/theme'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { DECORATIVE_LEVELS } from '../utils/levels'
import { FluidWaveform } from './FluidWaveform'

export function CreateVoiceCard() {
  const { t } = useTranslation('voices')
  const navigation = useAppNavigation()
  return (
    <DarkTheme>
      <Card style={styles.card}>
        <FluidWaveform levels={DECORATIVE_LEVELS} height={48} progress={0.6} />
        <View style={styles.text}>
          <AppText role="heading" variant="subtitle">
            {t('invitation.title')}
          </AppText>
          <AppText color="textSecondary">{t('invitation.message')}</AppText>
        </View>
        <Button
          requiresNetwork
          label={t('createMyVoice')}
          icon={Mic}
          onPress={() => navigation.navigate('CreateVoice')}
        />
      </Card>
    </DarkTheme>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  text: { gap: spacing.xs },
})
