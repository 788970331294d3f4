import { countBy, range } from 'es-toolkit';
import {
  createRequestSender,
  generateEmail,
  signInOverApi,
} from '../../support/apiClient';
import { MINUTE_MS } from '../../support/syncRecords';
import { buildFailure, describeContract } from '../support/describeContract';

describeContract('sign-in codes', context => {
  let email;
  let sendRequest;
  beforeEach(() => {
    email = generateEmail();
    sendRequest = createRequestSender(context.server);
  });

  const requestCode = (address = email, send = sendRequest) =>
    send('POST', '/auth/request-code', { email: address });
  const requestCodeFromNewClient = () =>
    requestCode(email, createRequestSender(context.server));
  const verifyCode = (code, address = email) =>
    sendRequest('POST', '/auth/verify', { email: address, code });

  async function receiveCode() {
    await requestCode();
    return context.server.getSignInCode(email);
  }

  async function submitWrongCodes(code, attemptCount) {
    const wrongCode = code === '00000000' ? '11111111' : '00000000';
    await Promise.all(range(attemptCount).map(() => verifyCode(wrongCode)));
  }

  const countStatuses = async (requestCount, send) =>
    countBy(
      await Promise.all(range(requestCount).map(() => send())),
      response => response.status,
    );

  test('a correct code creates a free account and returns its tokens', async () => {
    const { body } = await verifyCode(await receiveCode());
    expect(body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: {
        id: expect.any(String),
        email,
        createdAt: expect.any(String),
        premium: false,
        premiumExpiresAt: null,
        plan: null,
        defaultUnit: 'g',
      },
    });
  });

  test('a known and an unknown address both get 204', async () => {
    expect((await requestCode(context.account.email)).status).toBe(204);
    expect((await requestCode(generateEmail())).status).toBe(204);
  });

  test('a second sign-in opens the same account', async () => {
    const second = await signInOverApi(context.server, context.account.email);
    expect(second.user).toEqual(context.account.user);
  });

  test('an address is trimmed and lower-cased', async () => {
    const { body } = await verifyCode(
      await receiveCode(),
      ` ${email.toUpperCase()}\n`,
    );
    expect(body.user.email).toBe(email);
  });

  test('a code pasted with spaces is accepted', async () => {
    const code = await receiveCode();
    const response = await verifyCode(` ${code.slice(0, 4)} ${code.slice(4)}`);
    expect(response.status).toBe(200);
  });

  test('a code does not work for another address', async () => {
    expect(
      await verifyCode(await receiveCode(), context.account.email),
    ).toMatchObject(buildFailure(400, 'wrong_code'));
  });

  test('a code works once, also under concurrent requests', async () => {
    const code = await receiveCode();
    expect(await countStatuses(3, () => verifyCode(code))).toEqual({
      200: 1,
      400: 2,
    });
  });

  test.each([
    [9, 200],
    [11, 400],
  ])('a code that is %i minutes old gets %i', async (minutes, status) => {
    const code = await receiveCode();
    context.advanceClock(minutes * MINUTE_MS);
    expect((await verifyCode(code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 429],
  ])(
    'the correct code after %i wrong attempts gets %i',
    async (attemptCount, status) => {
      const code = await receiveCode();
      await submitWrongCodes(code, attemptCount);
      expect((await verifyCode(code)).status).toBe(status);
    },
  );

  test('a new code works after the previous one ran out of attempts', async () => {
    await submitWrongCodes(await receiveCode(), 6);
    expect((await verifyCode(await receiveCode())).status).toBe(200);
  });

  test('one client gets 5 codes an hour for one address', async () => {
    expect(await countStatuses(7, requestCode)).toEqual({ 204: 5, 429: 2 });
    expect((await requestCodeFromNewClient()).status).toBe(204);
  });

  test('one address gets 20 codes an hour', async () => {
    expect(await countStatuses(22, requestCodeFromNewClient)).toEqual({
      204: 20,
      429: 2,
    });
  });

  test('one client gets 200 codes an hour', async () => {
    for (let index = 0; index < 200; index++)
      expect((await requestCode(generateEmail())).status).toBe(204);
    expect(await requestCode()).toMatchObject(
      buildFailure(429, 'too_many_codes'),
    );
  });

  test('the quota is available again after an hour', async () => {
    await countStatuses(5, requestCode);
    context.advanceClock(61 * MINUTE_MS);
    expect((await requestCode()).status).toBe(204);
  });
});
