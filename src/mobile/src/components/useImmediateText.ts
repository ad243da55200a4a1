import { useState } from 'react'

/**
 * Mirrors `value` in local state. Inside a Paper portal, props arrive one
 * render after a keystroke, and a controlled input that receives the stale
 * `value` in between moves its cursor.
 */
export function useImmediateText(
  value: string
): [string, (text: string) => void] {
  const [text, setText] = useState(value)
  const [previousValue, setPreviousValue] = useState(value)
  if (value !== previousValue) {
    setPreviousValue(value)
    setText(value)
  }
  return [text, setText]
}
