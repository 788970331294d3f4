import { readFile, writeFile } from 'node:fs/promises';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const PIXELS_PER_MODULE = 4;
const LEFT_MARGIN = 100;
const WHITE_LUMA = 255;
const NEUTRAL_CHROMA = 128;

/** The barcode of a sample product: 33.3/36.7/13.3 per 100 g, with a 60 g serving. */
export const CAMERA_BARCODE = '2000000000015';
export const CAMERA_PRODUCT_NAME = 'Cocoa Almond Protein Bar';

/** Writes a one-frame YUV4MPEG2 video of CAMERA_BARCODE, for Chromium's fake camera. */
export async function writeBarcodeVideo(filePath: string): Promise<void> {
  const wasmBinary = await readFile(
    require.resolve('zxing-wasm/writer/zxing_writer.wasm'),
  );
  prepareZXingModule({ overrides: { wasmBinary } });
  const { symbol } = await writeBarcode(CAMERA_BARCODE, { format: 'EAN13' });

  const lumaRow = Buffer.alloc(FRAME_WIDTH, WHITE_LUMA);
  symbol.data.subarray(0, symbol.width).forEach((luma, moduleIndex) => {
    const start = LEFT_MARGIN + moduleIndex * PIXELS_PER_MODULE;
    lumaRow.fill(luma, start, start + PIXELS_PER_MODULE);
  });
  const pixelCount = FRAME_WIDTH * FRAME_HEIGHT;
  await writeFile(filePath, [
    `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    Buffer.alloc(pixelCount, lumaRow),
    Buffer.alloc(pixelCount / 2, NEUTRAL_CHROMA),
  ]);
}
