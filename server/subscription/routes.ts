import { Hono } from 'hono';
import { PRODUCT_IDS, SUBSCRIPTION_STATUSES } from '@domain/api';
import { anyText, choice, instant, shape, text } from '@domain/schemas/fields';
import { userOf } from '../account/user';
import { existingAccount, type SignedIn } from '../auth/requireAccount';
import { ApiError } from '../http/failures';
import { readBody } from '../http/input';
import type { ServerServices } from '../services';

const purchase = shape({
  productId: choice(PRODUCT_IDS).required(),
  originalTransactionId: text(200).required(),
  status: choice(SUBSCRIPTION_STATUSES).required(),
  expiresAt: instant().required(),
  receipt: anyText().default(''),
});

export const subscriptionRoutes = ({
  stores: { accounts },
  purchaseVerifier,
  now,
}: ServerServices) =>
  new Hono<SignedIn>().put('/', async context => {
    const { id } = context.var.account;
    const claim = await readBody(context, purchase);
    // What is stored is the store's word, never the claim.
    const verified = await purchaseVerifier?.verify(claim);
    if (!verified) {
      throw new ApiError(
        403,
        'not_verified',
        'This purchase couldn’t be verified.',
      );
    }
    if (!(await accounts.putSubscription(id, verified))) {
      throw new ApiError(
        403,
        'other_account',
        'This purchase belongs to another Gramsmith account.',
      );
    }
    return context.json({
      user: userOf(await existingAccount(accounts, id), now()),
    });
  });
