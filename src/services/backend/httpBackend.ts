import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import {
  FOOD_NOT_FOUND,
  type SignInReply,
  type SyncReply,
  type User,
} from '@domain/api';
import type { Food } from '@domain/records';
import { authorisedRequests, keepTokens } from './authorisedRequests';
import {
  BackendError,
  type AccountBackend,
  type Backend,
  type TokenStore,
} from './backend';
import { request, unreachable } from './request';

const FOOD_TIMEOUT_MS = 8_000;
const WAIT_TIMEOUT_MS = 35_000;
const SYNC_TIMEOUT_MS = 60_000;
const EXPORT_TIMEOUT_MS = 300_000;

function accountBackend(
  send: ReturnType<typeof authorisedRequests>,
): AccountBackend {
  /** The limit covers a token refresh on the way too. */
  const askCatalogue = <T>(config: AxiosRequestConfig) =>
    new Promise<T>((resolve, reject) => {
      const timer = setTimeout(() => reject(unreachable()), FOOD_TIMEOUT_MS);
      send<T>({ ...config, timeout: FOOD_TIMEOUT_MS })
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });

  return {
    sync: (data, signal) =>
      send<SyncReply>({
        method: 'POST',
        url: '/sync',
        data,
        signal,
        timeout: SYNC_TIMEOUT_MS,
      }),
    waitForChanges: async (cursor, signal) =>
      Boolean(
        await send({
          url: '/sync/wait',
          params: { cursor },
          signal,
          timeout: WAIT_TIMEOUT_MS,
        }),
      ),
    searchFoods: async (q, signal) =>
      (
        await askCatalogue<{ foods: Food[] }>({
          url: '/foods/search',
          params: { q },
          signal,
        })
      ).foods,
    findByBarcode: digits =>
      askCatalogue<{ food: Food }>({ url: `/foods/barcode/${digits}` }).then(
        ({ food }) => food,
        (error: unknown) => {
          if (error instanceof BackendError && error.code === FOOD_NOT_FOUND)
            return null;
          throw error;
        },
      ),
    foodSources: async () =>
      (await askCatalogue<{ sources: string[] }>({ url: '/foods/sources' }))
        .sources,
    putSubscription: async data =>
      (
        await send<{ user: User }>({
          method: 'PUT',
          url: '/subscription',
          data,
        })
      ).user,
    async exportAccount(format) {
      const text = await send<string>({
        url: '/account/export',
        params: { format },
        responseType: 'text',
        // The file stays text; only a failure is read as JSON.
        transformResponse: (body: string, _headers, status) =>
          status === 200 ? body : JSON.parse(body),
        timeout: EXPORT_TIMEOUT_MS,
      });
      // Decoding a response usually drops the byte order mark, which Excel needs to read UTF-8.
      return format === 'csv' ? text.replace(/^\ufeff?/, '\ufeff') : text;
    },
    deleteAccount: () => send({ method: 'DELETE', url: '/account' }),
  };
}

export function createHttpBackend(
  http: AxiosInstance,
  tokens: TokenStore,
): Backend {
  const cookie = tokens.usesCookie;
  const post = <T>(url: string, data: object) =>
    request<T>(http, { method: 'POST', url, data });

  return {
    requestCode: email => post('/auth/request-code', { email }),
    async verifyCode(email, code) {
      const reply = await post<SignInReply>('/auth/verify', {
        email,
        code,
        cookie,
      });
      await keepTokens(tokens, reply);
      return reply.user;
    },
    async signOut() {
      const refreshToken = (await tokens.read())?.refreshToken;
      await tokens.write(null);
      if (cookie || refreshToken)
        await post('/auth/sign-out', { refreshToken, cookie });
    },
    forAccount: (userId, onEnded) =>
      accountBackend(authorisedRequests(http, tokens, userId, onEnded)),
  };
}
