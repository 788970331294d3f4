import { createTestHttpClient } from '../../../test/support/deviceServices';
import { createHttpBackend } from './httpBackend';
import { tokensInMemory } from './tokensInMemory';

const BARCODE = '049000006346';

async function createAccountBackend(fetch) {
  const tokens = tokensInMemory({ usesCookie: false });
  await tokens.write({ userId: 'user', accessToken: 'token' });
  return createHttpBackend(createTestHttpClient({ fetch }), tokens).forAccount(
    'user',
    () => {},
  );
}

afterEach(() => jest.useRealTimers());

test.each(['searchFoods', 'findByBarcode'])(
  '%s times out after 8 seconds',
  async method => {
    jest.useFakeTimers();
    const backend = await createAccountBackend(() => new Promise(() => {}));
    const onRejected = jest.fn();
    backend[method](BARCODE).catch(onRejected);

    await jest.advanceTimersByTimeAsync(7_999);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onRejected.mock.calls[0][0].code).toBe('unreachable');
  },
);

test('a 404 with food_not_found is a barcode miss', async () => {
  const backend = await createAccountBackend(async () =>
    Response.json({ error: { code: 'food_not_found' } }, { status: 404 }),
  );
  expect(await backend.findByBarcode(BARCODE)).toBeNull();
});

test('a 404 from a proxy is not a barcode miss', async () => {
  const backend = await createAccountBackend(
    async () => new Response('Not found', { status: 404 }),
  );
  await expect(backend.findByBarcode(BARCODE)).rejects.toMatchObject({
    code: 'unreachable',
  });
});
