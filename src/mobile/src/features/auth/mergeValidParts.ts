import { isPlainObject } from 'es-toolkit'

/**
 * Returns as much of `storedValue` as `isValid` accepts. An invalid field takes
 * its value from `defaultValue`, and an invalid list or record entry is dropped.
 */
export function mergeValidParts(
  defaultValue: unknown,
  storedValue: unknown,
  isValid: (value: unknown) => boolean
): unknown {
  if (isValid(storedValue)) {
    return storedValue
  }
  if (Array.isArray(defaultValue) && Array.isArray(storedValue)) {
    return storedValue.filter((entry) => isValid([entry]))
  }
  if (!isPlainObject(defaultValue) || !isPlainObject(storedValue)) {
    return defaultValue
  }
  const mergedValue = { ...defaultValue }
  for (const [key, storedField] of Object.entries(storedValue)) {
    const field = mergeValidParts(defaultValue[key], storedField, (value) =>
      isValid({ ...mergedValue, [key]: value })
    )
    if (field !== undefined) {
      mergedValue[key] = field
    }
  }
  return mergedValue
}
