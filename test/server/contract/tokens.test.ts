import {
  createApiClient,
  createRequestSender,
  generateClientHeaders,
  generateEmail,
  signInOverApi,
} from '../../support/apiClient';
import { DAY_MS, MINUTE_MS } from '../../support/syncRecords';
import { buildFailure, describeContract } from '../support/describeContract';

const UNAUTHORIZED = buildFailure(401, 'unauthorized');

describeContract('tokens', context => {
  const postAuth = (route, body, headers = {}) =>
    createRequestSender(context.server, {
      ...generateClientHeaders(),
      ...headers,
    })('POST', `/auth/${route}`, body);
  const postRefresh = refreshToken => postAuth('refresh', { refreshToken });
  const rotateToken = async refreshToken =>
    (await postRefresh(refreshToken)).body.refreshToken;

  describe('access token', () => {
    test.each([
      ['POST', '/sync'],
      ['GET', '/sync/wait'],
      ['GET', '/foods/search?q=rice'],
      ['GET', '/foods/barcode/049000006346'],
      ['PUT', '/subscription'],
      ['GET', '/account/export'],
      ['DELETE', '/account'],
    ])('%s %s needs one', async (method, path) => {
      expect(
        await createRequestSender(context.server)(method, path),
      ).toMatchObject(UNAUTHORIZED);
    });

    test('GET /health needs none', async () => {
      expect((await context.server.fetch('/health')).status).toBe(200);
    });

    test.each([
      [14, 200],
      [16, 401],
    ])('one that is %i minutes old gets %i', async (minutes, status) => {
      await context.account.postSync();
      context.advanceClock(minutes * MINUTE_MS);
      expect(
        await context.account.sendRequest('POST', '/sync', { writes: [] }),
      ).toMatchObject({ status });
    });

    test('one with the signature of another token is refused', async () => {
      const other = await signInOverApi(context.server);
      const [header, payload] = context.account.accessToken.split('.');
      const [, , signature] = other.accessToken.split('.');
      const client = createApiClient(context.server, {
        ...other,
        accessToken: [header, payload, signature].join('.'),
      });
      expect(await client.sendRequest('GET', '/account/export')).toMatchObject(
        UNAUTHORIZED,
      );
    });
  });

  describe('refresh token', () => {
    test('a refresh returns a new refresh token and a valid access token', async () => {
      context.advanceClock(DAY_MS);
      const { body } = await postRefresh(context.account.refreshToken);
      expect(body.refreshToken).not.toBe(context.account.refreshToken);
      const reply = await createApiClient(context.server, body).postSync();
      expect(reply.user).toEqual(context.account.user);
    });

    test('a retry after a lost reply returns the same successor', async () => {
      const successor = await rotateToken(context.account.refreshToken);
      expect(await rotateToken(context.account.refreshToken)).toBe(successor);
      expect((await postRefresh(successor)).status).toBe(200);
    });

    test('concurrent refreshes return the same successor', async () => {
      const [first, second] = await Promise.all([
        rotateToken(context.account.refreshToken),
        rotateToken(context.account.refreshToken),
      ]);
      expect(second).toBe(first);
      expect((await postRefresh(first)).status).toBe(200);
    });

    test('a replay after the successor was used ends that sign-in only', async () => {
      const { refreshToken, email } = context.account;
      const otherDevice = await signInOverApi(context.server, email);
      const newest = await rotateToken(await rotateToken(refreshToken));

      expect(await postRefresh(refreshToken)).toMatchObject(UNAUTHORIZED);
      expect(await postRefresh(newest)).toMatchObject(UNAUTHORIZED);
      expect((await postRefresh(otherDevice.refreshToken)).status).toBe(200);
    });

    test('it expires after 180 days without use', async () => {
      context.advanceClock(181 * DAY_MS);
      expect(await postRefresh(context.account.refreshToken)).toMatchObject(
        UNAUTHORIZED,
      );
    });

    test('each refresh extends the sign-in', async () => {
      context.advanceClock(179 * DAY_MS);
      const successor = await rotateToken(context.account.refreshToken);
      context.advanceClock(179 * DAY_MS);
      expect((await postRefresh(successor)).status).toBe(200);
    });

    test('signing out revokes it', async () => {
      const { refreshToken } = context.account;
      expect((await postAuth('sign-out', { refreshToken })).status).toBe(204);
      expect(await postRefresh(refreshToken)).toMatchObject(UNAUTHORIZED);
    });

    test('an invented one with a real user id is refused', async () => {
      expect(await postRefresh(`${context.account.user.id}.a.b`)).toMatchObject(
        UNAUTHORIZED,
      );
    });
  });

  describe('cookie', () => {
    async function signInWithCookie(origin = 'https://gramsmith.test') {
      const email = generateEmail();
      await postAuth('request-code', { email });
      const code = await context.server.getSignInCode(email);
      return postAuth(
        'verify',
        { email, code, cookie: true },
        { Origin: origin },
      );
    }
    const getCookieParts = response =>
      response.headers.get('Set-Cookie').split('; ');
    const getCookieHeader = response => ({
      Cookie: getCookieParts(response)[0],
    });

    test('it replaces the refresh token in the body', async () => {
      const response = await signInWithCookie();
      expect(response.body).not.toHaveProperty('refreshToken');
      expect(getCookieParts(response)).toEqual(
        expect.arrayContaining([
          'HttpOnly',
          'SameSite=Strict',
          'Secure',
          'Path=/auth',
        ]),
      );
    });

    test('it is not Secure for a page served over plain HTTP', async () => {
      const response = await signInWithCookie('http://127.0.0.1:8787');
      expect(getCookieParts(response)).not.toContain('Secure');
    });

    test('a refresh rotates it', async () => {
      const signIn = await signInWithCookie();
      const refresh = await postAuth(
        'refresh',
        { cookie: true },
        getCookieHeader(signIn),
      );
      expect(refresh.body).toEqual({
        accessToken: expect.any(String),
        user: signIn.body.user,
      });
      expect(getCookieHeader(refresh)).not.toEqual(getCookieHeader(signIn));
    });

    test('it cannot be exchanged for a token in the body', async () => {
      const headers = getCookieHeader(await signInWithCookie());
      expect((await postAuth('refresh', {}, headers)).status).toBe(400);
    });

    test('a refresh for another userId is refused', async () => {
      expect(
        await postAuth(
          'refresh',
          { cookie: true, userId: context.account.user.id },
          getCookieHeader(await signInWithCookie()),
        ),
      ).toMatchObject(UNAUTHORIZED);
    });

    test('signing out clears and revokes it', async () => {
      const headers = getCookieHeader(await signInWithCookie());
      const signOut = await postAuth('sign-out', { cookie: true }, headers);
      expect(getCookieParts(signOut)).toContain('Max-Age=0');
      expect(
        await postAuth('refresh', { cookie: true }, headers),
      ).toMatchObject(UNAUTHORIZED);
    });
  });
});
