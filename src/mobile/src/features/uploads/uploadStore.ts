import { z } from 'zod'
import { defineAccountStore } from '@/features/auth/accountStore'

export const localFileSchema = z.object({
  path: z.string(),
  sizeBytes: z.number(),
})

const clipUploadSchema = z.object({
  clipId: z.string(),
  productId: z.string(),
  label: z.string(),
  /** As the device reports it. The server measures the exact duration. */
  durationMs: z.number().nullable(),
  /** The photo library's item. Null for a recording. */
  asset: z
    .object({
      id: z.string(),
      thumbnailUri: z.string().nullable(),
      fileName: z.string().nullable(),
      sizeBytes: z.number().nullable(),
    })
    .nullable(),
  /** Null until `asset` has been copied into app storage. */
  file: localFileSchema.nullable(),
  /** The completed fraction of that copy, which may be an iCloud download. */
  copyProgress: z.number(),
  uploadId: z.string().nullable(),
  sentBytes: z.number(),
  /** Set by a failure that the queue does not retry on its own. */
  errorCode: z.string().nullable(),
})

export type ClipUpload = z.infer<typeof clipUploadSchema>

/** The clips that the server does not have yet, oldest first. */
const useUploadStore = defineAccountStore<{ uploads: ClipUpload[] }>({
  name: 'uploads',
  schema: z.object({ uploads: z.array(clipUploadSchema) }),
  initialState: { uploads: [] },
})

export function useUploads(): ClipUpload[] {
  return useUploadStore((state) => state.uploads)
}

export function addUpload(
  upload: Omit<
    ClipUpload,
    'copyProgress' | 'uploadId' | 'sentBytes' | 'errorCode'
  >
): void {
  const initialProgress = {
    copyProgress: 0,
    uploadId: null,
    sentBytes: 0,
    errorCode: null,
  }
  useUploadStore.setState(({ uploads }) => ({
    uploads: [...uploads, { ...upload, ...initialProgress }],
  }))
}

export function updateUpload(
  clipId: string,
  changes: Partial<ClipUpload>
): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) =>
      upload.clipId === clipId ? { ...upload, ...changes } : upload
    ),
  }))
}

export function removeUpload(clipId: string): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.clipId !== clipId),
  }))
}
