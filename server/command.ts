/** Something that whoever ran a command can mend, said in one sentence. */
export class SetupError extends Error {}

export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}

export function closeOnSignal(close: () => Promise<void>): void {
  let closed: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => runCommand(() => (closed ??= close())));
  }
}
