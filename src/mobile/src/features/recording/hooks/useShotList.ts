import { difference } from 'es-toolkit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { defineAccountStore } from '@/features/auth/accountStore'

export const SHOTS = ['product', 'use', 'detail', 'packaging'] as const

const useShotListStore = defineAccountStore({
  name: 'shotList',
  schema: z.object({ isVisible: z.boolean() }),
  initialState: { isVisible: true },
})

type Shot = (typeof SHOTS)[number]
export type ShotList = ReturnType<typeof useShotList>

/**
 * Prompts for each shot whose label is not in `existingLabels`. `shot` is
 * undefined once the list is complete.
 */
export function useShotList(existingLabels: string[]) {
  const { t } = useTranslation('recording')
  const isVisible = useShotListStore((state) => state.isVisible)
  const [skippedShots, setSkippedShots] = useState<Shot[]>([])
  const shot = difference(SHOTS, skippedShots).find(
    (name) => !existingLabels.includes(t(`shots.${name}.label`))
  )

  return {
    isVisible,
    shot,
    clipLabel: isVisible && shot ? t(`shots.${shot}.label`) : '',
    skipShot: (name: Shot) => setSkippedShots([...skippedShots, name]),
    toggleVisibility: () =>
      useShotListStore.setState({ isVisible: !isVisible }),
  }
}
