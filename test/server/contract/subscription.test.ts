import { instantOf } from '@domain/records';
import { signInOverApi } from '../../support/apiClient';
import { buildPurchase, MINUTE_MS } from '../../support/syncRecords';
import { buildFailure, describeContract } from '../support/describeContract';

describeContract('PUT /subscription', context => {
  const putSubscription = (purchase, account = context.account) =>
    account.sendRequest('PUT', '/subscription', purchase);
  const isPremium = async (account = context.account) =>
    (await account.postSync()).user.premium;

  test('a verified purchase returns the premium user', async () => {
    const purchase = buildPurchase({ productId: 'yearly' });
    expect((await putSubscription(purchase)).body.user).toEqual({
      ...context.account.user,
      premium: true,
      premiumExpiresAt: purchase.expiresAt,
      plan: 'yearly',
    });
  });

  test.each([
    ['active', true],
    ['grace', true],
    ['expired', false],
    ['revoked', false],
  ])('a change of status to %s makes premium %s', async (status, expected) => {
    const purchase = buildPurchase();
    const { originalTransactionId } = purchase;
    await putSubscription(purchase);
    await putSubscription(buildPurchase({ originalTransactionId, status }));
    expect(await isPremium()).toBe(expected);
  });

  test('premium ends at expiresAt', async () => {
    const expiresAt = instantOf(Date.now() + 5 * MINUTE_MS);
    await putSubscription(buildPurchase({ expiresAt }));
    expect(await isPremium()).toBe(true);
    context.advanceClock(6 * MINUTE_MS);
    expect(await isPremium()).toBe(false);
  });

  test.each(['', 'forged', 'stand-in:{', 'stand-in:{}'])(
    'the receipt %j gets 403',
    async receipt => {
      expect(
        await putSubscription({ ...buildPurchase(), receipt }),
      ).toMatchObject(buildFailure(403, 'not_verified'));
      expect(await isPremium()).toBe(false);
    },
  );

  test('a claim cannot override the status in its receipt', async () => {
    const purchase = buildPurchase({ status: 'revoked' });
    await putSubscription({ ...purchase, status: 'active' });
    expect(await isPremium()).toBe(false);
  });

  test('a transaction belongs to the first account that sends it', async () => {
    const other = await signInOverApi(context.server);
    const purchase = buildPurchase();
    await putSubscription(purchase);
    expect(await putSubscription(purchase, other)).toMatchObject(
      buildFailure(403, 'other_account'),
    );
    expect([await isPremium(), await isPremium(other)]).toEqual([true, false]);
  });

  test('deleting an account releases its transaction', async () => {
    const purchase = buildPurchase();
    await putSubscription(purchase);
    await context.account.sendRequest('DELETE', '/account');
    const other = await signInOverApi(context.server);
    expect((await putSubscription(purchase, other)).status).toBe(200);
  });
});
