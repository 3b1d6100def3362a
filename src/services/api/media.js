import { getServices } from '../registry';
import { apiClient } from './client';

// The default of 15 s is too short for a photo on a slow mobile connection.
const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @param {object} upload
 * @param {{uri: string, name: string, type: string}} upload.file a local file
 * @param {'photo' | 'selfie' | 'id_document' | 'voice'} upload.kind
 * @param {(progress: number) => void} [upload.onProgress] receives 0 to 1
 * @param {AbortSignal} [upload.signal]
 * @returns {Promise<import('./schema').components['schemas']['MediaFile']>}
 */
export async function uploadMedia({ file, kind, onProgress, signal }) {
  const body = new FormData();
  body.append('kind', kind);
  body.append('file', await getServices().files.getUploadPart(file));
  const { data } = await apiClient.post('/media', body, {
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return data;
}
