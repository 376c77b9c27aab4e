import { shopTimeHeader } from '@giftshop/contract/http/protocol';
import { onlineManager } from '@tanstack/react-query';
import axios, {
  CanceledError,
  isAxiosError,
  isCancel,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { apiUrl } from '../../config/server';
import { followShopTime } from '../../store/clock';
import { credentialHeaders, expireSession, useSession } from '../../store/session';
import { checkConnection } from '../device/network';
import { ApiError } from './errors';

export const http = axios.create({ baseURL: apiUrl, timeout: 20_000 });

const expiryListeners = new Set<() => void>();

/** Calls back when the server no longer accepts the shopper's sign-in. */
export function onSessionExpired(listener: () => void): () => void {
  expiryListeners.add(listener);
  return () => expiryListeners.delete(listener);
}

function noteAnswer(response: AxiosResponse): void {
  const shopTime: unknown = response.headers[shopTimeHeader];
  if (typeof shopTime !== 'string') return;
  followShopTime(shopTime);
  // It may have been on its way when the connection went, so it is a hint and no proof.
  if (!onlineManager.isOnline()) checkConnection();
}

function toApiError({ status, data }: AxiosResponse): ApiError {
  if (status < 500 && typeof data?.code === 'string')
    return new ApiError(data.code, String(data.message), status, data.details);
  return new ApiError('serverError', `The shop answered ${status}.`, status);
}

async function request<T>(config: AxiosRequestConfig): Promise<T> {
  const { token } = useSession.getState();
  const accountLeft = () => token !== null && token !== useSession.getState().token;
  try {
    const response = await http.request<T>({
      ...config,
      headers: { ...credentialHeaders(), ...config.headers },
    });
    noteAnswer(response);
    // A hotel's sign-in page also answers 200.
    if (String(response.headers['content-type']).startsWith('text/html')) throw toApiError(response);
    // A late answer must not put one account's data in front of the next.
    if (accountLeft()) throw new CanceledError();
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    if (!error.response) {
      checkConnection();
      throw new ApiError('offline', 'The shop did not answer.', 0);
    }
    noteAnswer(error.response);
    if (error.response.status === 401 && token && !accountLeft()) {
      expireSession();
      expiryListeners.forEach((listener) => listener());
    }
    throw toApiError(error.response);
  }
}

const withoutBody =
  (method: string) =>
  <T = void>(url: string, config?: AxiosRequestConfig) =>
    request<T>({ ...config, method, url });
const withBody =
  (method: string) =>
  <T = void>(url: string, data: unknown = {}, config?: AxiosRequestConfig) =>
    request<T>({ ...config, method, url, data });

/** Each call resolves to the answer's body, or rejects with an `ApiError`. */
export const api = {
  get: withoutBody('GET'),
  delete: withoutBody('DELETE'),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
};
