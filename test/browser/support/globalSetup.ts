import { buildWebApp } from '../../../dev/server/buildWebApp';
import { startScratchSite } from '../../../dev/server/scratchSite';

/** Builds the dev entry and serves it from the real server, on a database of this run's own. */
export default async function globalSetup() {
  const webApp = await buildWebApp('dev');
  const site = await startScratchSite(webApp.root);
  const { url, inboxUrl, settings } = site;
  process.env.TEST_SERVER = JSON.stringify({ url, inboxUrl, settings });
  return async () => {
    await site.close();
    await webApp.remove();
  };
}
