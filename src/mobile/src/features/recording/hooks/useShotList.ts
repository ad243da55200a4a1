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

export type ShotList = ReturnType<typeof useShotList>

/** Tracks the prompted shot. `shot` is undefined once the list is complete. */
export function useShotList() {
  const { t } = useTranslation('recording')
  const isVisible = useShotListStore((state) => state.isVisible)
  const [shotIndex, setShotIndex] = useState(0)
  const shot = SHOTS.at(shotIndex)

  return {
    isVisible,
    shot,
    clipLabel: isVisible && shot ? t(`shots.${shot}.label`) : '',
    advanceShot: () => {
      if (isVisible) {
        setShotIndex(shotIndex + 1)
      }
    },
    toggleVisibility: () =>
      useShotListStore.setState({ isVisible: !isVisible }),
  }
}
