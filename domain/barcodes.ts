/** Labels print the digits in groups, and people type them that way. */
export const barcodeDigits = (typed: string) =>
  typed.normalize('NFKC').replace(/[\s-]/g, '');

/** EAN-8 or UPC-E, UPC-A, EAN-13 and GTIN-14. */
export const isBarcode = (digits: string) =>
  /^(?:\d{8}|\d{12,14})$/.test(digits);

export const NOT_A_BARCODE = 'A barcode has 8, 12, 13 or 14 digits';

/** The one spelling that UPC-A, EAN-13 and GTIN-14 share. */
export const gtinOf = (digits: string) => digits.padStart(14, '0');

export function hasRightCheckDigit(digits: string): boolean {
  const weighted = [...gtinOf(digits)].reduce(
    (total, digit, place) => total + Number(digit) * (place % 2 === 0 ? 3 : 1),
    0,
  );
  return weighted % 10 === 0;
}

/** A UPC-E drops a run of zeros; its last data digit says where. */
function expandUpcE(code: string): string {
  const last = code.charAt(6);
  const body =
    last <= '2'
      ? `${code.slice(1, 3)}${last}0000${code.slice(3, 6)}`
      : last <= '4'
        ? `${code.slice(1, Number(last) + 1)}00000${code.slice(Number(last) + 1, 6)}`
        : `${code.slice(1, 6)}0000${last}`;
  return code.charAt(0) + body + code.charAt(7);
}

/** Eight digits may be an EAN-8 or a UPC-E, so both are tried. */
export function gtinsToTry(digits: string): string[] {
  const spellings = /^[01]\d{7}$/.test(digits)
    ? [digits, expandUpcE(digits)]
    : [digits];
  return spellings.map(gtinOf);
}

export function isSameBarcode(a: string, b: string): boolean {
  const others = gtinsToTry(b);
  return gtinsToTry(a).some(gtin => others.includes(gtin));
}
