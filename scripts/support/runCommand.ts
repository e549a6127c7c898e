import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** A failure that the user can fix. It is printed as one line, without a stack trace. */
export class CommandError extends Error {}

/** Keeps the tools from contacting anything but this machine. */
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

type ProcessOptions = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

const cleanups: (() => unknown)[] = [];
let isExiting = false;

/** Registers work to do, in reverse order, when the command ends or is interrupted. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.unshift(cleanup);
}

async function exitAfterCleanup(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (const cleanup of cleanups) await Promise.resolve().then(cleanup).catch(console.error);
  process.exit(exitCode);
}

/** Runs a script's main function, then its cleanups, and exits. */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void exitAfterCleanup(130));
  main().then(
    () => exitAfterCleanup(0),
    (error: unknown) => {
      const isUsageError =
        error instanceof CommandError ||
        String((error as NodeJS.ErrnoException).code).startsWith('ERR_PARSE_ARGS');
      if (!isExiting) console.error(isUsageError ? (error as Error).message : error);
      return exitAfterCleanup(1);
    },
  );
}

/** Starts a process that is interrupted, and waited for, when the command ends. */
export function startProcess(
  program: string,
  programArguments: string[],
  options: ProcessOptions = {},
): ChildProcess {
  const child = spawn(program, programArguments, {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env },
  });
  addCleanup(async () => {
    if (child.exitCode === null && child.signalCode === null && child.kill('SIGINT'))
      await once(child, 'exit');
  });
  return child;
}

export async function runProcess(
  program: string,
  programArguments: string[],
  options?: ProcessOptions,
): Promise<void> {
  const [exitCode] = await once(startProcess(program, programArguments, options), 'exit');
  if (exitCode !== 0) throw new CommandError(`${program} exited with code ${exitCode}.`);
}
