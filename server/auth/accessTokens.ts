import { subtle } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { ServerServices } from '../services';

const LIFETIME_MS = 15 * 60_000;
const MAX_CACHED_TOKENS = 20_000;

interface Claims {
  sub: string;
  exp: number;
}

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
  // A device sends one token many times, and each verification is a thread pool job.
  const claimsByToken = new Map<string, Claims>();

  async function verifyToken(token: string): Promise<Claims | null> {
    const result = await jwtVerify<Claims>(token, await key, {
      algorithms: ['HS256'],
      currentDate: new Date(now()),
    }).catch(() => null);
    if (!result) return null;
    if (claimsByToken.size >= MAX_CACHED_TOKENS) claimsByToken.clear();
    claimsByToken.set(token, result.payload);
    return result.payload;
  }

  return {
    issue: async (userId: string) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setExpirationTime(new Date(now() + LIFETIME_MS))
        .sign(await key),

    /** Null when `token` is invalid or has expired. */
    async getUserId(token: string): Promise<string | null> {
      const claims = claimsByToken.get(token) ?? (await verifyToken(token));
      return claims && claims.exp * 1000 > now() ? claims.sub : null;
    },
  };
}

export type AccessTokens = ReturnType<typeof createAccessTokens>;
