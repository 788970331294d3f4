import { closeOnSignal, runCommand } from './command';
import { readSettings } from './settings';
import { startServer } from './start';

runCommand(async () => {
  const server = await startServer(readSettings(process.env), {
    purchaseVerifier: null,
    webRoot: 'dist/web',
  });
  closeOnSignal(server.close);
});
