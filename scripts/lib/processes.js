import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output');

/** Stops the Firebase and Expo tools from contacting any other host. */
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

export function spawnCommand(command, args, { env, ...options } = {}) {
  return spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    ...options,
  });
}

/** Runs a command to its end, and rejects if its exit code is not 0. */
export async function runCommand(command, args, options) {
  const child = spawnCommand(command, args, options);
  // When a parallel step fails, this command must not outlive the script.
  process.once('exit', () => child.kill());
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`"${[command, ...args].join(' ')}" exited with ${exitCode ?? signal}.`);
  }
}

/**
 * Runs a script's main function and reports its failure in one line. `runMain` receives
 * `addCleanup`; cleanups run in reverse order when it ends, fails or is interrupted.
 */
export async function runScript(runMain) {
  const cleanups = [];
  const interruption = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => {
        process.exitCode = 130;
        resolve();
      });
    }
  });
  try {
    await Promise.race([runMain((cleanup) => cleanups.unshift(cleanup)), interruption]);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
  for (const runCleanup of cleanups) {
    await runCleanup();
  }
  process.exit();
}
