import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import type { AppleButtonProps } from '@/services/types'

export function BrowserAppleButton({ onPress }: AppleButtonProps) {
  return (
    <Button
      label="Continue with Apple"
      onPress={onPress}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: { backgroundColor: '#FFFFFF' },
})
