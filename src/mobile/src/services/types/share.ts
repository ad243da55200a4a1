export interface ShareService {
  /**
   * Opens the system share sheet for an `.mp4` file. `path` must be under
   * `cache/`, the only part of app storage that Android shares from.
   */
  shareVideo: (path: string) => Promise<void>
}
