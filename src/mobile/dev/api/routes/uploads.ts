import { v4 as createUuid } from 'uuid'
import type { NewUploadRequest, Upload } from '@/api/generated/model'
import { findRecord } from '../records'
import {
  type AccountData,
  type ApiRequest,
  HttpError,
  type Routes,
} from '../types'

/** Removes the upload with `uploadId` and returns it. */
export function consumeUpload(data: AccountData, uploadId: string): Upload {
  const upload = findRecord(data.uploads, uploadId)
  data.uploads = data.uploads.filter((other) => other !== upload)
  return upload
}

export const uploadRoutes: Routes = {
  'POST /uploads': ({ data, body }: ApiRequest<NewUploadRequest>): Upload => {
    const upload = {
      ...body,
      id: createUuid(),
      offset_bytes: 0,
      is_complete: false,
    }
    data.uploads.unshift(upload)
    return upload
  },

  'GET /uploads/:id': ({ data, params }): Upload =>
    findRecord(data.uploads, params.id),

  'PUT /uploads/:id': ({
    data,
    params,
    query,
    body,
  }: ApiRequest<Blob | Uint8Array>): Upload => {
    const upload = findRecord(data.uploads, params.id)
    if (query.offset_bytes !== upload.offset_bytes) {
      throw new HttpError(409, 'offset_mismatch')
    }
    upload.offset_bytes += 'size' in body ? body.size : body.byteLength
    return upload
  },

  'DELETE /uploads/:id': ({ data, params }): void => {
    consumeUpload(data, params.id)
  },

  'POST /uploads/:id/complete': ({ data, params }): Upload =>
    Object.assign(findRecord(data.uploads, params.id), { is_complete: true }),
}
