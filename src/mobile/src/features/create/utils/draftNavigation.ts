import { navigationRef } from '@/navigation/navigationRef'
import type { RouteName } from '@/navigation/types'
import { CREATE_STEPS, getDraft } from '../draftStore'

/** Replaces every screen above Home, which keeps its state, with `routes`. */
export function resetAboveHome(
  routes: { name: RouteName; params?: object }[]
): void {
  const homeRoute = navigationRef
    .getRootState()
    ?.routes.find(({ name }) => name === 'Home')
  navigationRef.reset({
    index: routes.length,
    routes: [{ key: homeRoute?.key, name: 'Home' }, ...routes],
  })
}

/** Opens the draft's step, with the earlier steps behind it. */
export function openDraft(): void {
  const stepCount = CREATE_STEPS.indexOf(getDraft().step) + 1
  resetAboveHome(CREATE_STEPS.slice(0, stepCount).map((name) => ({ name })))
}
