import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const FORWARDED_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Runs a Node.js script on this process's terminal, forwards signals and returns its exit code. */
async function runNodeScript(
  scriptPath: string,
  args: string[],
  environment: Record<string, string>,
  workingDirectory: string = REPOSITORY_ROOT,
): Promise<number> {
  const child = spawn(process.execPath, [scriptPath, ...args], {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  const forwardSignal = (signal: NodeJS.Signals): boolean => child.kill(signal);
  FORWARDED_SIGNALS.forEach((signal) => process.on(signal, forwardSignal));
  await once(child, 'exit');
  FORWARDED_SIGNALS.forEach((signal) => process.off(signal, forwardSignal));
  return child.exitCode ?? 1;
}

/** Runs the Expo CLI without network access or telemetry and returns its exit code. */
export function runExpo(
  args: string[],
  environment: Record<string, string> = {},
  workingDirectory?: string,
): Promise<number> {
  return runNodeScript(
    require.resolve('expo/bin/cli'),
    args,
    {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
    workingDirectory,
  );
}

/** Runs Jest and returns its exit code. */
export function runJest(args: string[], environment: Record<string, string>): Promise<number> {
  return runNodeScript(require.resolve('jest/bin/jest'), args, environment);
}

/** Runs the main function of a command. A rejection prints its message and sets exit code 1. */
export function runCommand(main: () => Promise<number>): void {
  main().then(
    (exitCode) => {
      process.exitCode = exitCode;
    },
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    },
  );
}

/** Resolves `argument` against the directory in which the user ran npm. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
