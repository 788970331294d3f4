import { PlainError } from '@/services/errors';

/** Validates the API_URL setting of a release build, and removes trailing slashes. */
export function parseApiUrl(setting: string): string {
  if (!/^https:\/\/[^/]/.test(setting))
    throw new PlainError(
      `API_URL must be an https:// URL, but is "${setting}".`,
    );
  return setting.replace(/\/+$/, '');
}
