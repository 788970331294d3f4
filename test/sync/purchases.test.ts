import { WHOLE } from '@/services/device/layout';
import { signInOverApi } from '../support/apiClient';
import { createMemoryServer } from '../support/memoryServer';
import { buildPurchase } from '../support/syncRecords';
import { waitUntil } from '../support/waitUntil';
import { restartApp, startPhone } from './support/devices';
import { dropRequest } from './support/testNetwork';

let account;
let phone;
let billingStatus;

beforeEach(async () => {
  billingStatus = null;
  const server = createMemoryServer();
  account = await signInOverApi(server);
  phone = await startPhone(server, account, {
    billing: { getStatus: async () => billingStatus },
  });
});

const expectPremium = expected =>
  waitUntil(async () => {
    expect((await account.postSync()).user.premium).toBe(expected);
    expect(phone.account.store.syncState().user.premium).toBe(expected);
  });

test('a purchase whose request failed is sent again', async () => {
  phone.network.interceptors.set('/subscription', dropRequest);
  await expect(
    phone.account.purchases.record(buildPurchase()),
  ).rejects.toThrow();
  await waitUntil(() =>
    expect(phone.network.countRequests('/subscription')).toBeGreaterThan(1),
  );
  phone.network.interceptors.clear();
  await expectPremium(true);
});

test('an unrecorded purchase is sent after a restart', async () => {
  phone.network.isOnline.set(false);
  await expect(
    phone.account.purchases.record(buildPurchase()),
  ).rejects.toThrow();
  phone = await restartApp(phone);
  phone.network.isOnline.set(true);
  await expectPremium(true);
});

test('a purchase reaches the server although the device storage is full', async () => {
  billingStatus = buildPurchase();
  phone.getStorage().setMany = () => Promise.reject(new Error('SQLITE_FULL'));
  await expect(phone.account.purchases.record(billingStatus)).rejects.toThrow();
  await waitUntil(async () =>
    expect((await account.postSync()).user.premium).toBe(true),
  );
});

test('a refused purchase is not left to be sent again', async () => {
  const purchase = { ...buildPurchase(), receipt: 'forged' };
  await expect(phone.account.purchases.record(purchase)).rejects.toMatchObject({
    code: 'not_verified',
  });
  expect(
    Object.values(phone.account.store.state.get().purchase[WHOLE]),
  ).toEqual([{ purchase, answered: true }]);
});

test('a refund is sent on return to the foreground', async () => {
  const purchase = buildPurchase();
  await phone.account.purchases.record(purchase);
  await expectPremium(true);

  const { originalTransactionId } = purchase;
  billingStatus = buildPurchase({ originalTransactionId, status: 'revoked' });
  phone.account.resume();
  await expectPremium(false);
});
