import { cloneDeep, set } from 'es-toolkit/compat';
import fc from 'fast-check';
import {
  createRequestSender,
  generateClientHeaders,
} from '../../support/apiClient';
import {
  buildPurchase,
  buildRecordOfEachType,
} from '../../support/syncRecords';
import { describeContract } from '../support/describeContract';

const FUZZ_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 100),
};

const EDGE_CASE_STRINGS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'x\udc00', '\uffff', 'é'.repeat(5_000)],
  ...['__proto__', 'constructor', "'; --", '%', '\\', ':* & !(', '${path}'],
  ...['2027-02-30', '0000-01-01', '1900-01-01', '2999-12-31', '9999-99-99'],
  ...['1000-01-01T00:00:00.000Z', '1000-01-01T00:00:00+14:00'],
  ...['2020-02-30T00:00:00Z', '2020-01-01T24:00:00Z', '2016-12-31T23:59:60Z'],
  ...['2020-01-01T00:00:00+99:00', '+275760-09-13T00:00:00.000Z'],
  ...['x.f.0.0', 'x.p.999999999999999.999999999999999', 'x.f.-1.1e9'],
  ...['00000000-0000-0000-0000-000000000000', '00000000', 'stand-in:null'],
];

/** JSON source text, because JSON.stringify cannot produce several of these. */
const EDGE_CASE_JSON = [
  ...EDGE_CASE_STRINGS.map(text => JSON.stringify(text)),
  ...['1e999', '-1e999', '1e308', '5e-324', '-0', '0', '0.1', '2147483648'],
  ...['null', 'true', '[]', '[null]', '{}', '{"length":1e9}'],
  ...['{"toString":1,"valueOf":1}', '[{"toString":1}]', '{"__proto__":null}'],
  '['.repeat(10_000) + ']'.repeat(10_000),
  '{"a":'.repeat(5_000) + '1' + '}'.repeat(5_000),
];

const arbitraryJson = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...EDGE_CASE_JSON) },
  { weight: 1, arbitrary: fc.json({ stringUnit: 'binary', maxDepth: 2 }) },
);

const arbitraryUrlComponent = fc.oneof(
  fc.constantFrom('%', '%ff', '%ed%a0%80', '%00'),
  fc
    .oneof(fc.constantFrom(...EDGE_CASE_STRINGS), fc.string({ unit: 'binary' }))
    .map(text => encodeURIComponent(text.toWellFormed())),
);

const listPaths = (value, prefix = []) =>
  Object.entries(value).flatMap(([key, child]) => [
    [...prefix, key],
    ...(child instanceof Object ? listPaths(child, [...prefix, key]) : []),
  ]);

/** The JSON text of `template` with the value at one path, or the whole, replaced. */
function arbitraryMutationOf(template) {
  const wrapper = { template };
  return fc
    .tuple(fc.constantFrom(...listPaths(wrapper)), arbitraryJson)
    .map(([path, json]) =>
      JSON.stringify(
        set(cloneDeep(wrapper), path, 'PLACEHOLDER').template,
      ).replace('"PLACEHOLDER"', () => json),
    );
}

describeContract('fuzzed input never causes a 5xx', context => {
  async function expectNoServerError(method, path, body, headers) {
    const response = await createRequestSender(context.server, {
      ...generateClientHeaders(),
      Authorization: `Bearer ${context.account.accessToken}`,
      ...headers,
    })(method, path, body);
    expect(response.status).toBeLessThan(500);
    if (response.status >= 400)
      expect(Object.keys(response.body.error)).toEqual(['code', 'message']);
  }

  const checkProperty = (arbitrary, predicate) =>
    fc.assert(fc.asyncProperty(arbitrary, predicate), FUZZ_OPTIONS);

  const email = 'fuzz@example.com';
  const token = { refreshToken: 'a.b.c', cookie: false, userId: undefined };

  test.each([
    ['POST', '/auth/request-code', { email }],
    ['POST', '/auth/verify', { email, code: '12345678', cookie: false }],
    ['POST', '/auth/refresh', token],
    ['POST', '/auth/sign-out', token],
    ['POST', '/sync', { cursor: null, writes: [] }],
    ['PUT', '/subscription', buildPurchase()],
    ['DELETE', '/account', {}],
  ])('the body of %s %s', (method, path, template) =>
    checkProperty(
      fc.oneof(
        { weight: 9, arbitrary: arbitraryMutationOf(template) },
        { weight: 1, arbitrary: fc.constantFrom('', 'NaN', '{', '\0') },
      ),
      body => expectNoServerError(method, path, body),
    ),
  );

  test.each(buildRecordOfEachType('owner'))(
    'a $type write, and reading back what was accepted',
    async record => {
      await checkProperty(
        fc.array(arbitraryMutationOf(record), { minLength: 10 }),
        writes => {
          // A newer updatedAt lets a mutation that passes validation reach the store.
          const body = `{"writes":[${writes}]}`.replaceAll(
            record.updatedAt,
            new Date().toISOString(),
          );
          return expectNoServerError('POST', '/sync', body);
        },
      );
      await expectNoServerError('GET', '/account/export?format=json');
      await expectNoServerError('GET', '/account/export?format=csv');
    },
  );

  test.each([
    '/sync/wait?cursor=',
    '/foods/search?q=',
    '/foods/barcode/',
    '/foods/sources?',
    '/account/export?format=',
    '/health?',
    '/',
  ])('the URL of GET %s', prefix =>
    checkProperty(arbitraryUrlComponent, component =>
      expectNoServerError('GET', prefix + component),
    ),
  );

  test.each([
    ['Authorization', 'Bearer ', '/sync'],
    ['Cookie', 'gramsmith_refresh=', '/auth/refresh'],
    ['Cookie', 'gramsmith_refresh=', '/auth/sign-out'],
  ])('the header "%s: %s" of POST %s', (name, prefix, path) =>
    checkProperty(arbitraryUrlComponent, value =>
      expectNoServerError(
        'POST',
        path,
        { cookie: true },
        { [name]: prefix + value },
      ),
    ),
  );
});
