export interface ClipboardService {
  getText: () => Promise<string>
  setText: (text: string) => void
}
