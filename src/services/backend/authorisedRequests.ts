import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { ACCOUNT_DELETED, type SignInReply } from '@domain/api';
import { BackendError, type SignInEnd, type TokenStore } from './backend';
import { isUnauthorised, request } from './request';

const signedOut = () =>
  new BackendError(401, 'unauthorized', 'Sign in to continue.');

export const keepTokens = (
  store: TokenStore,
  { user, accessToken, refreshToken }: SignInReply,
) => store.write({ userId: user.id, accessToken, refreshToken });

/** Sends requests as one user, with one refresh for any number of 401s. */
export function authorisedRequests(
  http: AxiosInstance,
  store: TokenStore,
  userId: string,
  onEnded: (end: SignInEnd) => void,
) {
  let refreshing: Promise<string> | null = null;

  async function ownTokens() {
    const tokens = await store.read();
    return tokens?.userId === userId ? tokens : null;
  }

  async function refreshAccessToken(
    rejectedToken: string | undefined,
  ): Promise<string> {
    const tokens = await ownTokens();
    if (tokens && tokens.accessToken !== rejectedToken)
      return tokens.accessToken;
    if (!tokens && !store.usesCookie) throw signedOut();

    const reply = await request<SignInReply>(http, {
      method: 'POST',
      url: '/auth/refresh',
      data: {
        refreshToken: tokens?.refreshToken,
        cookie: store.usesCookie,
        userId,
      },
    });
    // Tabs share the cookie, and someone else may have signed in with another.
    const hasSignedOut = tokens && !(await ownTokens());
    if (reply.user.id !== userId || hasSignedOut) throw signedOut();
    await keepTokens(store, reply);
    return reply.accessToken;
  }

  const refreshOnce = (rejectedToken?: string) =>
    (refreshing ??= refreshAccessToken(rejectedToken).finally(
      () => (refreshing = null),
    ));

  const sendWithToken = <T>(config: AxiosRequestConfig, token: string) =>
    request<T>(http, {
      ...config,
      headers: { Authorization: `Bearer ${token}` },
    });

  async function sendWithRefresh<T>(config: AxiosRequestConfig): Promise<T> {
    const token = (await ownTokens())?.accessToken;
    if (!token) return sendWithToken(config, await refreshOnce());
    try {
      return await sendWithToken(config, token);
    } catch (error) {
      if (!isUnauthorised(error) || error.code === ACCOUNT_DELETED) throw error;
      // Another request's newer token may also have expired, if the app was suspended.
      const isSuperseded = (await ownTokens())?.accessToken !== token;
      return isSuperseded
        ? sendWithRefresh(config)
        : sendWithToken(config, await refreshOnce(token));
    }
  }

  return async function sendRequest<T>(config: AxiosRequestConfig): Promise<T> {
    try {
      return await sendWithRefresh(config);
    } catch (error) {
      if (isUnauthorised(error))
        onEnded(error.code === ACCOUNT_DELETED ? 'deleted' : 'expired');
      throw error;
    }
  };
}
