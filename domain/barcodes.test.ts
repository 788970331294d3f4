import { barcodeDigits, isBarcode, isSameBarcode } from './barcodes';

test.each([
  ['EAN-13 and UPC-A', '0060383042400', '060383042400'],
  ['GTIN-14 and UPC-A', '00060383042400', '060383042400'],
  ['UPC-E ending in 0 and UPC-A', '04963406', '049000006346'],
  ['UPC-E ending in 3 and UPC-A', '01234531', '012300000451'],
  ['UPC-E ending in 4 and UPC-A', '01234543', '012340000053'],
  ['UPC-E ending in 6 and UPC-A', '01234565', '012345000065'],
])('isSameBarcode matches %s', (_title, first, second) => {
  expect(isSameBarcode(first, second)).toBe(true);
});

test('isSameBarcode distinguishes different products', () => {
  expect(isSameBarcode('049000006346', '060383042400')).toBe(false);
});

test('barcodeDigits removes the spaces and hyphens of a printed label', () => {
  expect(barcodeDigits('0 49000-00634 6')).toBe('049000006346');
});

test.each(['', '1234567', '1234567890', '04900000634X'])(
  'isBarcode rejects "%s"',
  digits => {
    expect(isBarcode(digits)).toBe(false);
  },
);
