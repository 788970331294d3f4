import type { Connectivity } from '@/services/appServices';
import { createObservable } from '@/services/observable';
import {
  generateClientHeaders,
  type TestServer,
} from '../../support/apiClient';

type Interceptor = (forward: () => Promise<Response>) => Promise<Response>;

export function createConnectivity() {
  const isOnline = createObservable(true);
  const connectivity: Connectivity = {
    watch(listener) {
      listener(isOnline.get());
      return isOnline.subscribe(() => listener(isOnline.get()));
    },
  };
  return { isOnline, connectivity };
}

/** One device's link to `server`, with a cookie jar and fault injection. */
export function createTestNetwork(server: TestServer) {
  const clientHeaders = generateClientHeaders();
  let cookie = '';

  async function forwardRequest(path: string, init?: RequestInit) {
    const response = await network.server.fetch(path, {
      ...init,
      headers: { ...init?.headers, ...clientHeaders, Cookie: cookie },
    });
    cookie = response.headers.get('Set-Cookie')?.split(';')[0] ?? cookie;
    return response;
  }

  const network = {
    ...createConnectivity(),
    server,
    /** By path. An interceptor replaces the request until it is deleted. */
    interceptors: new Map<string, Interceptor>(),
    requestPaths: [] as string[],
    countRequests: (path: string) =>
      network.requestPaths.filter(other => other === path).length,
    getSignInCode: (email: string) => network.server.getSignInCode(email),

    interceptOnce(path: string, interceptor: Interceptor) {
      network.interceptors.set(path, forward => {
        network.interceptors.delete(path);
        return interceptor(forward);
      });
    },

    async fetch(path: string, init?: RequestInit): Promise<Response> {
      if (!network.isOnline.get()) throw new TypeError('The device is offline');
      network.requestPaths.push(path);
      const forward = () => forwardRequest(path, init);
      return network.interceptors.get(path)?.(forward) ?? forward();
    },
  };
  return network;
}

export type TestNetwork = ReturnType<typeof createTestNetwork>;

export const dropRequest: Interceptor = async () => {
  throw new TypeError('The request was dropped');
};

export const dropReply: Interceptor = async forward => {
  await forward();
  throw new TypeError('The reply was dropped');
};
