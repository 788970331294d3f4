import { startScratchSite } from '../../dev/server/scratchSite';
import { withSession } from '../../server/db/database';
import { writeFoods } from '../../server/foods/import/writeFoods';
import {
  connectToServer,
  signInOverApi,
  type ApiClient,
} from '../support/apiClient';

let site: Awaited<ReturnType<typeof startScratchSite>>;
let client: ApiClient;

beforeAll(async () => {
  site = await startScratchSite();
  client = await signInOverApi(connectToServer(site));
});
afterAll(() => site.close());

const lookUpBarcode = (code: string) =>
  client.sendRequest('GET', `/foods/barcode/${code}`);

const addProduct = (barcode: string, name: string) =>
  withSession(site.settings.DATABASE_URL, session =>
    writeFoods(session, 'off', [
      [{ id: barcode, barcode, name, protein: '1', carb: '2', fat: '3' }],
    ]),
  );

it.each([
  ['EAN-13', '0060383042400'],
  ['UPC-A', '060383042400'],
  ['GTIN-14', '00060383042400'],
])('finds a product saved as an EAN-13 by its %s', async (_format, code) => {
  expect((await lookUpBarcode(code)).body.food.name).toBe(
    'Maple Pecan Granola',
  );
});

it('finds a product saved as a UPC-A by its UPC-E', async () => {
  expect((await lookUpBarcode('04963406')).body.food.name).toBe(
    'Sparkling Cherry Cola',
  );
});

it('finds a product saved as a UPC-E by its UPC-A', async () => {
  await addProduct('04252614', 'Mints');
  expect((await lookUpBarcode('042100005264')).body.food.name).toBe('Mints');
});

it('prefers an EAN-8 to the UPC-E with the same digits', async () => {
  await addProduct('012345000065', 'UPC-A product');
  await addProduct('01234565', 'EAN-8 product');
  expect((await lookUpBarcode('01234565')).body.food.name).toBe(
    'EAN-8 product',
  );
});

it('returns one food id for two spellings of a code', async () => {
  const first = await lookUpBarcode('0060383042400');
  const second = await lookUpBarcode('060383042400');
  expect(second.body.food.id).toBe(first.body.food.id);
});

it('returns 404 for an unknown code', async () => {
  expect((await lookUpBarcode('4006381333931')).status).toBe(404);
});
