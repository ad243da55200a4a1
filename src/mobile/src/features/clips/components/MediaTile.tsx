import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import { formatClockTime } from '@/utils/formatTime'
import { gridStyles } from './gridStyles'

type MediaTileProps = PropsWithChildren<{
  /** Read by screen readers, before the duration. */
  name: string
  onPress: () => void
  durationMs?: number | null
  caption?: string
  /** The index in the selection, or -1. When defined, the tile is a checkbox. */
  selectionIndex?: number
  /** Why the tile cannot be chosen. */
  disabledReason?: string
}>

/** A cell of a media grid. `children` is the picture, which fills it. */
export function MediaTile({
  name,
  onPress,
  durationMs,
  caption,
  selectionIndex,
  disabledReason,
  children,
}: MediaTileProps) {
  const colors = useColors()
  const isCheckbox = selectionIndex !== undefined
  const isSelected = isCheckbox && selectionIndex >= 0
  const duration = durationMs == null ? null : formatClockTime(durationMs)
  const checkColors = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.onAccent }
    : { backgroundColor: colors.backdrop, borderColor: colors.onScrim }

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? isSelected : undefined}
      aria-label={[name, duration, disabledReason].filter(Boolean).join(', ')}
      disabled={disabledReason !== undefined}
      onPress={() => onPress()}
      style={gridStyles.cell}
    >
      <View style={gridStyles.picture}>
        {children}
        {disabledReason ? (
          <View style={[styles.overlay, { backgroundColor: colors.scrim }]}>
            <AppText variant="secondaryStrong" color="onScrim" align="center">
              {disabledReason}
            </AppText>
          </View>
        ) : null}
        {isSelected && (
          <View
            style={[
              styles.overlay,
              styles.selectionRing,
              { borderColor: colors.primary },
            ]}
          />
        )}
        {isCheckbox && !disabledReason && (
          <View style={[styles.check, checkColors]}>
            <AppText variant="label" color="onAccent" allowFontScaling={false}>
              {isSelected ? selectionIndex + 1 : ''}
            </AppText>
          </View>
        )}
        {duration ? (
          <Badge tone="scrim" label={duration} style={styles.badge} />
        ) : null}
      </View>
      {caption ? (
        <AppText variant="secondary" numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
      ) : null}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: spacing.sm,
  },
  selectionRing: { borderWidth: 3, borderRadius: radius.input },
  check: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  badge: { position: 'absolute', left: 6, bottom: 6, minHeight: 22 },
  caption: { marginVertical: spacing.xs, marginRight: spacing.xs },
})
