import { inspect } from 'node:util';
import { reportError } from '@/services/errors';
import { signInOverApi } from '../support/apiClient';
import { createTestHttpClient } from '../support/deviceServices';
import { RICE } from '../support/foods';
import { createMemoryServer } from '../support/memoryServer';
import { buildEntry } from '../support/syncRecords';
import { startPhone } from './support/devices';

const SEARCH_WORD = 'tiramisu';
const ACCESS_TOKEN_PREFIX = 'eyJ';

let account;
let phone;
let crashReporter;

beforeEach(async () => {
  const server = createMemoryServer();
  crashReporter = { record: jest.fn() };
  account = await signInOverApi(server);
  phone = await startPhone(server, account, { crashReporter });
});

function expectOneReportWithoutPersonalData() {
  expect(crashReporter.record).toHaveBeenCalledTimes(1);
  const report = inspect(crashReporter.record.mock.calls, {
    depth: null,
    showHidden: true,
  });
  for (const text of [
    RICE.name,
    account.email,
    SEARCH_WORD,
    ACCESS_TOKEN_PREFIX,
  ])
    expect(report).not.toContain(text);
}

const expectSyncFailure = () =>
  expect(phone.account.sync.syncNow()).rejects.toThrow();

test('a repeated server error during sync is reported once', async () => {
  phone.network.interceptors.set(
    '/sync',
    async () => new Response(RICE.name, { status: 500 }),
  );
  await phone.writeEdits([buildEntry()]);
  await expectSyncFailure();
  await expectSyncFailure();
  expectOneReportWithoutPersonalData();
});

test('a storage error that quotes the stored values is cleaned', async () => {
  phone.getStorage().setMany = async entries => {
    throw new Error(`Cannot write ${JSON.stringify(entries)}`);
  };
  await account.pushChanges([buildEntry()]);
  await expectSyncFailure();
  expectOneReportWithoutPersonalData();
});

test('a raw axios error is cleaned', async () => {
  const error = await createTestHttpClient(phone.network)
    .post('/foods/search', [buildEntry(), account.email], {
      params: { q: SEARCH_WORD },
      headers: { Authorization: `Bearer ${account.accessToken}` },
    })
    .catch(rejection => rejection);
  reportError(crashReporter, error, 'screen');
  expectOneReportWithoutPersonalData();
  expect(crashReporter.record.mock.calls[0][0].name).toBe('AxiosError');
});

test('a message that resembles a stack frame is removed, and the frames stay', () => {
  const error = new TypeError(`${SEARCH_WORD}\n    at ${RICE.name} 12:30:45`);
  reportError(crashReporter, error, 'screen');
  expectOneReportWithoutPersonalData();
  expect(crashReporter.record.mock.calls[0][0].stack).toMatch(
    /^TypeError: screen\n.*crashReports\.test/,
  );
});

test('being offline is not reported', async () => {
  phone.network.isOnline.set(false);
  await expectSyncFailure();
  expect(crashReporter.record).not.toHaveBeenCalled();
});
