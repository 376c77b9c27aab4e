import type { Upload } from '@giftshop/contract/media/schemas';
import type { Photo } from '@giftshop/contract/personalization/engine/masks';
import type { Size } from '@giftshop/contract/personalization/photo';
import type { PictureWidth } from '@giftshop/contract/personalization/picture-urls';
import { onlineManager, queryOptions, useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { api } from '../services/api/client';
import { ApiError, isRefusal } from '../services/api/errors';
import { formPartOf, pickPhoto } from '../services/device/photoLibrary';
import type { PhotoFile } from '../services/device/pickedPhoto';
import { preparePhoto } from '../services/device/preparePhoto';
import { useSteadyList } from './personalization';

const asDataUrl = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/** An image inside a drawing cannot send credentials, so a private photo is fetched and kept in memory. */
export const photoQuery = (key: string, width: PictureWidth = 1000) =>
  queryOptions({
    queryKey: ['media', key, width],
    queryFn: async (): Promise<Photo & { key: string }> => {
      const size = await api.get<Size>(`/media/${key}/size`);
      const picture = await api.get<Blob>(`/media/${key}`, { params: { width }, responseType: 'blob' });
      return { key, width: size.width, height: size.height, href: await asDataUrl(picture) };
    },
    staleTime: Infinity,
    gcTime: 10 * 60_000,
  });

const byKey = (results: UseQueryResult<Photo & { key: string }>[]): Record<string, Photo | undefined> =>
  Object.fromEntries(results.flatMap(({ data }) => (data ? [[data.key, data]] : [])));

export function usePhotos(keys: readonly string[], width?: PictureWidth) {
  const steadyKeys = useSteadyList(keys);
  const queries = useMemo(() => steadyKeys.map((key) => photoQuery(key, width)), [steadyKeys, width]);
  return useQueries({ queries, combine: byKey });
}

type UploadState =
  | { step: 'idle' | 'denied' | 'preparing' }
  | { step: 'uploading'; progress: number }
  /** With `file`, the same photo can be sent again. */
  | { step: 'failed'; error: unknown; file?: PhotoFile };

const offline = () => new ApiError('offline', 'There is no connection.', 0);

/** Asks for a photo, compresses it and uploads it. `UploadStatus` shows how that is going. */
export function usePhotoUpload(onUploaded: (photo: Upload) => void) {
  const [state, setState] = useState<UploadState>({ step: 'idle' });
  const running = useRef<AbortController>(null);
  const deliver = useRef(onUploaded);
  useEffect(() => void (deliver.current = onUploaded));
  useEffect(() => () => running.current?.abort(), []);

  async function run(obtain: (report: typeof setState) => Promise<PhotoFile | undefined>) {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const report: typeof setState = (next) => void (signal.aborted || setState(next));
    let file: PhotoFile | undefined;
    try {
      file = await obtain(report);
      if (!file) return;
      if (!onlineManager.isOnline()) throw offline();
      report({ step: 'uploading', progress: 0 });
      const form = new FormData();
      form.append('file', await formPartOf(file));
      const uploaded = await api.post<Upload>('/media', form, {
        signal,
        timeout: 5 * 60_000,
        headers: { 'Content-Type': 'multipart/form-data' },
        onUploadProgress: ({ progress = 0 }) => report({ step: 'uploading', progress }),
      });
      report({ step: 'idle' });
      deliver.current(uploaded);
    } catch (error) {
      report({ step: 'failed', error, file: isRefusal(error) ? undefined : file });
    }
  }

  const pick = () =>
    run(async (report) => {
      if (!onlineManager.isOnline()) throw offline();
      const picked = await pickPhoto();
      if (typeof picked === 'string') return void report({ step: picked === 'denied' ? 'denied' : 'idle' });
      report({ step: 'preparing' });
      return preparePhoto(picked);
    });

  const unsent = state.step === 'failed' ? state.file : undefined;
  return {
    state,
    busy: state.step === 'preparing' || state.step === 'uploading',
    pick: () => void pick(),
    retry: unsent && (() => void run(async () => unsent)),
    cancel: () => {
      running.current?.abort();
      setState({ step: 'idle' });
    },
  };
}

export type PhotoUpload = ReturnType<typeof usePhotoUpload>;
