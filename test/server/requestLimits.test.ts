import { REQUESTS_PER_MINUTE } from '../../server/auth/requireAccount';
import { signInOverApi } from '../support/apiClient';
import { createMemoryServer } from '../support/memoryServer';
import { MINUTE_MS } from '../support/syncRecords';
import { buildFailure } from './support/describeContract';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.useRealTimers());

test('the rate limit applies to one account for one minute', async () => {
  const server = createMemoryServer();
  const account = await signInOverApi(server);
  const getSources = client => client.sendRequest('GET', '/foods/sources');
  for (let index = 1; index < REQUESTS_PER_MINUTE; index++)
    await getSources(account);
  expect((await getSources(account)).status).toBe(200);

  const refused = await getSources(account);
  expect(refused).toMatchObject(buildFailure(429, 'too_many_requests'));
  expect(refused.headers.get('Retry-After')).toBe('60');
  expect((await getSources(await signInOverApi(server))).status).toBe(200);

  jest.advanceTimersByTime(MINUTE_MS);
  expect((await getSources(account)).status).toBe(200);
});

test('GET /sync/wait returns 204 after 25 seconds', async () => {
  const server = createMemoryServer();
  const account = await signInOverApi(server);
  const { cursor } = await account.postSync();
  const unsubscribe = jest.fn();
  const hasSubscribed = new Promise(resolve => {
    server.stores.feed.subscribe = () => {
      resolve();
      return unsubscribe;
    };
  });

  const response = account.sendRequest('GET', `/sync/wait?cursor=${cursor}`);
  await hasSubscribed;
  await jest.advanceTimersByTimeAsync(24_999);
  expect(unsubscribe).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect((await response).status).toBe(204);
  expect(unsubscribe).toHaveBeenCalled();
});
