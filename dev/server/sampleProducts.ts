import { hasRightCheckDigit } from '@domain/barcodes';
import { byMacro } from '@domain/macros';
import type { Session } from '../../server/db/database';
import { writeFoods } from '../../server/foods/import/writeFoods';

/** Made-up barcoded products, so that scanning works without an import. */
export const SAMPLE_PRODUCTS = [
  {
    name: 'Cocoa Almond Protein Bar',
    brand: 'Sample Pantry',
    barcode: '2000000000015',
    protein: 33.3,
    carb: 36.7,
    fat: 13.3,
    measures: [{ unit: 'serving', grams: 60 }],
  },
  {
    name: 'Maple Pecan Granola',
    brand: 'Sample Pantry',
    barcode: '0060383042400',
    protein: 10,
    carb: 62,
    fat: 18,
    measures: [{ unit: 'cup', grams: 110 }],
  },
  {
    name: 'Sparkling Cherry Cola',
    brand: 'Sample Springs',
    barcode: '049000006346',
    protein: 0,
    carb: 10.6,
    fat: 0,
    measures: [{ unit: 'can', grams: 370 }],
  },
  {
    name: 'Vanilla Skyr',
    brand: 'Sample Dairy',
    barcode: '20000028',
    protein: 10,
    carb: 8.5,
    fat: 0.2,
    measures: [],
  },
];

/** A distinct valid EAN-13 for each `index`, in the range that GS1 keeps for in-store use. */
export function generateBarcode(index: number): string {
  let code = (210_000_000_000 + index) * 10;
  while (!hasRightCheckDigit(String(code))) code++;
  return String(code);
}

export async function loadSampleProducts(session: Session): Promise<void> {
  const foods = SAMPLE_PRODUCTS.map(product => ({
    ...product,
    ...byMacro(macro => String(product[macro])),
    id: product.barcode,
    portions: product.measures.map(({ unit, grams }) => ({
      description: `1 ${unit}`,
      grams: String(grams),
    })),
  }));
  await writeFoods(session, 'sample', [foods]);
}
