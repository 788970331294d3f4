import { Hono, type Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import type { SignInReply } from '@domain/api';
import { flag, shape, text, uuid } from '@domain/schemas/fields';
import { CODE_DIGITS, codeField, emailField } from '@domain/schemas/signIn';
import { findOrCreateAccount } from '../account/findOrCreate';
import { userOf } from '../account/user';
import { badRequest } from '../http/failures';
import { readBody } from '../http/input';
import type { ServerServices } from '../services';
import type { Account } from '../stores';
import type { AccessTokens } from './accessTokens';
import {
  createRefreshTokens,
  REFRESH_LIFETIME_S,
  userIdIn,
} from './refreshTokens';
import { existingAccount, notSignedIn } from './requireAccount';
import { createSignInCodes } from './signInCodes';

const COOKIE = 'gramsmith_refresh';

const email = emailField('email must be an e-mail address');
const codeRequest = shape({ email });
const verifyRequest = shape({
  email,
  code: codeField(`code must be ${CODE_DIGITS} digits`),
  cookie: flag().default(false),
});
const tokenRequest = shape({
  refreshToken: text(300),
  userId: uuid(),
  cookie: flag().default(false),
});

const cookieOptions = (context: Context) =>
  ({
    path: '/auth',
    httpOnly: true,
    sameSite: 'Strict',
    // Behind a TLS proxy only the page's origin tells that it is HTTPS.
    secure: !context.req.header('Origin')?.startsWith('http://'),
  }) as const;

async function readTokenRequest(context: Context) {
  const { refreshToken, ...request } = await readBody(context, tokenRequest);
  if (request.cookie)
    return { ...request, token: getCookie(context, COOKIE) ?? '' };
  if (!refreshToken) throw badRequest('refreshToken is a required field');
  return { ...request, token: refreshToken };
}

export function authRoutes(
  services: ServerServices,
  accessTokens: AccessTokens,
) {
  const { accounts } = services.stores;
  const codes = createSignInCodes(services);
  const refreshTokens = createRefreshTokens(services);

  async function grant(
    context: Context,
    account: Account,
    refreshToken: string,
    asCookie: boolean,
  ) {
    if (asCookie) {
      setCookie(context, COOKIE, refreshToken, {
        ...cookieOptions(context),
        maxAge: REFRESH_LIFETIME_S,
      });
    }
    return context.json<SignInReply>({
      accessToken: await accessTokens.issue(account.id),
      ...(!asCookie && { refreshToken }),
      user: userOf(account, services.now()),
    });
  }

  return new Hono()
    .post('/request-code', async context => {
      const request = await readBody(context, codeRequest);
      await codes.send(request.email, services.clientAddress(context));
      return context.body(null, 204);
    })
    .post('/verify', async context => {
      const request = await readBody(context, verifyRequest);
      await codes.redeem(request.email, request.code);
      const id = await findOrCreateAccount(services, request.email);
      const account = await existingAccount(accounts, id);
      return grant(
        context,
        account,
        await refreshTokens.issue(id),
        request.cookie,
      );
    })
    .post('/refresh', async context => {
      const { token, cookie, userId } = await readTokenRequest(context);
      const tokenUserId = userIdIn(token);
      // Tabs share the cookie. A tab that got another user's account_deleted
      // would erase its own user's unsynced writes.
      if (userId && userId !== tokenUserId) throw notSignedIn();
      const account = await existingAccount(accounts, tokenUserId);
      const successor = await refreshTokens.rotate(token);
      if (!successor) throw notSignedIn();
      return grant(context, account, successor, cookie);
    })
    .post('/sign-out', async context => {
      const { token, cookie } = await readTokenRequest(context);
      await refreshTokens.revoke(token);
      if (cookie) deleteCookie(context, COOKIE, cookieOptions(context));
      return context.body(null, 204);
    });
}
