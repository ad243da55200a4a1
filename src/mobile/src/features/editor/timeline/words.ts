/** Returns the lower-case runs of letters and digits in `text`. */
export function splitTokens(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []
}

/** Ignores case and punctuation. */
export function hasSameWords(text: string, otherText: string): boolean {
  return splitTokens(text).join() === splitTokens(otherText).join()
}

export function normalizeWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim()
}

/** The server refuses any other text with `nothing_to_say`. */
export function isSpeakable(text: string): boolean {
  return /[a-z0-9]/i.test(text)
}
