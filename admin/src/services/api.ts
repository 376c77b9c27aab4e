import type { ErrorBody } from '@giftshop/contract/http/errors';
import { apiPrefix, shopTimeHeader } from '@giftshop/contract/http/protocol';
import axios, { type AxiosError } from 'axios';
import { useConsoleStore } from './console-store';

export const api = axios.create({ baseURL: apiPrefix });

let clockOffset = 0;

/** The shop's clock, which in a demo may be far from the browser's. */
export const shopNow = () => new Date(Date.now() + clockOffset);

api.interceptors.request.use((request) => {
  const { session } = useConsoleStore.getState();
  if (session) request.headers.Authorization = `Bearer ${session.token}`;
  return request;
});

api.interceptors.response.use(
  (response) => {
    // A cached answer carries the time at which it was first given.
    if (response.headers['cache-control'] === 'no-store') {
      clockOffset = Date.parse(String(response.headers[shopTimeHeader])) - Date.now();
    }
    return response;
  },
  async ({ response }: AxiosError<ErrorBody | Blob>) => {
    if (response?.status === 401) useConsoleStore.setState({ session: null });
    // A proxy's error page is not JSON.
    const data = response?.data;
    const isJsonFile = data instanceof Blob && data.type.includes('json');
    const body = (isJsonFile ? JSON.parse(await data.text()) : data) as Partial<ErrorBody> | undefined;
    throw new Error(body?.message ?? 'The shop did not answer. Try again.', { cause: body });
  },
);

/** Staff files need the token, so a plain link cannot fetch them. */
export async function download(path: string, fileName: string): Promise<void> {
  const { data } = await api.get<Blob>(path, { responseType: 'blob' });
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(data),
    download: fileName,
  });
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function readDataUrl(path: string): Promise<string> {
  const { data } = await api.get<Blob>(path, { responseType: 'blob' });
  const reader = new FileReader();
  reader.readAsDataURL(data);
  await new Promise((done) => reader.addEventListener('load', done));
  return String(reader.result);
}
