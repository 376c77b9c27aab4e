import type { Encoding, ImportLine, ImportProgress, ImportReport } from '@giftshop/contract/import/protocol';
import { api } from '../../services/api';

export type Progress = ImportProgress | { stage: 'uploading'; percent: number };

/** What follows the last line break has not arrived whole. */
const lastLine = (text: string) => JSON.parse(text.split('\n').at(-2) ?? '{}') as ImportLine;

export async function sendImport(
  file: Blob,
  params: { site: string; encoding: Encoding; dryRun: boolean },
  onProgress: (progress: Progress) => void,
): Promise<ImportReport> {
  const { data } = await api.post<string>('/admin/import', file, {
    params,
    headers: { 'content-type': 'text/csv' },
    // A refusal is plain JSON.
    transformResponse: (text: string, headers) =>
      String(headers['content-type']).includes('json') ? (JSON.parse(text) as unknown) : text,
    onUploadProgress: ({ progress = 0 }) =>
      onProgress({ stage: 'uploading', percent: Math.floor(progress * 100) }),
    onDownloadProgress({ event }) {
      const { progress } = lastLine((event as { target: XMLHttpRequest }).target.responseText);
      if (progress) onProgress(progress);
    },
  });
  const { report } = lastLine(data);
  if (!report) throw new Error('The connection was lost. Check the file again to see whether it was stored.');
  return report;
}
