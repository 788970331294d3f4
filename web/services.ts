import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type {
  AppServices,
  Connectivity,
  Tabs,
  TextFile,
} from '@/services/appServices';
import { createHttpBackend } from '@/services/backend/httpBackend';
import { tokensInMemory } from '@/services/backend/tokensInMemory';
import { SESSION_STORAGE } from '@/services/session';
import { CameraScanner } from './CameraScanner';

const tabs: Tabs = {
  lock: async (name, work) => navigator.locks.request(name, work),
  channel(name, onMessage) {
    const channel = new BroadcastChannel(name);
    channel.onmessage = ({ data }: MessageEvent<string[]>) => onMessage(data);
    // Left open, so that a write that is still under way can tell the others.
    return {
      post: message => channel.postMessage(message),
      close: () => (channel.onmessage = null),
    };
  },
};

const connectivity: Connectivity = {
  watch(listener) {
    const watching = new AbortController();
    const report = () => listener(navigator.onLine);
    addEventListener('online', report, { signal: watching.signal });
    addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};

async function download({ name, type, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A browser drops the lock whenever the page is hidden, and may refuse it altogether. */
function keepAwake(): () => void {
  let lock: Promise<WakeLockSentinel | null> | undefined;
  const request = () => {
    if (!document.hidden)
      lock = navigator.wakeLock?.request().catch(() => null);
  };
  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    void lock?.then(held => held?.release());
  };
}

export const createBrowserServices = (): AppServices => ({
  backend: createHttpBackend(
    axios.create(),
    tokensInMemory({ usesCookie: true }),
  ),
  openStorage(name) {
    // Asks the browser not to evict an account's data: some may not have synced yet.
    if (name !== SESSION_STORAGE) void navigator.storage.persist();
    return createAsyncStorage(name);
  },
  tabs,
  connectivity,
  scanner: { View: CameraScanner },
  billing: null,
  crashReporter: { record: error => console.warn(error) },
  shareFile: download,
  keepAwake,
  now: () => Date.now(),
});
