import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import type { FailureReply } from '@domain/api';
import { BackendError } from './backend';

const DEFAULTS: AxiosRequestConfig = {
  timeout: 15_000,
  // A Wi-Fi login page answers 200 too. What is not JSON counts as no reply.
  responseType: 'json',
  transitional: { silentJSONParsing: false },
};

export const unreachable = (status: number | null = null) =>
  new BackendError(
    status,
    'unreachable',
    'Couldn’t reach Gramsmith, try again.',
  );

/** No axios error gets out of here: it carries the body, the query and the token. */
export async function request<T>(
  http: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<T> {
  try {
    return (await http.request<T>({ ...DEFAULTS, ...config })).data;
  } catch (error) {
    const response = isAxiosError<Partial<FailureReply> | null>(error)
      ? error.response
      : undefined;
    const failure = response?.data?.error;
    throw failure?.code
      ? new BackendError(
          response?.status ?? null,
          failure.code,
          failure.message,
        )
      : unreachable(response?.status);
  }
}

/** A 401 from Gramsmith itself, not from a proxy or a Wi-Fi login page. */
export const isUnauthorised = (error: unknown): error is BackendError =>
  error instanceof BackendError &&
  error.status === 401 &&
  error.code !== 'unreachable';
