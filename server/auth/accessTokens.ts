import { subtle } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { ServerServices } from '../services';

const LIFETIME_MS = 15 * 60_000;

export function createAccessTokens({
  authSecret,
  now,
}: Pick<ServerServices, 'authSecret' | 'now'>) {
  const key = subtle.importKey(
    'raw',
    Buffer.from(authSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return {
    issue: async (userId: string) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setExpirationTime(new Date(now() + LIFETIME_MS))
        .sign(await key),

    /** Null for a token that is false or has expired. */
    userIdOf: async (token: string) =>
      jwtVerify(token, await key, {
        algorithms: ['HS256'],
        currentDate: new Date(now()),
      }).then(
        ({ payload }) => payload.sub ?? null,
        () => null,
      ),
  };
}

export type AccessTokens = ReturnType<typeof createAccessTokens>;
