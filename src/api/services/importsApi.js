import { sendRequest } from '../httpClient';

/** Allows a 5 MB file on a connection of about 0.4 Mbit/s. */
export const IMPORT_TIMEOUT_MS = 120_000;

/** Uses only `append`: React Native's FormData takes strings and `{ uri, name, type }`, but no Blob. */
function createImportForm({ file, isDryRun, mapping, sessionId, conflictResolution, rowResolutions }) {
  const form = new FormData();
  form.append('dryRun', String(isDryRun));
  form.append('conflictResolution', conflictResolution);
  form.append('rowResolutions', JSON.stringify(rowResolutions));
  if (mapping) form.append('mapping', JSON.stringify(mapping));
  if (sessionId) form.append('sessionId', sessionId);
  form.append('file', file.formPart);
  return form;
}

/**
 * `input.file` comes from the `filePicker` adapter. `onProgress(fraction)` reports the upload, from 0 to 1.
 * @returns {Promise<import('../generated/schema').components['schemas']['ImportBatch']>}
 */
export const createImport = (campaignId, input, { onProgress, signal }) =>
  sendRequest('post', `/campaigns/${campaignId}/imports`, {
    // axios sets no Content-Type for a FormData, so that the platform can add the multipart boundary.
    data: createImportForm(input),
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    signal,
  });
