import { createMemoryStorage } from '../../../test/support/deviceServices';
import { prepareStorage } from './format';

const createMigration = suffix => async storage => {
  const { value } = await storage.getMany(['value']);
  return { value: value + suffix };
};
const MIGRATIONS = [createMigration('>2'), createMigration('>3')];
const INITIAL = { value: 'new' };

let values;
let storage;
beforeEach(() => {
  values = new Map();
  storage = createMemoryStorage(values);
});

test('an empty storage gets the initial values and the newest format', async () => {
  await prepareStorage(storage, INITIAL, MIGRATIONS);
  expect(Object.fromEntries(values)).toEqual({ 'format:0': '3', value: 'new' });
});

test.each([
  ['1', 'old>2>3'],
  ['2', 'old>3'],
  ['3', 'old'],
])('format %s runs each later migration once', async (format, value) => {
  await storage.setMany({ 'format:0': format, value: 'old' });
  await prepareStorage(storage, INITIAL, MIGRATIONS);
  expect(Object.fromEntries(values)).toEqual({ 'format:0': '3', value });
});

test('an interrupted upgrade continues with the failed migration', async () => {
  await storage.setMany({ 'format:0': '1', value: 'old' });
  const failMigration = () => Promise.reject(new Error('injected'));
  await expect(
    prepareStorage(storage, INITIAL, [MIGRATIONS[0], failMigration]),
  ).rejects.toThrow('injected');

  await prepareStorage(storage, INITIAL, MIGRATIONS);
  expect(values.get('value')).toBe('old>2>3');
});

test('a newer format is refused and left unchanged', async () => {
  const stored = { 'format:0': '4', value: 'old' };
  await storage.setMany(stored);
  await expect(prepareStorage(storage, INITIAL, MIGRATIONS)).rejects.toThrow(
    'Your data was saved by a newer Gramsmith. Update the app to open it.',
  );
  expect(Object.fromEntries(values)).toEqual(stored);
});
