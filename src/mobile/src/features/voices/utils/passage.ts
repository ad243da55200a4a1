// About 150 words a minute.
const CHARACTERS_PER_SECOND = 12.5

export type PassagePosition = {
  readText: string
  currentText: string
  unreadText: string
}

/** Splits `passage` around the sentence that a reader reaches after `elapsedMs`. */
export function getPassagePosition(
  passage: string,
  elapsedMs: number
): PassagePosition {
  const offset = Math.min(
    (elapsedMs / 1000) * CHARACTERS_PER_SECOND,
    passage.length - 1
  )
  const sentenceStarts = [...passage.matchAll(/[.?!] /g)].map(
    (match) => match.index + match[0].length
  )
  const start = Math.max(
    0,
    ...sentenceStarts.filter((index) => index <= offset)
  )
  const end = sentenceStarts.find((index) => index > offset) ?? passage.length
  return {
    readText: passage.slice(0, start),
    currentText: passage.slice(start, end),
    unreadText: passage.slice(end),
  }
}
