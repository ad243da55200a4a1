import { fireEvent, screen } from '@testing-library/react-native'

type Role = 'button' | 'checkbox' | 'radio' | 'switch'

/** Waits until the control is enabled, then presses it. */
export async function pressControl(
  name: string | RegExp,
  role: Role = 'button'
): Promise<void> {
  await fireEvent.press(
    await screen.findByRole(role, { name, disabled: false })
  )
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function runAccessibilityAction(
  label: string | RegExp,
  actionName: string
): Promise<void> {
  await fireEvent(await screen.findByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  })
}
