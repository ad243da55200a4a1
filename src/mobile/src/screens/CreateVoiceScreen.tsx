import { StyleSheet } from 'react-native'
import { QueryFallback } from '@/components/QueryFallback'
import { Screen } from '@/components/Screen'
import { Skeleton } from '@/components/Skeleton'
import { radius } from '@/components/theme'
import { CloneFlow } from '@/features/voices/components/CloneFlow'
import { CreateVoiceHeader } from '@/features/voices/components/CreateVoiceHeader'
import { useVoices } from '@/features/voices/hooks/useVoices'

export function CreateVoiceScreen() {
  const query = useVoices()
  if (query.data) {
    return <CloneFlow voices={query.data} />
  }
  return (
    <Screen header={<CreateVoiceHeader />}>
      <QueryFallback
        query={query}
        skeleton={<Skeleton style={styles.skeleton} />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  skeleton: { height: 240, borderRadius: radius.card },
})
