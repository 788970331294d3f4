import { createMiddleware } from 'hono/factory';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ACCOUNT_DELETED } from '@domain/api';
import { ApiError } from '../http/failures';
import type { ServerServices } from '../services';
import type { Account, AccountStore } from '../stores';
import type { AccessTokens } from './accessTokens';

export const REQUESTS_PER_MINUTE = 6_000;

export interface SignedIn {
  Variables: { account: Account };
}

export const notSignedIn = () =>
  new ApiError(401, 'unauthorized', 'Sign in to continue.');

/**
 * Only a deliberate deletion tells devices to clear their data. An account
 * that a restored backup lacks is signed in again, and its devices refill it.
 */
export async function existingAccount(
  accounts: AccountStore,
  id: string | null,
): Promise<Account> {
  if (!id) throw notSignedIn();
  const account = await accounts.get(id);
  if (account) return account;
  throw (await accounts.wasRemoved(id))
    ? new ApiError(401, ACCOUNT_DELETED, 'This account has been deleted.')
    : notSignedIn();
}

export function requireAccount(
  { stores }: ServerServices,
  accessTokens: AccessTokens,
) {
  const limiter = new RateLimiterMemory({
    points: REQUESTS_PER_MINUTE,
    duration: 60,
  });
  return createMiddleware<SignedIn>(async (context, next) => {
    const [, token] =
      /^Bearer (.+)$/i.exec(context.req.header('Authorization') ?? '') ?? [];
    const userId = token && (await accessTokens.getUserId(token));
    if (!userId) throw notSignedIn();
    await limiter.consume(userId).catch(() => {
      context.header('Retry-After', '60');
      throw new ApiError(
        429,
        'too_many_requests',
        'Too many requests. Try again in a minute.',
      );
    });
    context.set('account', await existingAccount(stores.accounts, userId));
    await next();
  });
}
