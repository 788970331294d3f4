import type { User } from '@domain/api';
import { compareText, instantOf } from '@domain/records';
import type { Account } from '../stores';

export function userOf(account: Account, now: number): User {
  const [current] = account.subscriptions
    .filter(({ status }) => status === 'active' || status === 'grace')
    .filter(({ expiresAt }) => expiresAt > instantOf(now))
    .sort((a, b) => compareText(b.expiresAt, a.expiresAt));
  return {
    id: account.id,
    email: account.email,
    createdAt: account.createdAt,
    premium: current !== undefined,
    premiumExpiresAt: current?.expiresAt ?? null,
    plan: current?.productId ?? null,
    defaultUnit: account.defaultUnit ?? 'g',
  };
}
