import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left alone, the library would fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

const detector = new BarcodeDetector({
  formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e'],
});

export async function decodeBarcode(
  picture: HTMLVideoElement,
): Promise<string | undefined> {
  const [barcode] = await detector.detect(picture);
  return barcode?.rawValue;
}
