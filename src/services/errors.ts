import type { CrashReporter } from './appServices';

/** An error whose message is ours: fit to show, and free of the user's data. */
export class PlainError extends Error {}

export const messageOf = (error: unknown) =>
  error instanceof PlainError
    ? error.message
    : 'Something went wrong, try again.';

/**
 * A copy with the error's name and stack frames alone. Other people's messages
 * and fields can quote a request body, search words, an address or a token.
 */
export function cleanError(error: unknown, where: string): Error {
  const source = error instanceof Error ? error : new Error();
  const cleaned = new Error(
    source instanceof PlainError ? `${where}: ${source.message}` : where,
  );
  const frames = (source.stack ?? '')
    .replace(source.message, '')
    .split('\n')
    .filter(line => /:\d+:\d+\)?$/.test(line));
  cleaned.name = source.name;
  cleaned.stack = [`${cleaned.name}: ${cleaned.message}`, ...frames].join('\n');
  return cleaned;
}

export const reportError = (
  reporter: CrashReporter,
  error: unknown,
  where: string,
) => reporter.record(cleanError(error, where));
