export class DiskFullError extends Error {
  name = 'DiskFullError'
}

export class TransferCancelledError extends Error {
  name = 'TransferCancelledError'
}

export class StoreUnavailableError extends Error {
  name = 'StoreUnavailableError'
}

/** The server answered a download with an error, such as 403 for an expired URL. */
export class DownloadStatusError extends Error {
  name = 'DownloadStatusError'
  statusCode: number

  constructor(statusCode: number) {
    super(`Download failed with HTTP status ${statusCode}`)
    this.statusCode = statusCode
  }
}
