import { registerSW } from 'virtual:pwa-register';

const IDLE_CHECK_MS = 1_000;

/** Nothing is open or typed that a reload would take away. */
const isIdle = () =>
  !document.querySelector('[role=dialog]') &&
  [...document.querySelectorAll('input')].every(input => input.value === '');

function reloadWhenIdle(): void {
  if (isIdle()) location.reload();
  else setTimeout(reloadWhenIdle, IDLE_CHECK_MS);
}

/** Installs the service worker that opens the app offline, and moves to each new version. */
export function keepUpToDate(): void {
  registerSW({
    onNeedReload() {
      // This version's files are gone, so a part that it has yet to load can't wait.
      addEventListener('vite:preloadError', () => location.reload());
      reloadWhenIdle();
    },
    onRegisteredSW(_url, registration) {
      document.addEventListener('visibilitychange', () => {
        // Offline, the next return to the app asks again.
        if (!document.hidden) registration?.update().catch(() => {});
      });
    },
  });
}
