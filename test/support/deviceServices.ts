import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { memoize } from 'es-toolkit';
import type { AppServices, KeyValueStorage } from '@/services/appServices';
import { createHttpBackend } from '@/services/backend/httpBackend';
import { tokensInMemory } from '@/services/backend/tokensInMemory';
import { createSingleTab } from '@/services/singleTab';
import type { TestServer } from './apiClient';

export function createMemoryStorage(
  values = new Map<string, string>(),
): KeyValueStorage {
  return {
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries))
        values.set(key, value);
    },
    async removeMany(keys) {
      for (const key of keys) values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}

/** An axios instance whose transport is `server.fetch`. */
export function createTestHttpClient(server: Pick<TestServer, 'fetch'>) {
  const adapter: AxiosAdapter = async config => {
    const fetched = await server.fetch(axios.getUri(config), {
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data,
      signal: config.signal as AbortSignal | undefined,
    });
    const response = {
      config,
      status: fetched.status,
      statusText: fetched.statusText,
      headers: {},
      data: await fetched.text(),
    };
    if (fetched.ok) return response;
    throw new AxiosError(
      `Request failed with status ${fetched.status}`,
      undefined,
      config,
      undefined,
      response,
    );
  };
  return axios.create({ adapter });
}

/** The services of one simulated device, with in-memory storage. */
export function createDeviceServices(
  server: TestServer,
  overrides: Partial<AppServices> = {},
): AppServices {
  return {
    backend: createHttpBackend(
      createTestHttpClient(server),
      tokensInMemory({ usesCookie: false }),
    ),
    openStorage: memoize((_name: string) => createMemoryStorage()),
    tabs: createSingleTab(),
    connectivity: { watch: () => () => {} },
    scanner: { View: () => null },
    billing: null,
    crashReporter: { record() {} },
    async shareFile() {},
    keepAwake: () => () => {},
    now: () => Date.now(),
    ...overrides,
  };
}
