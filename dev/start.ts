import { API_PATHS } from '@domain/api';
import { closeOnSignal, runCommand } from '../server/command';
import { withSession } from '../server/db/database';
import { startDevServer } from './server/devServer';
import { devDatabaseUrl } from './server/localDatabase';
import { loadLocalSources } from './server/localFoodData';
import { startMailCatcher } from './server/mailCatcher';
import { loadSampleProducts } from './server/sampleProducts';

const TEST_LOGIN = 'demo@gramsmith.test';

runCommand(async () => {
  const databaseUrl = await devDatabaseUrl();
  const mail = await startMailCatcher(({ to, code }) =>
    console.log(`Sign-in code for ${to}: ${code}`),
  );
  const api = await startDevServer({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.smtpUrl,
    HOST: process.env.HOST,
    PORT: process.env.PORT,
  });
  await withSession(databaseUrl, loadSampleProducts);

  const { createServer } = await import('vite');
  const web = await createServer({
    configFile: 'dev/vite.config.mts',
    clearScreen: false,
    server: {
      host: '127.0.0.1',
      proxy: { [API_PATHS.source]: api.url, '/mail': mail.inboxUrl },
    },
  });
  await web.listen();
  const shutdown = new AbortController();
  closeOnSignal(async () => {
    shutdown.abort();
    mail.close();
    await Promise.all([api.close(), web.close()]);
  });

  const [address] = web.resolvedUrls?.local ?? [];
  console.log(`
Gramsmith   ${address}
Test login  ${TEST_LOGIN}, or any address. Its code appears here and at ${address}mail
API         ${api.url}
`);

  const dataDirectory = process.env.FOOD_DATA_DIR;
  if (dataDirectory)
    await withSession(databaseUrl, session =>
      loadLocalSources(session, dataDirectory, shutdown.signal),
    );
});
