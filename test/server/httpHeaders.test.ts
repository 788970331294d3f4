import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { startScratchSite } from '../../dev/server/scratchSite';
import { connectToServer, signInOverApi } from '../support/apiClient';
import { buildEntries } from '../support/syncRecords';

const PAGE = '<!doctype html><title>Gramsmith</title>';
const SCRIPT = 'console.log("Gramsmith");'.repeat(100);
const SCRIPT_PATH = '/assets/index-a1b2c3.js';

let directory;
let site;
let account;
const getPath = path => account.sendRequest('GET', path);

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'gramsmith-'));
  const webRoot = join(directory, 'web');
  await mkdir(join(webRoot, 'assets'), { recursive: true });
  await writeFile(join(directory, 'outside.txt'), 'PRIVATE');
  await writeFile(join(webRoot, 'index.html'), PAGE);
  await writeFile(join(webRoot, SCRIPT_PATH), SCRIPT);
  await writeFile(
    join(webRoot, `${SCRIPT_PATH}.br`),
    brotliCompressSync(SCRIPT),
  );
  site = await startScratchSite(webRoot);
  account = await signInOverApi(connectToServer(site));
});

afterAll(async () => {
  await site.close();
  await rm(directory, { recursive: true });
});

test.each(['/', SCRIPT_PATH, '/health', '/account/export', '/sync/unknown'])(
  'GET %s has the security headers',
  async path => {
    expect(Object.fromEntries((await getPath(path)).headers)).toMatchObject({
      'content-security-policy': expect.stringMatching(
        /^default-src 'self'; script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/,
      ),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'referrer-policy': 'no-referrer',
    });
  },
);

test.each([
  [SCRIPT_PATH, 200, 'public, max-age=31536000, immutable'],
  ['/assets/missing.js', 404, 'no-cache'],
  ['/', 200, 'no-cache'],
  ['/meals', 200, 'no-cache'],
  ['/foods/search?q=rice', 200, 'no-store'],
  ['/account/export', 200, 'no-store'],
])('GET %s gets %i with Cache-Control: %s', async (path, status, expected) => {
  const response = await getPath(path);
  expect(response.status).toBe(status);
  expect(response.headers.get('Cache-Control')).toBe(expected);
});

test('the path of a screen serves the page', async () => {
  expect((await getPath('/meals/new')).text).toBe(PAGE);
});

test('a file outside the web root is not served', async () => {
  expect((await getPath('/..%2foutside.txt')).text).not.toContain('PRIVATE');
});

test('an asset is served from its precompressed file', async () => {
  const response = await fetch(site.url + SCRIPT_PATH, {
    headers: { 'Accept-Encoding': 'gzip, br' },
  });
  expect(response.headers.get('Content-Encoding')).toBe('br');
  expect(await response.text()).toBe(SCRIPT);
});

test('only a large sync reply is compressed', async () => {
  const writes = buildEntries(20);
  const small = await account.sendRequest('POST', '/sync', { writes });
  const large = await account.sendRequest('POST', '/sync', { writes: [] });
  expect(small.headers.get('Content-Encoding')).toBeNull();
  expect(large.headers.get('Content-Encoding')).toBe('gzip');
  expect(large.body.changes).toEqual(writes);
});

test('an oversized Content-Length gets 413 before the body is sent', async () => {
  const request = httpRequest(`${site.url}/auth/verify`, {
    method: 'POST',
    headers: { 'Content-Length': 2 * 1024 * 1024 + 1 },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  response.destroy();
  expect(response.statusCode).toBe(413);
});
