import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';
import { EMULATOR_PORTS, PROJECT_ID } from '../../dev/emulatorConfig';
import firebaseConfig from '../../firebase.json';
import { assertEmulatorPrerequisites, assertPortsAvailable } from './prerequisites';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY, spawnCommand } from './processes';

const EMULATOR_NAMES = Object.keys(EMULATOR_PORTS);
const LOG_PATH = path.join(OUTPUT_DIRECTORY, 'emulators.log');
const READY_MESSAGE = 'All emulators ready';
/** The JVM's optimising compiler would take about a quarter of the Firestore emulator's CPU time. */
const JAVA_TOOL_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

/**
 * Starts the emulators and resolves with the function that stops them, which it also passes to
 * `addCleanup`. With `dataDirectory`, they load their data from it and save it there on shutdown.
 */
export async function startEmulators({ addCleanup, dataDirectory, isLanEnabled = false }) {
  assertEmulatorPrerequisites();
  await assertPortsAvailable(EMULATOR_PORTS);
  fs.mkdirSync(dataDirectory ?? OUTPUT_DIRECTORY, { recursive: true });

  const args = [
    ...['emulators:start', '--project', PROJECT_ID, '--only', EMULATOR_NAMES.join(',')],
    ...(dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : []),
    ...(isLanEnabled ? ['--config', writeLanConfig()] : []),
  ];
  // Detached, so that Ctrl-C reaches the CLI once: a second SIGINT would abort its data export.
  const child = spawnCommand('firebase', args, {
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { FUNCTIONS_DISCOVERY_TIMEOUT: '120', JAVA_TOOL_OPTIONS },
  });
  const exit = once(child, 'exit');
  function stopEmulators() {
    child.kill('SIGINT');
    return exit;
  }
  addCleanup(stopEmulators);

  const logStream = fs.createWriteStream(LOG_PATH);
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });
  await new Promise((resolve, reject) => {
    readline.createInterface(child.stdout).on('line', (line) => {
      if (line.includes(READY_MESSAGE)) resolve();
    });
    exit.then(() => reject(new Error(`The emulators did not start. See ${LOG_PATH}.`)), reject);
  });
  return stopEmulators;
}

/** The CLI has no host flag, so LAN access takes a copy of firebase.json with other hosts. */
function writeLanConfig() {
  const lanConfig = structuredClone(firebaseConfig);
  for (const emulatorName of EMULATOR_NAMES) {
    lanConfig.emulators[emulatorName].host = '0.0.0.0';
  }
  const configPath = path.join(ROOT_DIRECTORY, 'firebase.lan.json');
  fs.writeFileSync(configPath, JSON.stringify(lanConfig));
  return configPath;
}
