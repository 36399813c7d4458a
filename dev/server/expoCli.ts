import { execFileSync, spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const OFFLINE_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(cliArguments: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    env: OFFLINE_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function spawnExpo(
  cliArguments: string[],
  stdio: StdioOptions,
  variables: Record<string, string>,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    env: { ...OFFLINE_ENVIRONMENT, ...variables },
    stdio,
  });
}
