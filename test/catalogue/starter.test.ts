import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { ownVersionOf } from '@domain/foods';
import { unitOfFood } from '@domain/quantities';
import { checkChange } from '@domain/schemas/changes';
import { withSession } from '../../server/db/database';
import { loadStarterFoods } from '../../server/foods/starter';
import {
  createTestCatalogue,
  getLoggingProblem,
  type TestCatalogue,
} from './support';

let catalogue: TestCatalogue;

beforeAll(async () => {
  catalogue = await createTestCatalogue();
  await withSession(catalogue.url, loadStarterFoods);
});
afterAll(() => catalogue.close());

describe('the starter catalogue', () => {
  it('has every food of Standard Reference 28', async () => {
    expect(await catalogue.listRows()).toHaveLength(8_789);
  });

  it('is the only loaded source', async () => {
    expect(await catalogue.sources()).toEqual(['usda-sr']);
  });

  it('has only foods that can be logged', async () => {
    const rows = await catalogue.listRows();
    expect(rows.flatMap(row => getLoggingProblem(row) ?? [])).toEqual([]);
  });

  it('returns the published values per 100 g', async () => {
    const [egg] = await catalogue.search('egg');
    expect(egg).toMatchObject({
      externalId: 'usda-sr:01123',
      name: 'Egg, whole, raw, fresh',
      source: 'database',
      refAmount: 100,
      unit: 'g',
      protein: 12.56,
      carb: 0.72,
      fat: 9.51,
    });
  });

  it('measures "2 eggs" in large eggs', async () => {
    const [egg] = await catalogue.search('eggs');
    expect(unitOfFood(egg, 'egg')).toBe('large');
  });

  it('lets a food with a long name be saved as an edited copy', async () => {
    const [food] = await catalogue.search(
      'beef chuck under blade center steak',
    );
    const copy = ownVersionOf(food);
    const change = {
      type: 'food',
      id: copy.id,
      updatedAt: copy.updatedAt,
      data: copy,
    };

    expect(food.name.length).toBeGreaterThan(80);
    expect(checkChange(change, randomUUID())).toHaveProperty('value');
  });
});

describe('ranking', () => {
  const fixtureNames = readdirSync('test/fixtures').filter(fileName =>
    fileName.startsWith('search-queries'),
  );

  describe.each(fixtureNames)('of %s', fixtureName => {
    it.each([
      { resultCount: 1, minShare: 0.85 },
      { resultCount: 3, minShare: 0.95 },
    ])(
      'has an expected food in the top $resultCount for $minShare of queries',
      async ({ resultCount, minShare }) => {
        const cases = JSON.parse(
          readFileSync(`test/fixtures/${fixtureName}`, 'utf8'),
        );
        let hitCount = 0;
        for (const { query, anyOf } of cases) {
          const foods = (await catalogue.search(query)).slice(0, resultCount);
          if (foods.some(food => anyOf.includes(food.externalId.split(':')[1])))
            hitCount++;
        }
        expect(hitCount / cases.length).toBeGreaterThanOrEqual(minShare);
      },
    );
  });

  it('lists roasted breast meat near the top for "chicken breast"', async () => {
    expect(
      (await catalogue.searchNames('chicken breast')).slice(0, 4),
    ).toContain(
      'Chicken, broilers or fryers, breast, meat only, cooked, roasted',
    );
  });

  it('returns at most 30 foods', async () => {
    expect(await catalogue.search('beef')).toHaveLength(30);
  });
});
