import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import which from 'which';
import { LOOPBACK_HOST } from '../../dev/emulatorConfig';

const MIN_JAVA_VERSION = 17;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function assertEmulatorPrerequisites() {
  const javaOutput = spawnSync('java', ['-version'], { encoding: 'utf8' }).stderr ?? '';
  const javaVersion = Number(/version "(\d+)/.exec(javaOutput)?.[1] ?? 0);
  if (javaVersion < MIN_JAVA_VERSION) {
    throw new Error(
      `Java ${MIN_JAVA_VERSION} or later is not on PATH. The Firestore emulator needs it.`,
    );
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error('The Firebase CLI is not on PATH. Run: npm install --global firebase-tools@14');
  }
}

export function getChromiumPath() {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const chromiumPath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}

/** Rejects if a port of `portsByService`, such as `{ auth: 9099 }`, is in use. */
export async function assertPortsAvailable(portsByService) {
  for (const [serviceName, port] of Object.entries(portsByService)) {
    const server = net.createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (error) {
      throw new Error(
        `Port ${port} (${serviceName}) is in use. Stop the program that listens on it, such as another "npm run dev".`,
        { cause: error },
      );
    }
    await once(server.close(), 'close');
  }
}
