import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextField, type TextFieldProps } from '@/components/TextField'
import type { ProductValues } from '../productValues'

/** Props of a field that grows with its text, and whose return key ends editing. */
export const WRAPPING_INPUT_PROPS = {
  multiline: true,
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
} as const

type ProductTextFieldProps = Partial<TextFieldProps> & {
  control: Control<ProductValues>
  name: 'name' | 'price_text' | 'description' | 'short_name'
}

export function ProductTextField({
  control,
  name,
  ...textFieldProps
}: ProductTextFieldProps) {
  const { t } = useTranslation('products')
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      label={t(`fields.${name}`)}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  )
}
