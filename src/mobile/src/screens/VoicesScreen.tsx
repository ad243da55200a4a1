import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { Voice } from '@/api/generated/model'
import { OfflineBanner } from '@/components/OfflineBanner'
import { QueryFallback } from '@/components/QueryFallback'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SectionHeader } from '@/components/SectionHeader'
import { Skeleton } from '@/components/Skeleton'
import { spacing } from '@/components/theme'
import { CloneSection } from '@/features/voices/components/CloneSection'
import { CreateVoiceCard } from '@/features/voices/components/CreateVoiceCard'
import { VoiceLabel } from '@/features/voices/components/VoiceLabel'
import { VoiceListSkeleton } from '@/features/voices/components/VoiceListSkeleton'
import { VoicePreviewButton } from '@/features/voices/components/VoicePreviewButton'
import { VoiceRows } from '@/features/voices/components/VoiceRows'
import { useVoices } from '@/features/voices/hooks/useVoices'

export function VoicesScreen() {
  const { t } = useTranslation('voices')
  const query = useVoices()
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      {query.data ? (
        <VoiceSections voices={query.data} />
      ) : (
        <QueryFallback
          query={query}
          skeleton={
            <>
              <Skeleton style={styles.cardSkeleton} />
              <Skeleton style={styles.titleSkeleton} />
              <VoiceListSkeleton />
            </>
          }
        />
      )}
    </Screen>
  )
}

function VoiceSections({ voices }: { voices: Voice[] }) {
  const { t } = useTranslation('voices')
  const clones = voices.filter((voice) => voice.kind === 'clone')
  return (
    <>
      <OfflineBanner message={t('offline')} />
      {clones.length > 0 ? (
        <CloneSection clones={clones} />
      ) : (
        <CreateVoiceCard />
      )}
      <SectionHeader title={t('studioTitle')} style={styles.studioTitle} />
      <VoiceRows
        voices={voices.filter((voice) => voice.kind === 'studio')}
        renderRow={(voice) => (
          <>
            <VoiceLabel voice={voice} detail={voice.description} />
            <VoicePreviewButton voice={voice} hasProgress />
          </>
        )}
      />
    </>
  )
}

const styles = StyleSheet.create({
  studioTitle: { marginTop: spacing.xs },
  cardSkeleton: { height: 228 },
  titleSkeleton: { width: 120, height: 22, marginTop: spacing.xs },
})
