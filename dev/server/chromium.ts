import which from 'which';
import { SetupError } from '../../server/command';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Playwright's launch options for the Chromium at CHROMIUM_PATH, or on PATH. */
export function chromiumOptions(extraArgs: string[] = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new SetupError(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH.',
    );
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', ...extraArgs],
  };
}
