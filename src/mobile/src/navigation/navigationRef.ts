import { createNavigationContainerRef } from '@react-navigation/native'
import type { RootStackParamList } from './types'

/** Navigates from outside a screen, as after a notification tap. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>()
