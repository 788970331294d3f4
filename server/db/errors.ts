/** Drizzle wraps the driver's error in one that quotes the query's values. */
function rootOf(error: unknown): Error & { code?: unknown } {
  if (!(error instanceof Object)) return new Error('A value was thrown');
  return 'cause' in error && error.cause
    ? rootOf(error.cause)
    : (error as Error);
}

/** Network errors, then PostgreSQL's connection, resource and shutdown classes. */
const OUTAGE_CODE = /^(?:E[A-Z_]+$(?<!^ERR_.*)|08|3D|53|55000|57)/;
const OUTAGE_MESSAGE =
  /connection (?:terminated|error)|timeout exceeded|read timeout/i;

export function isOutage(error: unknown): boolean {
  const { code, message } = rootOf(error);
  return OUTAGE_CODE.test(String(code)) || OUTAGE_MESSAGE.test(message);
}

/** What may be logged. Messages are left out: they can quote a user's data. */
export function describeError(error: unknown) {
  const { name, code, message, stack = '' } = rootOf(error);
  return {
    error: name,
    code,
    stack: stack.replace(message, '').match(/(?<=^ +)at .+/gm),
  };
}
