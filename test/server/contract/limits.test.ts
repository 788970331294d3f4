import { range } from 'es-toolkit';
import { RICE } from '../../support/foods';
import {
  buildDriverMealRecord,
  buildFoodRecord,
  buildGoalRecord,
  buildSlotRecord,
} from '../../support/records';
import {
  buildEntries,
  buildEntry,
  buildPurchase,
  buildRevision,
} from '../../support/syncRecords';
import { buildFailure, describeContract } from '../support/describeContract';

const TWO_MEGABYTES = 2 * 1024 * 1024;

function buildMealWithItems(itemCount) {
  const meal = buildDriverMealRecord();
  return buildRevision(meal, {
    items: range(itemCount).map(order => ({ ...meal.data.items[0], order })),
  });
}

describeContract('limits and malformed requests', context => {
  const sendRequest = (...request) => context.account.sendRequest(...request);
  const postSync = body => sendRequest('POST', '/sync', body);
  const buildBadRequest = field =>
    buildFailure(400, 'bad_request', expect.stringMatching(`^${field} `));

  test('a body holds at most 2 MB', async () => {
    const body = '{"writes":[]}'.padEnd(TWO_MEGABYTES);
    expect((await postSync(body)).status).toBe(200);
    expect(await postSync(`${body} `)).toMatchObject(
      buildFailure(413, 'too_large'),
    );
  });

  test('a request holds at most 500 writes', async () => {
    const writes = buildEntries(501);
    expect(await postSync({ writes })).toMatchObject(buildBadRequest('writes'));
    expect((await postSync({ writes: writes.slice(1) })).status).toBe(200);
  });

  test('a search query holds at most 100 characters', async () => {
    const path = `/foods/search?q=${'a'.repeat(100)}`;
    expect((await sendRequest('GET', path)).status).toBe(200);
    expect(await sendRequest('GET', `${path}a`)).toMatchObject(
      buildBadRequest('q'),
    );
  });

  test.each([
    ['data.items', 100, buildMealWithItems],
    ['data.name', 40, size => buildSlotRecord('🍚'.repeat(size))],
    ['data.name', 60, size => buildDriverMealRecord('🍚'.repeat(size))],
    [
      'data.name',
      80,
      size => buildFoodRecord({ ...RICE, name: '🍚'.repeat(size) }),
    ],
    [
      'data.measures',
      40,
      size =>
        buildFoodRecord({
          ...RICE,
          measures: Array(size).fill(RICE.measures[0]),
        }),
    ],
    ['data.amount', 100_000, amount => buildEntry({ amount })],
    ['data.fat', 2_000, fat => buildGoalRecord({ protein: 0, carb: 0, fat })],
  ])('%s is limited to %i', async (field, limit, buildWrite) => {
    const { rejected } = await context.account.postSync([
      buildWrite(limit),
      buildWrite(limit + 1),
    ]);
    expect(rejected).toMatchObject([
      { reason: expect.stringMatching(`^${field} .*${limit}`) },
    ]);
    expect((await context.account.pullChanges()).changes).toHaveLength(1);
  });

  test.each([
    ['The body', 'POST', '/sync', '{"writes":'],
    ['The body', 'POST', '/sync', []],
    ['writes', 'POST', '/sync', {}],
    ['writes', 'POST', '/sync', { writes: 'PRIVATE' }],
    ['cursor', 'POST', '/sync', { writes: [], cursor: 'PRIVATE' }],
    ['cursor', 'POST', '/sync', { writes: [], cursor: 7 }],
    ['cursor', 'GET', '/sync/wait?cursor=PRIVATE', undefined],
    ['email', 'POST', '/auth/request-code', { email: 'PRIVATE' }],
    [
      'email',
      'POST',
      '/auth/request-code',
      { email: 'a@b.test\nBcc: c@d.test' },
    ],
    ['code', 'POST', '/auth/verify', { email: 'a@b.test', code: 'PRIVATE' }],
    ['refreshToken', 'POST', '/auth/refresh', {}],
    ['q', 'GET', '/foods/search', undefined],
    ['code', 'GET', '/foods/barcode/PRIVATE', undefined],
    ['format', 'GET', '/account/export?format=PRIVATE', undefined],
    ['status', 'PUT', '/subscription', buildPurchase({ status: 'PRIVATE' })],
  ])(
    'the 400 names "%s" for %s %s, without echoing the request (%#)',
    async (field, method, path, body) => {
      const response = await sendRequest(method, path, body);
      expect(response).toMatchObject(buildBadRequest(field));
      expect(response.text).not.toMatch(/private/i);
    },
  );

  test.each([
    ['/sync/unknown', 'no_such_route'],
    ['/foods/barcode/049000006346', 'food_not_found'],
  ])('GET %s gets 404 %s', async (path, code) => {
    expect(await sendRequest('GET', path)).toMatchObject(
      buildFailure(404, code),
    );
  });
});
