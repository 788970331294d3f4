import { NIL, v5 as uuidFromName } from 'uuid';
import { instantOf } from '@domain/records';
import { keyedHash } from '../auth/keyedHash';
import type { ServerServices } from '../services';

/**
 * A new account's id derives from its address, so an account that a restored
 * backup lacks comes back as itself and its devices put its records back.
 * The id of a deleted account is never given out again.
 */
export async function findOrCreateAccount(
  { stores: { accounts }, authSecret, now }: ServerServices,
  email: string,
): Promise<string> {
  const known = await accounts.idOf(email);
  if (known) return known;

  for (let life = 0; ; life++) {
    const id = uuidFromName(
      keyedHash(authSecret, 'account', `${life}:${email}`),
      NIL,
    );
    if (!(await accounts.wasRemoved(id))) {
      await accounts.add({ id, email, createdAt: instantOf(now()) });
      return id;
    }
  }
}
