const ZERO_WIDTH_SPACE = '\u200b'

/** Returns the lower-case runs of letters and digits in `text`. */
export function splitTokens(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []
}

/** Ignores case and punctuation. */
export function hasSameWords(text: string, otherText: string): boolean {
  return splitTokens(text).join() === splitTokens(otherText).join()
}

/** Returns `text` as the server stores it, so that `findTake` can compare strings. */
export function normalizeLineText(text: string): string {
  return text
    .replaceAll(ZERO_WIDTH_SPACE, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim()
}

/** The server rejects any other text with `nothing_to_say`. */
export function isSpeakable(text: string): boolean {
  return /[a-z0-9]/i.test(text)
}
