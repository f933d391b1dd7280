import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { promisify } from 'node:util';

const CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI off the network: no account check, telemetry, LAN discovery or download. */
const OFFLINE_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export const spawnExpo = (args: string[], environment: Record<string, string>): ChildProcess =>
  spawn(process.execPath, [CLI_PATH, ...args], {
    stdio: 'inherit',
    env: { ...OFFLINE_ENVIRONMENT, ...environment },
  });

/** Runs a build command in production mode. Rejects with its stderr if it fails. */
export async function runExpo(args: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, [CLI_PATH, ...args], {
    env: { ...OFFLINE_ENVIRONMENT, NODE_ENV: 'production', CI: '1' },
  });
}
