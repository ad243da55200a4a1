export interface ClipboardService {
  setText: (text: string) => void
}
