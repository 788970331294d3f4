import { spawnSync } from 'node:child_process';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { loadLocalSources } from '../../dev/server/localFoodData';
import { withSession } from '../../server/db/database';
import {
  COFID_HEADER,
  createTestCatalogue,
  formatCsv,
  type TestCatalogue,
} from './support';

const INCOMPLETE_ROW = ['13-001', 'Leek', 'N', 2.9, 0.5];
const FILES = {
  'foods.csv': formatCsv([
    COFID_HEADER,
    ['11-001', 'Oatcake', 10, 60, 18],
    INCOMPLETE_ROW,
  ]),
};

let catalogue: TestCatalogue;

beforeAll(async () => {
  catalogue = await createTestCatalogue();
});
beforeEach(() => catalogue.clear());
afterEach(() => jest.restoreAllMocks());
afterAll(() => catalogue.close());

describe('npm run foods:import', () => {
  const runImportCommand = (...args: string[]) =>
    spawnSync(
      process.execPath,
      ['--import=tsx', 'server/foods/importCommand.ts', ...args],
      {
        encoding: 'utf8',
        env: { ...process.env, DATABASE_URL: catalogue.url },
      },
    );

  it('prints the totals and each reason for a skip', async () => {
    expect(
      runImportCommand('cofid', await catalogue.writeFiles(FILES)),
    ).toMatchObject({
      status: 0,
      stdout: expect.stringContaining(
        'cofid: 1 added, 0 changed, 0 unchanged, 1 skipped\n  1 skipped: unknown protein, carbohydrate or fat\n',
      ),
    });
  });

  it('fails when every row is skipped', async () => {
    const directory = await catalogue.writeFiles({
      'foods.csv': formatCsv([COFID_HEADER, INCOMPLETE_ROW]),
    });
    expect(runImportCommand('cofid', directory)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('has no valid food'),
    });
  });

  it('lists the sources when given an unknown one', () => {
    expect(runImportCommand('nasa', 'foods.csv')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Sources: usda-sr, usda-fndds'),
    });
  });
});

describe('FOOD_DATA_DIR', () => {
  it('imports a source on the first start only', async () => {
    const log = jest.spyOn(console, 'log').mockImplementation(() => {});
    const dataDirectory = await catalogue.writeFiles({});
    await rename(
      await catalogue.writeFiles(FILES),
      join(dataDirectory, 'cofid'),
    );
    const loadSources = () =>
      withSession(catalogue.url, session =>
        loadLocalSources(session, dataDirectory, new AbortController().signal),
      );

    await loadSources();
    log.mockClear();
    await loadSources();

    expect(await catalogue.sources()).toEqual(['cofid']);
    expect(log).not.toHaveBeenCalled();
  });
});
