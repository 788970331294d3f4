import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '@/services/appServices';
import { cleanError, reportError } from '@/services/errors';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

/** Wraps the current global handler, so that it and the handlers it chains to receive cleaned errors. */
function cleanUnhandledErrors(): void {
  const nextHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    nextHandler(cleanError(error, 'unhandled error'), isFatal),
  );
}

/** Crashlytics tracks rejections of the `promise` polyfill only, which Hermes does not use. */
function reportUnhandledRejections(reporter: CrashReporter): void {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) =>
      reportError(reporter, reason, 'unhandled rejection'),
  });
}

/** Starts Crashlytics. In a build with no Firebase config file, the reporter discards errors. */
export function startCrashReporting(): CrashReporter {
  if (getApps().length === 0) return { record() {} };

  // This installs a global handler that uploads error messages unchanged, so
  // it must run before cleanUnhandledErrors.
  const crashlytics = getCrashlytics();
  cleanUnhandledErrors();

  const reporter: CrashReporter = {
    record: error => recordError(crashlytics, error, error.name),
  };
  reportUnhandledRejections(reporter);
  return reporter;
}
