import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { CrashReporter } from '@/services/appServices';
import type { TokenStore, UserTokens } from '@/services/backend/backend';
import { reportError } from '@/services/errors';

const KEYCHAIN_SERVICE = 'app.gramsmith.tokens';

async function loadTokens(): Promise<UserTokens | null> {
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  return credentials ? (JSON.parse(credentials.password) as UserTokens) : null;
}

async function saveTokens(tokens: UserTokens): Promise<void> {
  await setGenericPassword(tokens.userId, JSON.stringify(tokens), {
    service: KEYCHAIN_SERVICE,
    // Refresh tokens rotate, so a copy restored to another device would revoke the session.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

/** Tokens in the iOS keychain or the Android keystore, cached because every request reads them. */
export function createKeychainTokenStore(
  crashReporter: CrashReporter,
): TokenStore {
  let cachedTokens: Promise<UserTokens | null> | undefined;

  /** Unreadable tokens count as an expired session: the user signs in again and keeps the write queue. */
  function handleLoadError(error: unknown): null {
    reportError(crashReporter, error, 'reading the keychain');
    return null;
  }

  return {
    usesCookie: false,
    read() {
      cachedTokens ??= loadTokens().catch(handleLoadError);
      return cachedTokens;
    },
    async write(tokens) {
      cachedTokens = Promise.resolve(tokens);
      if (tokens) await saveTokens(tokens);
      else await resetGenericPassword({ service: KEYCHAIN_SERVICE });
    },
  };
}
