import { chromium } from '@playwright/test';
import { buildWebApp } from './buildWebApp';
import { chromiumOptions } from './chromium';
import { startScratchSite } from './scratchSite';

export type Site = Awaited<ReturnType<typeof startScratchSite>>;

/** Serves the release web build from a scratch database, and launches Chromium. */
export async function startReleasePreview() {
  const webApp = await buildWebApp('web');
  const site = await startScratchSite(webApp.root);
  const browser = await chromium.launch(chromiumOptions());
  return {
    site,
    browser,
    async closePreview() {
      await browser.close();
      await site.close();
      await webApp.remove();
    },
  };
}
