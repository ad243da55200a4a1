import { StyleSheet } from 'react-native'
import { Skeleton } from '@/components/Skeleton'
import { BUTTON_HEIGHTS, spacing } from '@/components/theme'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { findListedAd } from '@/features/projects/api/projectList'
import { isAdExportable } from '@/features/projects/utils/adStatus'
import { PlayerFrame } from './PlayerFrame'

/** Has the layout of `RenderedAd`, so that the player keeps its size when the ad loads. */
export function FinishSkeleton({ adId }: { adId: string }) {
  const isShortWindow = useIsShortWindow()
  const listedAd = findListedAd(adId)
  return (
    <>
      <PlayerFrame>
        <Skeleton style={StyleSheet.absoluteFill} />
      </PlayerFrame>
      {!isShortWindow && <Skeleton style={styles.checks} />}
      <Skeleton style={isShortWindow ? styles.shortCaption : styles.caption} />
      {listedAd && !isAdExportable(listedAd) && (
        <Skeleton style={styles.lockedButtons} />
      )}
      <Skeleton style={[styles.button, isShortWindow && styles.smallButton]} />
    </>
  )
}

const styles = StyleSheet.create({
  checks: { alignSelf: 'center', width: 290, height: 24 },
  caption: { height: 134 },
  shortCaption: { height: 114 },
  lockedButtons: { height: BUTTON_HEIGHTS.small, marginTop: 22 },
  button: { height: BUTTON_HEIGHTS.large, marginBottom: -spacing.xs },
  smallButton: { height: BUTTON_HEIGHTS.small },
})
