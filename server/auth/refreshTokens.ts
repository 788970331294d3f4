import { randomBytes } from 'node:crypto';
import { validate as isUuid } from 'uuid';
import { instantOf } from '@domain/records';
import type { ServerServices } from '../services';
import { keyedHash } from './keyedHash';

export const REFRESH_LIFETIME_S = 180 * 24 * 60 * 60;

const randomPart = () => randomBytes(32).toString('hex');

/** A token is `<user id>.<sign-in's secret>.<rotating secret>`. */
const familyOf = (token: string) => token.slice(0, token.lastIndexOf('.'));

export function userIdIn(token: string): string | null {
  const [userId = ''] = token.split('.');
  return isUuid(userId) ? userId : null;
}

export function createRefreshTokens({
  stores,
  authSecret,
  now,
}: ServerServices) {
  const hash = (token: string) => keyedHash(authSecret, 'refresh', token);
  const idOf = (token: string) => hash(familyOf(token));
  const expiry = () => instantOf(now() + REFRESH_LIFETIME_S * 1000);

  return {
    async issue(userId: string): Promise<string> {
      const token = `${userId}.${randomPart()}.${randomPart()}`;
      await stores.signIns.add({
        id: idOf(token),
        userId,
        tokenHash: hash(token),
        previousHash: null,
        expiresAt: expiry(),
      });
      return token;
    },

    /**
     * The successor is derived, so a lost reply or a second tab gets the same
     * one. A token older than that was replayed, and ends the sign-in.
     */
    async rotate(token: string): Promise<string | null> {
      const signIn = await stores.signIns.get(idOf(token));
      if (!signIn || signIn.expiresAt <= instantOf(now())) return null;

      const successor = `${familyOf(token)}.${keyedHash(authSecret, 'successor', token)}`;
      const presented = hash(token);
      if (presented === signIn.previousHash) return successor;
      if (presented !== signIn.tokenHash) {
        await stores.signIns.remove(signIn.id);
        return null;
      }
      await stores.signIns.rotate({
        ...signIn,
        tokenHash: hash(successor),
        previousHash: presented,
        expiresAt: expiry(),
      });
      return successor;
    },

    revoke: (token: string) => stores.signIns.remove(idOf(token)),
  };
}
