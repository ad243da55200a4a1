import type { ViewProps } from 'react-native'

/** The system names `activate`, `increment` and `decrement` itself, so they need no `label`. */
type AccessibilityAction = {
  name: string
  label?: string
  onAction: () => void
}

/** Returns the view props that offer `actions` to screen readers. */
export function buildAccessibilityActions(
  actions: AccessibilityAction[]
): Pick<
  ViewProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'onAccessibilityTap'
> {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onAction(),
    // iOS reports a double tap here instead of as the `activate` action.
    onAccessibilityTap: actions.find(({ name }) => name === 'activate')
      ?.onAction,
  }
}
