import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Clip } from '@/api/generated/model'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Illustration } from '@/components/Illustration'
import { RemoteImage } from '@/components/RemoteImage'
import { Skeleton } from '@/components/Skeleton'
import { radius, spacing } from '@/components/theme'
import { useClips } from '@/features/clips/hooks/useClips'
import { addLibraryClips } from '../draftClipActions'
import { useDraftProduct } from '../hooks/useDraftProduct'
import { useLastProjectClips } from '../hooks/useLastProjectClips'

const THUMBNAIL_COUNT = 4

/** Step 2 without clips: offers the product's earlier clips, else advice. */
export function FootagePlaceholder() {
  const { productId, record } = useDraftProduct()
  if (!record) {
    return <FootageAdvice />
  }
  return record.clip_count > 0 ? (
    <ProductClipsOffer productId={productId} />
  ) : (
    <ReusedClipsOffer productId={productId} />
  )
}

function ProductClipsOffer({ productId }: { productId: string }) {
  const { data = [], isLoading } = useClips(productId)
  return <ClipsOffer data={data} isLoading={isLoading} />
}

function ReusedClipsOffer({ productId }: { productId: string }) {
  const { data, isLoading } = useLastProjectClips(productId)
  return <ClipsOffer data={data} isLoading={isLoading} />
}

function ClipsOffer({ data, isLoading }: { data: Clip[]; isLoading: boolean }) {
  const { t } = useTranslation('create')
  const maxCount = useConfig().limits.project_clip_max_count
  const clips = data
    .filter((clip) => clip.ingest_state !== 'failed')
    .slice(0, maxCount)
  if (isLoading) {
    return <Skeleton style={styles.skeleton} />
  }
  if (clips.length === 0) {
    return <FootageAdvice />
  }
  return (
    <Card style={styles.offer}>
      <AppText variant="bodyStrong">{t('footage.saved.title')}</AppText>
      <View style={styles.thumbnails}>
        {clips.slice(0, THUMBNAIL_COUNT).map((clip) => (
          <RemoteImage
            key={clip.id}
            url={clip.thumbnail_url}
            style={styles.thumbnail}
          />
        ))}
      </View>
      <Button
        label={t('footage.saved.action', { count: clips.length })}
        onPress={() => addLibraryClips([...clips].reverse())}
      />
    </Card>
  )
}

function FootageAdvice() {
  const { t } = useTranslation('create')
  return (
    <View style={styles.advice}>
      <Illustration name="camera" />
      <AppText color="textSecondary" align="center" style={styles.adviceText}>
        {t('footage.advice')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  skeleton: { height: 226 },
  offer: { gap: spacing.md },
  thumbnails: { flexDirection: 'row', gap: 6 },
  thumbnail: {
    flex: 1,
    maxWidth: '33%',
    height: 104,
    borderRadius: radius.thumbnail,
  },
  advice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  adviceText: { maxWidth: 290 },
})
