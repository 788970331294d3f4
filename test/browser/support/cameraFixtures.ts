import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromiumOptions } from '../../../dev/server/chromium';
import { writeBarcodeVideo } from './fakeCamera';
import { test as base } from './fixtures';

/** Runs in a Chromium whose permitted camera shows CAMERA_BARCODE. */
export const test = base.extend({
  permissions: ({}, provide) => provide(['camera']),
  launchOptions: [
    async ({}, provide, { project, workerIndex }) => {
      const videoPath = join(project.outputDir, `barcode-${workerIndex}.y4m`);
      await mkdir(project.outputDir, { recursive: true });
      await writeBarcodeVideo(videoPath);
      await provide(
        chromiumOptions([
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ]),
      );
    },
    { scope: 'worker' },
  ],
});
